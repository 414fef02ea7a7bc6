interface MapLike<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns the value of `key`, after storing the result of `createValue` if there is none. */
export function getOrInsert<Key, Value>(map: MapLike<Key, Value>, key: Key, createValue: () => NoInfer<Value>): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}
