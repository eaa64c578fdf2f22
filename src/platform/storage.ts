import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { Shelf, Storage } from '../ports/storage';

// By default a checksum failure would discard the whole instance.
const openShelf = (id: Shelf): MMKV => createMMKV({ id, recoveryStrategy: 'recover-on-error' });

/** MMKV is synchronous. This turns what it throws into a rejection. */
const settle = <T>(work: () => T): Promise<T> => new Promise(resolve => resolve(work()));

export async function openStorage(): Promise<Storage> {
  const shelves = await settle<Record<Shelf, MMKV>>(() => ({
    state: openShelf('state'),
    attempts: openShelf('attempts'),
    taps: openShelf('taps'),
  }));
  return {
    read: (shelf, key) => settle(() => shelves[shelf].getString(key)),
    readAll: shelf =>
      settle(() => shelves[shelf].getAllKeys().map(key => shelves[shelf].getString(key) ?? '')),
    count: shelf => settle(() => shelves[shelf].length),
    write: records => settle(() => records.forEach(({ shelf, key, text }) => shelves[shelf].set(key, text))),
  };
}
