const MOST_KEPT = 10_000;

/** A sensor repeats the same few dates, minutes and values, so each spelling is parsed only once. */
export function memoize<T extends object | number | null>(
  parse: (text: string) => T,
): (text: string) => T {
  const known = new Map<string, T>();
  return text => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size === MOST_KEPT) known.clear();
      known.set(text, (value = parse(text)));
    }
    return value;
  };
}
