const MOST_KEPT = 20_000;

export interface Memo<Key, T> {
  /** A loop over millions of rows looks here first, and saves itself a call. */
  known: Map<Key, T>;
  learn(key: Key): T;
}

/** A sensor repeats the same few dates, minutes and values, so each spelling is parsed only once. */
export function createMemo<Key, T>(parse: (key: Key) => T): Memo<Key, T> {
  const known = new Map<Key, T>();
  return {
    known,
    learn(key) {
      const value = parse(key);
      if (known.size === MOST_KEPT) known.clear();
      known.set(key, value);
      return value;
    },
  };
}

export function memoize<T>(parse: (text: string) => T): (text: string) => T {
  const {known, learn} = createMemo(parse);
  return text => known.get(text) ?? learn(text);
}
