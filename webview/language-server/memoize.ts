/** Caches the result of a pure function for as long as its argument lives. */
export function memoize<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? computeValue(key);
    values.set(key, value);
    return value;
  };
}
