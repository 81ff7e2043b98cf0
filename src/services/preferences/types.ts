import type {ZodType} from 'zod';

/** Small values that are not records: the temperature unit, view choices and form drafts. */
export interface Preferences {
  /** Never fails. Null when nothing is stored under the key, or nothing that `schema` accepts. */
  get<T>(key: string, schema: ZodType<T>): Promise<T | null>;
  /** Null forgets the key. */
  set(key: string, value: unknown): Promise<void>;
}

/** Where the preferences are kept, as JSON. */
export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
