import { isTooLateFor, MATCH_WINDOW_MS } from '../core/grades';
import { judge, type Hit, type Judgement } from '../core/judge';
import type { Hand } from '../core/piece';
import type { TimedNote } from '../core/plan';
import { toLogPrecision, withoutBounces, withTap, type TapLog } from '../core/taps';

/** Keeps the tap log of a run, and says what each tap did to it. */
export interface LiveJudge {
  /** Null when the tap counts for nothing. */
  tap(hand: Hand, timeMs: number): Hit | 'stray' | null;
  /** Notes whose deadline has just passed with no tap. A tap delivered late may still claim them. */
  newlyMissed(timeMs: number): TimedNote[];
  /** Fixes every verdict so far, because time is about to be played again. Returns the open notes. */
  settle(timeMs: number): TimedNote[];
  /** Until this time a tap is logged only if it plays an open note. */
  forgiveStraysUntil(timeMs: number): void;
  /** Notes that were hit or settled. */
  spent(): ReadonlySet<TimedNote>;
  taps(): TapLog;
}

export function createLiveJudge(notes: readonly TimedNote[]): LiveJudge {
  let contacts: TapLog = {};
  let judgement = judge(notes, contacts);
  let nextDeadline = 0;
  let forgivenUntilMs = -Infinity;
  const settled = new Set<TimedNote>();

  const aimsAtSettledNote = (hand: Hand, timeMs: number): boolean =>
    settled.size > 0 && [...judge(notes, { [hand]: [timeMs] }).hits.keys()].some(note => settled.has(note));

  const changesSettledNote = (next: Judgement): boolean =>
    [...settled].some(note => next.hits.get(note)?.timeMs !== judgement.hits.get(note)?.timeMs);

  return {
    tap(hand, exactMs) {
      const timeMs = toLogPrecision(exactMs);
      const nextContacts = withTap(contacts, hand, timeMs);
      // Judging the whole log again is quick, and what is shown can then never differ from the result.
      const next = judge(notes, nextContacts);
      const hit = [...next.hits.values()].find(each => each.hand === hand && each.timeMs === timeMs);
      const isForgiven = !hit && timeMs < forgivenUntilMs;
      if (isForgiven || aimsAtSettledNote(hand, timeMs) || changesSettledNote(next)) return null;
      const isStray = next.strays.length > judgement.strays.length;
      contacts = nextContacts;
      judgement = next;
      return hit ?? (isStray ? 'stray' : null);
    },
    newlyMissed(timeMs) {
      const first = nextDeadline;
      while ((notes[nextDeadline]?.timeMs ?? Infinity) + MATCH_WINDOW_MS <= timeMs) nextDeadline++;
      return notes.slice(first, nextDeadline).filter(note => !judgement.hits.has(note));
    },
    settle(timeMs) {
      for (const note of notes) {
        if (judgement.hits.has(note) || isTooLateFor(note.timeMs, timeMs)) settled.add(note);
      }
      return notes.filter(note => !settled.has(note));
    },
    forgiveStraysUntil(timeMs) {
      forgivenUntilMs = Math.max(forgivenUntilMs, timeMs);
    },
    spent: () => new Set([...judgement.hits.keys(), ...settled]),
    taps: () => withoutBounces(contacts),
  };
}
