/** A refusal that the maker can act on. With `field`, a form shows it beside that field. */
export class InputError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

const STORAGE_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|quota/i;

/** Puts anything thrown, by our code or a native module, into words for the screen. */
export function describeError(error: unknown): string {
  if (error instanceof InputError) return error.message;
  const text = String((error as {message?: unknown} | null)?.message ?? error);
  if (STORAGE_FULL.test(text)) return 'The storage is full. Free some space and try again.';
  if (/malformed|not a database/i.test(text))
    return 'Your log’s file is damaged. In Settings, Export backup saves what can be read.';
  return text.replace(/^(Error: )+/, '') || 'Something went wrong.';
}
