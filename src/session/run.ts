import { createStore, type StoreApi } from 'zustand/vanilla';
import { offsetFrom } from '../core/grades';
import { countdownAt, leadInTo, resumeBeat } from '../core/leadIn';
import type { Hand } from '../core/piece';
import type { Plan } from '../core/plan';
import type { Playhead } from '../core/playhead';
import { SNARE } from '../core/sounds';
import { isBounce, type TapLog } from '../core/taps';
import type { AudioStream } from '../ports/audioEngine';
import { createLiveJudge } from './liveJudge';
import { afterMiss, afterTap, EMPTY_VIEW, type RunView } from './runView';

export type RunStage = 'leadIn' | 'playing' | 'over';

/** One playing of a plan, across any number of pauses. It is handed the time and owns no timer. */
export interface Run {
  readonly plan: Plan;
  readonly view: StoreApi<RunView>;
  readonly playhead: StoreApi<Playhead>;
  /** Starts or resumes: schedules the lead-in and every sound after it. */
  start(stream: AudioStream, calibrationMs: number): void;
  advance(nowMs: number): RunStage;
  /** `stampMs` is the input event's own host time. */
  tap(hand: Hand, stampMs: number): void;
  pause(nowMs: number): void;
  taps(): TapLog;
}

interface Take {
  stream: AudioStream;
  /** The one time line: the audio that is heard at a host time, less the calibration. */
  pieceTimeAt: (hostMs: number) => number;
  endSeenAtMs?: number;
}

const SCHEDULING_MARGIN_MS = 100;
// A tap that was stamped in time may still be on its way when the piece ends.
const LATE_DELIVERY_GRACE_MS = 300;
const PLAYHEAD_TOLERANCE_MS = 2;

export function createRun(plan: Plan, countdownOn: boolean): Run {
  const liveJudge = createLiveJudge(plan.notes);
  const lastStampMs: Record<Hand, number> = { L: -Infinity, R: -Infinity, any: -Infinity };
  let leadIn = leadInTo(0, plan, countdownOn);
  let take: Take | undefined;
  const view = createStore<RunView>(() => EMPTY_VIEW);
  const playhead = createStore<Playhead>(() => ({ fromMs: leadIn.startMs, zeroHostMs: null }));

  function followClock(zeroHostMs: number): void {
    const shown = playhead.getState().zeroHostMs;
    if (shown !== null && Math.abs(shown - zeroHostMs) < PLAYHEAD_TOLERANCE_MS) return;
    playhead.setState({ fromMs: leadIn.startMs, zeroHostMs });
  }

  return {
    plan,
    view,
    playhead,

    start(stream, calibrationMs) {
      const zeroStreamMs = stream.renderedMs() + SCHEDULING_MARGIN_MS - leadIn.startMs;
      const sounds = [...leadIn.clicks, ...plan.sounds.filter(sound => sound.timeMs >= leadIn.endMs)];
      stream.schedule(sounds.map(sound => ({ ...sound, timeMs: zeroStreamMs + sound.timeMs })));
      take = { stream, pieceTimeAt: hostMs => stream.heardAt(hostMs) - zeroStreamMs - calibrationMs };
    },

    advance(nowMs) {
      if (!take) throw new Error('A run advances only between start and pause');
      const timeMs = take.pieceTimeAt(nowMs);
      followClock(nowMs - timeMs);
      const countdown = countdownAt(timeMs, leadIn);
      if (countdown !== view.getState().countdown) view.setState({ countdown });
      for (const note of liveJudge.newlyMissed(timeMs)) view.setState(shown => afterMiss(shown, note));

      if (timeMs < leadIn.endMs) return 'leadIn';
      if (timeMs < plan.endMs) return 'playing';
      take.endSeenAtMs ??= nowMs;
      return nowMs - take.endSeenAtMs < LATE_DELIVERY_GRACE_MS ? 'playing' : 'over';
    },

    tap(hand, stampMs) {
      if (!take) return;
      const isStroke = !isBounce(lastStampMs[hand], stampMs);
      if (isStroke) {
        // First, because the player hears every delay before this line.
        take.stream.playNow(SNARE[hand]);
        lastStampMs[hand] = stampMs;
      }
      const timeMs = take.pieceTimeAt(stampMs);
      // The judge gets bounces too: delivered out of order, the one that looks like a bounce is the tap.
      const outcome = offsetFrom(plan.endMs, timeMs) <= 0 ? liveJudge.tap(hand, timeMs) : null;
      if (isStroke) view.setState(shown => ({ ...afterTap(shown, hand, outcome), spent: liveJudge.spent() }));
    },

    pause(nowMs) {
      if (!take) return;
      const timeMs = Math.min(take.pieceTimeAt(nowMs), plan.endMs);
      take = undefined;
      playhead.setState({ fromMs: Math.max(timeMs, leadIn.startMs), zeroHostMs: null });
      const [firstOpen] = liveJudge.settle(timeMs);
      view.setState({ countdown: null, spent: liveJudge.spent() });
      // A pause in the count-in goes back to the same entry, not to an earlier one.
      const reachedMs = Math.max(timeMs, leadIn.endMs);
      leadIn = leadInTo(resumeBeat(reachedMs, firstOpen?.timeMs ?? Infinity, plan.beats), plan, true);
      liveJudge.forgiveStraysUntil(reachedMs);
    },

    taps: () => liveJudge.taps(),
  };
}
