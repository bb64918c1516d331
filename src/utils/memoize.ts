/** Caches `compute` by its string argument. For small, bounded key sets such as locales or currencies. */
export function memoizeByKey<Key extends string, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
