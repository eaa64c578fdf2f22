import * as z from 'zod/mini';
import type { Piece } from '../content/pieces';
import { localDateOf } from '../core/days';
import type { Plan } from '../core/plan';
import { MAX_SCORE, resultOf, STAR_SCORES, starsFor } from '../core/result';
import type { TapLog } from '../core/taps';

const count = z.int().check(z.gte(0));
export const scoreSchema = count.check(z.lte(MAX_SCORE));

export const attemptSchema = z.object({
  id: z.guid(),
  pieceId: z.string(),
  bpm: z.number().check(z.positive()),
  startedAt: z.iso.datetime({ offset: true }),
  localDate: z.iso.date(),
  score: scoreSchema,
  stars: count.check(z.lte(STAR_SCORES.length)),
  perfect: count,
  great: count,
  good: count,
  miss: count,
  extraTaps: count,
  meanOffsetMs: z.nullable(z.number()),
  consistencyMs: z.nullable(z.number()),
});

export type Attempt = z.infer<typeof attemptSchema>;

export interface FinishedRun {
  id: string;
  piece: Piece;
  plan: Plan;
  taps: TapLog;
  startedAt: Date;
}

export function attemptOf({ id, piece, plan, taps, startedAt }: FinishedRun): Attempt {
  const result = resultOf(plan.notes, taps);
  return {
    id,
    pieceId: piece.id,
    bpm: plan.bpm,
    startedAt: startedAt.toISOString(),
    localDate: localDateOf(startedAt),
    stars: piece.kind === 'drill' ? 0 : starsFor(result.score),
    ...result,
  };
}
