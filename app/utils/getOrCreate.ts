interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns the value that a Map or WeakMap holds for `key`, and creates it on the first call. */
export function getOrCreate<Key, Value>(cache: Cache<Key, Value>, key: Key, createValue: () => Value): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}
