import type { Storage } from '../ports/storage';
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from './entitlement';
import { loadHistory, type History } from './history';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';
import { loadValue, type StoredValue } from './storedValue';

export interface Stores {
  settings: StoredValue<Settings>;
  entitlement: StoredValue<Entitlement>;
  history: History;
}

export async function loadStores(storage: Storage): Promise<Stores> {
  const [settings, entitlement, history] = await Promise.all([
    loadValue(storage, 'settings', settingsSchema, DEFAULT_SETTINGS),
    loadValue(storage, 'entitlement', entitlementSchema, NO_ENTITLEMENT),
    loadHistory(storage),
  ]);
  return { settings, entitlement, history };
}
