import { openDB } from 'idb';
import { SHELVES, type Shelf, type Storage } from '../ports/storage';

type Schema = Record<Shelf, { key: string; value: string }>;

/** IndexedDB, because MMKV's web build is localStorage, which is full after about 3,000 attempts. */
export async function openStorage(): Promise<Storage> {
  const database = await openDB<Schema>('rhythm-trainer', 1, {
    upgrade: created => SHELVES.forEach(shelf => created.createObjectStore(shelf)),
  });
  return {
    read: (shelf, key) => database.get(shelf, key),
    readAll: shelf => database.getAll(shelf),
    count: shelf => database.count(shelf),
    async write(records) {
      const transaction = database.transaction(SHELVES, 'readwrite', { durability: 'strict' });
      const puts = records.map(async ({ shelf, key, text }) => transaction.objectStore(shelf).put(text, key));
      await Promise.all([...puts, transaction.done]);
    },
  };
}
