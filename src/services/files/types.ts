export const PHOTO_FOLDER = 'photos';

/**
 * The app's own files. Paths are relative (`photos/<uuid>.jpg`), because iOS moves the app's
 * folder on each update. A file is written once and never changed.
 */
export interface FileStore {
  /** Moves a temporary file in. Fails if the path is taken. */
  adopt(temporaryUri: string, path: string): Promise<void>;
  /** Fails if the path is taken. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Fails if the file is missing. */
  read(path: string): Promise<Uint8Array>;
  /** Fails if the file is missing. */
  remove(path: string): Promise<void>;
  /** In bytes, or null if the file is missing. */
  size(path: string): Promise<number | null>;
  /** An address that an image component can show, or null if the file is missing. */
  uriOf(path: string): Promise<string | null>;
  /** The paths in one folder, which is that of the photos unless another is named. */
  list(folder?: string): Promise<string[]>;
  /** Takes the place of a file that is at `to`. Fails if `from` is missing. */
  move(from: string, to: string): Promise<void>;
  /** Frees a temporary file, such as a picker's copy. Anything else is left alone. */
  release(temporaryUri: string): Promise<void>;
  /** Tells of each path before it is written, until the returned function is called. */
  onWrite(listener: (path: string) => void): () => void;
}
