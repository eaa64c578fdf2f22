import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDateOf, type LocalDate } from '../core/days';

// Polled, because the date also changes with the time zone and the clock, not only at midnight.
const CHECK_EVERY_MS = 15_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

export const useToday = (): LocalDate => useSyncExternalStore(subscribe, () => localDateOf(new Date()));
