import { getOrInsert } from '../../collections/maps.js';

/** Computes a value once per object, such as an index per timetable, and frees it with the object. */
export function memoizeByObject<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => getOrInsert(values, key, () => compute(key));
}
