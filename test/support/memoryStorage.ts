/** A `KeyValueStore` that tests can look into and break. */
export function createMemoryStorage(initial = {}) {
  const items = new Map<string, string>(Object.entries(initial));
  const storage = {
    items,
    writeCount: 0,
    failReads: false,
    failWrites: false,
    async getAllKeys() {
      if (storage.failReads) throw new Error('Disk unreadable');
      return [...items.keys()];
    },
    async multiGet(keys) {
      if (storage.failReads) throw new Error('Disk unreadable');
      return keys.map((key) => [key, items.get(key) ?? null]);
    },
    async multiSet(pairs) {
      if (storage.failWrites) throw new Error('Disk full');
      storage.writeCount += 1;
      for (const [key, value] of pairs) items.set(key, value);
    },
    async multiRemove(keys) {
      if (storage.failWrites) throw new Error('Disk full');
      storage.writeCount += 1;
      for (const key of keys) items.delete(key);
    },
  };
  return storage;
}
