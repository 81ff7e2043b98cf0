import type {Preferences, TextStore} from './types';

export function preferencesIn(store: TextStore): Preferences {
  return {
    async get(key, schema) {
      try {
        const text = await store.getItem(key);
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        // No preference is worth keeping the maker from the log.
        return null;
      }
    },
    set: (key, value) =>
      value === null ? store.removeItem(key) : store.setItem(key, JSON.stringify(value)),
  };
}
