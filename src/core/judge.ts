import { gradeOf, isTooLateFor, MATCH_WINDOW_MS, offsetFrom, type Grade } from './grades';
import { HANDS, type Hand } from './piece';
import type { TimedNote } from './plan';
import { withoutBounces, type TapLog } from './taps';

export interface Tap {
  hand: Hand;
  timeMs: number;
}

export interface Hit extends Tap {
  offsetMs: number;
  grade: Grade;
}

export interface Judgement {
  /** A note that is not here got no tap. */
  hits: ReadonlyMap<TimedNote, Hit>;
  /** Taps that found no note. Those of the count-in are left out. */
  strays: readonly Tap[];
}

/** Gives each tap, in time order, the nearest unhit note of its lane within the window. */
export function judge(notes: readonly TimedNote[], contacts: TapLog): Judgement {
  const taps = withoutBounces(contacts);
  const hits = new Map<TimedNote, Hit>();
  const strays: Tap[] = [];
  for (const hand of HANDS) {
    const unhit = notes.filter(note => note.hand === hand);
    for (const timeMs of taps[hand] ?? []) {
      while (unhit[0] && isTooLateFor(unhit[0].timeMs, timeMs)) unhit.shift();
      const note = nearestInWindow(unhit, timeMs);
      if (note) {
        const offsetMs = offsetFrom(note.timeMs, timeMs);
        hits.set(note, { hand, timeMs, offsetMs, grade: gradeOf(offsetMs) });
        unhit.splice(unhit.indexOf(note), 1);
      } else if (timeMs >= 0) {
        strays.push({ hand, timeMs });
      }
    }
  }
  return { hits, strays };
}

/** Of two equally near notes, the earlier one. */
function nearestInWindow(notes: readonly TimedNote[], timeMs: number): TimedNote | undefined {
  let nearest: TimedNote | undefined;
  let nearestDistance = MATCH_WINDOW_MS + 1;
  for (const note of notes) {
    const distance = Math.abs(offsetFrom(note.timeMs, timeMs));
    if (distance >= nearestDistance) break;
    nearest = note;
    nearestDistance = distance;
  }
  return nearest;
}
