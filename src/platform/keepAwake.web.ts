import type { KeepAwake } from '../ports/services';

/** Browsers withhold the lock over plain http and refuse it on low battery. Play goes on without it. */
export const keepAwake: KeepAwake = () => {
  const lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  return () => void lock?.then(held => held?.release());
};
