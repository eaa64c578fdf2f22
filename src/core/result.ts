import type { Grade } from './grades';
import { judge } from './judge';
import type { TimedNote } from './plan';
import { mean, standardDeviation } from './statistics';
import type { TapLog } from './taps';

export type GradeCounts = Record<Grade, number>;

export interface Result extends GradeCounts {
  score: number;
  extraTaps: number;
  /** Null below two hits, like the consistency. */
  meanOffsetMs: number | null;
  consistencyMs: number | null;
}

export const MAX_SCORE = 100_000;
export const STAR_SCORES = [60_000, 80_000, 92_000] as const;

/** In integers, because the weights 0.7 and 0.4 misround as floats. */
export function scoreOf({ perfect, great, good, miss }: GradeCounts): number {
  return Math.round((10_000 * (10 * perfect + 7 * great + 4 * good)) / (perfect + great + good + miss));
}

export const starsFor = (score: number): number => STAR_SCORES.filter(needed => score >= needed).length;

export function resultOf(notes: readonly TimedNote[], taps: TapLog): Result {
  const judgement = judge(notes, taps);
  const hits = [...judgement.hits.values()];
  const count = (grade: Grade): number => hits.filter(hit => hit.grade === grade).length;
  const counts = {
    perfect: count('perfect'),
    great: count('great'),
    good: count('good'),
    miss: count('miss') + notes.length - hits.length,
  };
  const offsets = hits.map(hit => hit.offsetMs);
  return {
    ...counts,
    score: scoreOf(counts),
    extraTaps: judgement.strays.length,
    meanOffsetMs: offsets.length < 2 ? null : mean(offsets),
    consistencyMs: offsets.length < 2 ? null : standardDeviation(offsets),
  };
}
