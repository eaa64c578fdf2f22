import type { Grade } from '../core/grades';
import type { Hit, Judgement } from '../core/judge';
import type { Hand } from '../core/piece';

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
  hits: Judgement['hits'];
}

const RECENT_TAPS = 8;

export const EMPTY_VIEW: RunView = {
  countdown: null,
  strokes: { L: 0, R: 0, any: 0 },
  feedback: {},
  recentOffsetsMs: [],
  hits: new Map(),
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

export const afterMiss = (view: RunView, hand: Hand): RunView => withFeedback(view, hand, 'miss', null);

export function afterTap(view: RunView, hand: Hand, outcome: Hit | 'stray' | null): RunView {
  const struck = { ...view, strokes: { ...view.strokes, [hand]: view.strokes[hand] + 1 } };
  if (outcome === null) return struck;
  if (outcome === 'stray') return withFeedback(struck, hand, 'stray', null);
  return {
    ...withFeedback(struck, hand, outcome.grade, outcome.offsetMs),
    recentOffsetsMs: [outcome.offsetMs, ...view.recentOffsetsMs].slice(0, RECENT_TAPS),
  };
}
