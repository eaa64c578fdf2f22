import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { Shelf, Storage } from '../ports/storage';

const opened: Partial<Record<Shelf, MMKV>> = {};

// By default a checksum failure would discard the whole instance.
const open = (id: Shelf): MMKV => (opened[id] ??= createMMKV({ id, recoveryStrategy: 'recover-on-error' }));

/** MMKV is synchronous. This turns what it throws into a rejection. */
const settle = <T>(work: () => T): Promise<T> => new Promise(resolve => resolve(work()));

export const storage: Storage = {
  read: (shelf, key) => settle(() => open(shelf).getString(key)),
  readAll: shelf =>
    settle(() =>
      open(shelf)
        .getAllKeys()
        .map(key => open(shelf).getString(key) ?? ''),
    ),
  count: shelf => settle(() => open(shelf).length),
  write: records => settle(() => records.forEach(({ shelf, key, text }) => open(shelf).set(key, text))),
};
