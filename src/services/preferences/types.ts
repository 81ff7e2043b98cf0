/** Small values that are not records: the temperature unit, view choices and form drafts. */
export interface Preferences {
  /** Null when nothing is stored under the key. */
  get<T>(key: string): Promise<T | null>;
  /** Null forgets the key. */
  set(key: string, value: unknown): Promise<void>;
}
