import { median } from '../../core/statistics';

/** Steadies readings of the host time at which a stream's first frame is heard. */
export interface ClockFilter {
  add(zeroMs: number): void;
  /** NaN until there is a reading. */
  zeroMs(): number;
}

// Short, because a long filter misgrades dozens of taps after a dropout.
const KEPT_READINGS = 9;
const STEP_MS = 1;
const READINGS_THAT_CONFIRM_A_STEP = 3;

export function createClockFilter(): ClockFilter {
  let readings: number[] = [];
  let estimate = NaN;
  return {
    add(zeroMs) {
      readings = [...readings, zeroMs].slice(-KEPT_READINGS);
      const newest = readings.slice(-READINGS_THAT_CONFIRM_A_STEP);
      const agree = Math.max(...newest) - Math.min(...newest) < STEP_MS;
      const stepped = agree && newest.every(reading => Math.abs(reading - estimate) > STEP_MS);
      if (stepped) readings = newest;
      estimate = median(readings);
    },
    zeroMs: () => estimate,
  };
}
