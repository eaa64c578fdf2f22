import { openDB, type IDBPDatabase } from 'idb';
import { SHELVES, type Shelf, type Storage } from '../ports/storage';

type Schema = Record<Shelf, { key: string; value: string }>;

/** A connection for each job, because browsers may drop one that is kept, and every save would then fail. */
async function withDatabase<T>(job: (database: IDBPDatabase<Schema>) => Promise<T>): Promise<T> {
  const database = await openDB<Schema>('rhythm-trainer', 1, {
    upgrade: created => SHELVES.forEach(shelf => created.createObjectStore(shelf)),
  });
  return job(database).finally(() => database.close());
}

/** IndexedDB, because MMKV's web build is localStorage, which is full after about 3,000 attempts. */
export const storage: Storage = {
  read: (shelf, key) => withDatabase(database => database.get(shelf, key)),
  readAll: shelf => withDatabase(database => database.getAll(shelf)),
  count: shelf => withDatabase(database => database.count(shelf)),
  write: records =>
    withDatabase(async database => {
      const transaction = database.transaction(SHELVES, 'readwrite', { durability: 'strict' });
      const puts = records.map(async ({ shelf, key, text }) => transaction.objectStore(shelf).put(text, key));
      await Promise.all([...puts, transaction.done]);
    }),
};
