import { median } from '../../core/statistics';
import { createClockFilter } from './clockFilter';

/** What an AudioContext says of its time at one moment. */
export interface ClockReading {
  hostMs: number;
  /** `currentTime` */
  renderedMs: number;
  /** The two halves of `getOutputTimestamp()`. */
  outputStreamMs: number;
  outputHostMs: number;
  baseLatencyMs: number;
  outputLatencyMs: number;
}

export interface BrowserClock {
  add(reading: ClockReading): void;
  /** The host time at which the stream's first frame is heard. NaN until the clock is valid. */
  zeroMs(): number;
}

const WARM_UP_READINGS = 7;
const ENVELOPE_READINGS = 50;
const MAX_DRIFT_RATE = 0.25;
const WAIT_FOR_TIMESTAMPS_MS = 1000;
// Firefox and Safari round their clocks to 1 ms.
const CLOCK_GRAIN_MS = 2;

const renderedZero = (reading: ClockReading): number => reading.hostMs - reading.renderedMs;
const reportedZero = (reading: ClockReading): number => reading.outputHostMs - reading.outputStreamMs;

/**
 * Firefox takes the latency off both halves of its timestamps, so it cancels. In older Safari one half
 * barely advances, and in WebKitGTK the other runs at double speed. All of it shows in the readings.
 */
function timestampsMakeSense(readings: readonly ClockReading[]): boolean {
  const driftRates = readings.flatMap((reading, index) => {
    const next = readings[index + 1];
    return next ? (reportedZero(next) - reportedZero(reading)) / (next.hostMs - reading.hostMs) : [];
  });
  const keepsPace = Math.abs(median(driftRates)) < MAX_DRIFT_RATE;
  const impliedLatency = median(readings.map(reading => reportedZero(reading) - renderedZero(reading)));
  const statedLatency = median(readings.map(reading => reading.outputLatencyMs));
  return keepsPace && impliedLatency > Math.max(CLOCK_GRAIN_MS, statedLatency / 2);
}

/** `currentTime` moves in blocks and is read late, so the earliest reading is the truest. */
function estimatedZero(readings: readonly ClockReading[], newest: ClockReading): number {
  return Math.min(...readings.map(renderedZero)) + newest.baseLatencyMs + newest.outputLatencyMs;
}

export function createBrowserClock(): BrowserClock {
  const filter = createClockFilter();
  let readings: ClockReading[] = [];
  let trustsTimestamps: boolean | undefined;

  const feed = (reading: ClockReading): void =>
    filter.add(trustsTimestamps ? reportedZero(reading) : estimatedZero(readings, reading));

  return {
    add(reading) {
      const isAudible = reading.outputStreamMs > 0 || reading.renderedMs > WAIT_FOR_TIMESTAMPS_MS;
      if (!isAudible) return;
      readings = [...readings, reading].slice(-ENVELOPE_READINGS);
      if (trustsTimestamps !== undefined) {
        feed(reading);
      } else if (readings.length === WARM_UP_READINGS) {
        trustsTimestamps = timestampsMakeSense(readings);
        readings.forEach(feed);
      }
    },
    zeroMs: () => filter.zeroMs(),
  };
}
