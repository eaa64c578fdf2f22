/** Like a phone's storage, it writes record by record and can run out of room part-way. */
export function createFakeStorage() {
  const shelves = { state: new Map(), attempts: new Map(), taps: new Map() };
  const storage = {
    shelves,
    writesLeft: Infinity,
    put: (shelf, key, value) => shelves[shelf].set(key, JSON.stringify(value)),
    values: shelf => [...shelves[shelf].values()].map(text => JSON.parse(text)),
    read: async (shelf, key) => shelves[shelf].get(key),
    readAll: async shelf => [...shelves[shelf].values()],
    count: async shelf => shelves[shelf].size,
    async write(records) {
      for (const { shelf, key, text } of records) {
        if (storage.writesLeft-- <= 0) throw new Error('The disk is full');
        shelves[shelf].set(key, text);
      }
    },
  };
  return storage;
}
