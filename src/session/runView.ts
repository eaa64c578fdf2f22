import type { Grade } from '../core/grades';
import type { Hit } from '../core/judge';
import type { Hand } from '../core/piece';
import type { TimedNote } from '../core/plan';

export interface Feedback {
  /** Rises with each popup of a lane, so that the same verdict twice shows twice. */
  serial: number;
  verdict: Grade | 'stray';
  /** Null for a stray, and for a note that got no tap. */
  offsetMs: number | null;
}

/** What Practice draws with React. It changes on a tap, a Miss or a count-in number, never per frame. */
export interface RunView {
  countdown: number | null;
  strokes: Record<Hand, number>;
  feedback: Partial<Record<Hand, Feedback>>;
  /** Newest first. */
  recentOffsetsMs: readonly number[];
  /** Notes that are no longer drawn: those played, and those missed before a pause. */
  spent: ReadonlySet<TimedNote>;
  /** The time of the furthest note that has been played or missed. */
  reachedMs: number;
}

const RECENT_TAPS = 8;

export const EMPTY_VIEW: RunView = {
  countdown: null,
  strokes: { L: 0, R: 0, any: 0 },
  feedback: {},
  recentOffsetsMs: [],
  spent: new Set(),
  reachedMs: 0,
};

function withFeedback(
  view: RunView,
  hand: Hand,
  verdict: Feedback['verdict'],
  offsetMs: number | null,
): RunView {
  const serial = (view.feedback[hand]?.serial ?? 0) + 1;
  return { ...view, feedback: { ...view.feedback, [hand]: { serial, verdict, offsetMs } } };
}

export function afterMiss(view: RunView, note: TimedNote): RunView {
  return { ...withFeedback(view, note.hand, 'miss', null), reachedMs: Math.max(view.reachedMs, note.timeMs) };
}

export function afterTap(view: RunView, hand: Hand, outcome: Hit | 'stray' | null): RunView {
  const struck = { ...view, strokes: { ...view.strokes, [hand]: view.strokes[hand] + 1 } };
  if (outcome === null) return struck;
  if (outcome === 'stray') return withFeedback(struck, hand, 'stray', null);
  return {
    ...withFeedback(struck, hand, outcome.grade, outcome.offsetMs),
    recentOffsetsMs: [outcome.offsetMs, ...view.recentOffsetsMs].slice(0, RECENT_TAPS),
    reachedMs: Math.max(view.reachedMs, outcome.timeMs - outcome.offsetMs),
  };
}
