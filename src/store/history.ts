import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TapLog } from '../core/taps';
import type { Storage } from '../ports/storage';
import { attemptSchema, type Attempt } from './attempt';
import { parseRecord, toRecord } from './records';
import { loadSummary, summaryRecord, summaryWith, type Summary } from './summary';

interface Played {
  attempt: Attempt;
  taps: TapLog;
}

export interface HistoryState {
  summary: Summary;
  /** Attempts that storage has refused so far. They last only until the app closes. */
  unsaved: readonly Played[];
}

export interface History {
  readonly state: StoreApi<HistoryState>;
  /** Never rejects: an attempt that cannot be written stays in `unsaved`. */
  record(attempt: Attempt, taps: TapLog): Promise<void>;
  saveUnsaved(): Promise<void>;
  findAttempt(id: string): Promise<Attempt | undefined>;
}

export async function loadHistory(storage: Storage): Promise<History> {
  const loaded = await loadSummary(storage);
  const state = createStore<HistoryState>(() => ({ summary: loaded, unsaved: [] }));
  let writing = Promise.resolve();

  async function writeUnsaved(): Promise<void> {
    for (const { attempt, taps } of state.getState().unsaved) {
      const summary = summaryWith(state.getState().summary, attempt);
      // In this order, a write that is cut short leaves no attempt without its taps.
      await storage.write([
        toRecord('taps', attempt.id, taps),
        toRecord('attempts', attempt.id, attempt),
        summaryRecord(summary),
      ]);
      state.setState(({ unsaved }) => ({ summary, unsaved: unsaved.slice(1) }));
    }
  }

  function saveUnsaved(): Promise<void> {
    writing = writing.then(writeUnsaved).catch(console.warn);
    return writing;
  }

  return {
    state,
    saveUnsaved,
    record(attempt, taps) {
      state.setState(({ unsaved }) => ({ unsaved: [...unsaved, { attempt, taps }] }));
      return saveUnsaved();
    },
    async findAttempt(id) {
      const unsaved = state.getState().unsaved.find(({ attempt }) => attempt.id === id);
      return unsaved?.attempt ?? parseRecord(attemptSchema, await storage.read('attempts', id));
    },
  };
}
