interface LruCache<Key, Value> {
  getOrCreate(key: Key, createValue: () => Value): Value;
}

/** Holds at most `capacity` values, and evicts the least recently used one. */
export function createLruCache<Key, Value>(capacity: number): LruCache<Key, Value> {
  const entries = new Map<Key, Value>();
  return {
    getOrCreate(key, createValue) {
      const value = entries.get(key) ?? createValue();
      // A Map iterates in insertion order, so the first key is the least recently used.
      entries.delete(key);
      entries.set(key, value);
      if (entries.size > capacity) entries.delete(entries.keys().next().value!);
      return value;
    },
  };
}
