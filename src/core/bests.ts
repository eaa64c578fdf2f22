import type { LocalDate } from './days';
import type { Difficulty } from './piece';

export type DailyBest = Partial<Record<Difficulty, number>>;

/** All that screens need of the whole history. A lesson's stars follow from its best score. */
export interface Bests {
  byPiece: Record<string, number>;
  byDay: Record<LocalDate, DailyBest>;
}

export interface ScoredRun {
  pieceId: string;
  localDate: LocalDate;
  score: number;
  /** Drills only. */
  difficulty?: Difficulty;
}

export const NO_BESTS: Bests = { byPiece: {}, byDay: {} };

export function bestsWith(bests: Bests, runs: readonly ScoredRun[]): Bests {
  const byPiece = { ...bests.byPiece };
  const byDay = { ...bests.byDay };
  for (const { pieceId, localDate, score, difficulty } of runs) {
    byPiece[pieceId] = Math.max(byPiece[pieceId] ?? 0, score);
    if (!difficulty) continue;
    const day = byDay[localDate];
    byDay[localDate] = { ...day, [difficulty]: Math.max(day?.[difficulty] ?? 0, score) };
  }
  return { byPiece, byDay };
}
