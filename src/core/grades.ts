export const GRADES = ['perfect', 'great', 'good', 'miss'] as const;
export type Grade = (typeof GRADES)[number];

/** The largest offset of each grade. A tap in the Miss window still uses up its note. */
export const WINDOW_MS: Record<Grade, number> = { perfect: 30, great: 60, good: 100, miss: 150 };
export const MATCH_WINDOW_MS = WINDOW_MS.miss;

// Triplet times are inexact as floats, which must not decide which way a half rounds.
const FLOAT_SLACK = 1e-6;

/** Whole milliseconds, halves away from zero, never -0. */
export function roundMs(ms: number): number {
  const size = Math.round(Math.abs(ms) + FLOAT_SLACK);
  return ms < 0 && size > 0 ? -size : size;
}

/** The one value that is matched, graded, shown and averaged. Positive is late. */
export const offsetFrom = (noteMs: number, tapMs: number): number => roundMs(tapMs - noteMs);

export const isTooLateFor = (noteMs: number, timeMs: number): boolean =>
  offsetFrom(noteMs, timeMs) > MATCH_WINDOW_MS;

export const gradeOf = (offsetMs: number): Grade =>
  GRADES.find(grade => Math.abs(offsetMs) <= WINDOW_MS[grade]) ?? 'miss';
