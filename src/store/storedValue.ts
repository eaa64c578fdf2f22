import type { ZodMiniType } from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../ports/storage';
import { parseRecord, toRecord } from './records';

export interface StoredValue<T> {
  readonly state: StoreApi<T>;
  /** Subscribers see the value only once it is stored. */
  save(value: T): Promise<void>;
}

export async function loadValue<T>(
  storage: Storage,
  key: string,
  schema: ZodMiniType<T>,
  fallback: T,
): Promise<StoredValue<T>> {
  const stored = parseRecord(schema, await storage.read('state', key));
  const state = createStore<T>(() => stored ?? fallback);
  return {
    state,
    async save(value) {
      await storage.write([toRecord('state', key, value)]);
      state.setState(value, true);
    },
  };
}
