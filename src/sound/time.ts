export const SAMPLE_RATE = 48_000;

export function framesIn(ms: number): number {
  return Math.round((ms * SAMPLE_RATE) / 1000);
}

export function radiansPerFrame(hz: number): number {
  return (2 * Math.PI * hz) / SAMPLE_RATE;
}

/** The factor that, applied once a frame, shrinks a level to 1/e in `decayMs`. */
export function decayPerFrame(decayMs: number): number {
  return Math.exp(-1000 / (decayMs * SAMPLE_RATE));
}

/** Eight time constants are 70 dB, so rendering a decay any further is wasted work. */
export function audibleFrames(decayMs: number): number {
  return framesIn(8 * decayMs);
}
