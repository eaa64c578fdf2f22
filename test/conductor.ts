import { rhythmOf } from '../src/content/pattern';
import { makePlan } from '../src/core/plan';
import { resultOf } from '../src/core/result';
import { createRun } from '../src/session/run';

export const planOfBar = (bar, bpm = 100) => makePlan(rhythmOf([[1, bar]]), bpm, 1);

/** Drives a run with no timers. Its times are those of the audio being heard, from the first bar line. */
export function conduct(plan, { countdownOn = true, calibrationMs = 0 } = {}) {
  const run = createRun(plan, countdownOn);
  const played = [];
  let scheduled;
  let streamHeardAt = 0;
  let barLineHeardAt;

  function start() {
    const heardAt = (streamHeardAt += 1_000_000);
    const stream = {
      heardAt: hostMs => hostMs - heardAt,
      renderedMs: () => 0,
      schedule: sounds => (scheduled = sounds),
      playNow: sound => played.push(sound),
    };
    run.start(stream, calibrationMs);
    run.advance(heardAt);
    // Every take ends on the piece's last click, which tells where the bar line is without asking the run.
    barLineHeardAt = heardAt + scheduled.at(-1).timeMs - plan.sounds.at(-1).timeMs;
  }

  start();
  const hostTimeOf = timeMs => barLineHeardAt + timeMs;
  return {
    run,
    played,
    hostTimeOf,
    scheduled: () =>
      scheduled.map(sound => `${sound.sample} ${Math.round(streamHeardAt + sound.timeMs - barLineHeardAt)}`),
    advance: timeMs => run.advance(hostTimeOf(timeMs)),
    tap: (hand, timeMs) => run.tap(hand, hostTimeOf(timeMs)),
    view: () => run.view.getState(),
    result: () => resultOf(plan.notes, run.taps()),
    pauseAndResume(timeMs) {
      run.pause(hostTimeOf(timeMs));
      start();
    },
  };
}
