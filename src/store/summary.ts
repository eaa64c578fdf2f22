import * as z from 'zod/mini';
import { findPiece } from '../content/pieces';
import { bestsWith, NO_BESTS, type Bests, type ScoredRun } from '../core/bests';
import type { Storage, StoredText } from '../ports/storage';
import { attemptSchema, scoreSchema, type Attempt } from './attempt';
import { parseRecord, toRecord } from './records';

/** The bests, stored so that start-up need not read every attempt. The attempts stay the truth. */
export interface Summary extends Bests {
  /** How many records it covers, damaged ones included. Any other count in storage means it is behind. */
  recordCount: number;
}

const KEY = 'summary';

const summarySchema = z.object({
  recordCount: z.int(),
  byPiece: z.record(z.string(), scoreSchema),
  byDay: z.record(
    z.iso.date(),
    z.partial(z.object({ easy: scoreSchema, normal: scoreSchema, hard: scoreSchema })),
  ),
});

function scoredRun({ pieceId, localDate, score }: Attempt): ScoredRun {
  const piece = findPiece(pieceId);
  return { pieceId, localDate, score, difficulty: piece?.kind === 'drill' ? piece.difficulty : undefined };
}

export const summaryRecord = (summary: Summary): StoredText => toRecord('state', KEY, summary);

export const summaryWith = (summary: Summary, attempt: Attempt): Summary => ({
  ...bestsWith(summary, [scoredRun(attempt)]),
  recordCount: summary.recordCount + 1,
});

export async function loadSummary(storage: Storage): Promise<Summary> {
  const [text, recordCount] = await Promise.all([storage.read('state', KEY), storage.count('attempts')]);
  const stored = parseRecord(summarySchema, text);
  if (stored?.recordCount === recordCount) return stored;

  const records = await storage.readAll('attempts');
  const attempts = records.flatMap(record => parseRecord(attemptSchema, record) ?? []);
  const rebuilt = { ...bestsWith(NO_BESTS, attempts.map(scoredRun)), recordCount: records.length };
  // If this write fails nothing is lost: the next launch rebuilds again.
  storage.write([summaryRecord(rebuilt)]).catch(console.warn);
  return rebuilt;
}
