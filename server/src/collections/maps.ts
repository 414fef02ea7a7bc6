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

/** Leaves out the items whose key is undefined. */
export function groupByKey<Item, Key>(items: Item[], getKey: (item: Item) => Key | undefined): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== undefined) getOrInsert(groups, key, () => []).push(item);
  }
  return groups;
}

/** Computes a value once per object, such as an index per timetable, and frees it with the object. */
export function memoizeByObject<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => getOrInsert(values, key, () => compute(key));
}
