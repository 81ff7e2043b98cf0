import type {Preferences, TextStore} from './types';

export function preferencesIn(store: TextStore): Preferences {
  return {
    async get(key, schema) {
      try {
        const value = JSON.parse((await store.getItem(key)) ?? 'null');
        return schema ? schema.parse(value) : value;
      } catch {
        // No preference is worth keeping the maker from the log.
        return null;
      }
    },
    set: (key, value) =>
      value === null ? store.removeItem(key) : store.setItem(key, JSON.stringify(value)),
  };
}
