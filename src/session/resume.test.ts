import fc from 'fast-check';
import { conduct, planOfBar } from '../../test/conductor';
import { planOf } from '../../test/fixtures';
import { ADVANCED, BASICS } from '../content/pieces';
import { judge } from '../core/judge';

const lessonPlan = fc
  .tuple(fc.constantFrom(...BASICS, ...ADVANCED), fc.integer({ min: 60, max: 180 }))
  .map(([piece, bpm]) => planOf(piece.id, bpm));

test('no run-up: paused 50 ms before a note, four beats are counted and the note is playable', () => {
  const player = conduct(planOfBar('x x x x'));
  [0, 600].forEach(timeMs => player.tap('any', timeMs));
  player.pauseAndResume(1150);
  expect(player.scheduled()).toEqual([
    'click -1200',
    'click -600',
    'accent 0',
    'click 600',
    'click 1200',
    'click 1800',
  ]);
  expect([player.advance(1199), player.advance(1200)]).toEqual(['leadIn', 'playing']);
  player.tap('any', 1200);
  expect(player.result().perfect).toBe(3);
});

test('a note whose window was still open at the pause comes again', () => {
  const player = conduct(planOfBar('x x x x'));
  player.pauseAndResume(700);
  expect(player.scheduled()[0]).toBe('click -1800');
  player.tap('any', 600);
  expect(player.result().perfect).toBe(1);
});

test('a missed note stays missed, and taps in the new count-in are not extra', () => {
  const player = conduct(planOfBar('x . x .'));
  player.pauseAndResume(900);
  [-600, 0, 600].forEach(timeMs => player.tap('any', timeMs));
  expect(player.played).toHaveLength(3);
  expect(player.run.taps()).toEqual({});
});

test('playing a judged note again does not use up the open note just after it', () => {
  const player = conduct(planOfBar('xx.. . . .', 180));
  player.tap('any', -40);
  player.pauseAndResume(20);
  [0, 83].forEach(timeMs => player.tap('any', timeMs));
  expect(player.result()).toMatchObject({ great: 1, perfect: 1, extraTaps: 0 });
});

test('pausing in a count-in returns to the same entry', () => {
  const player = conduct(planOfBar('. x . x'));
  player.pauseAndResume(-1500);
  expect(player.scheduled()[0]).toBe('accent -2400');
  player.pauseAndResume(1000);
  player.pauseAndResume(-900);
  expect(player.scheduled()[0]).toBe('click -1200');
});

test('a resume is counted in even with the countdown off', () => {
  const player = conduct(planOfBar('x x x x'), { countdownOn: false });
  player.pauseAndResume(400);
  expect(player.scheduled()[0]).toBe('click -1800');
});

test('wherever it pauses, a player who plays along exactly from the count-in on scores 100,000', () => {
  fc.assert(
    fc.property(lessonPlan, fc.array(fc.nat(1000), { minLength: 1, maxLength: 3 }), (plan, permilles) => {
      const player = conduct(plan);
      const playUntil = untilMs => {
        const { fromMs } = player.run.playhead.getState();
        plan.notes
          .filter(note => note.timeMs >= fromMs && note.timeMs < untilMs)
          .forEach(note => player.tap(note.hand, note.timeMs));
      };
      for (const pauseMs of permilles.map(permille => (permille * plan.endMs) / 1000).sort((a, b) => a - b)) {
        playUntil(pauseMs - 140);
        player.pauseAndResume(pauseMs);
      }
      playUntil(Infinity);
      expect(player.result()).toMatchObject({ score: 100_000, extraTaps: 0 });
    }),
    { numRuns: 100 },
  );
});

test('no tap after a pause changes a verdict from before it', () => {
  const plan = planOfBar('xxxx x.xx xxx x', 180);
  const times = fc.array(fc.integer({ min: -200, max: 1300 }), { maxLength: 20, size: 'max' });
  fc.assert(
    fc.property(times, fc.nat(1300), times, (before, pauseMs, after) => {
      const player = conduct(plan);
      const offsetOf = note => judge(plan.notes, player.run.taps()).hits.get(note)?.offsetMs;
      before.filter(timeMs => timeMs <= pauseMs).forEach(timeMs => player.tap('any', timeMs));
      const judged = plan.notes.filter(note => offsetOf(note) !== undefined || pauseMs - note.timeMs > 151);
      const verdicts = judged.map(offsetOf);
      player.pauseAndResume(pauseMs);
      after.forEach(timeMs => player.tap('any', timeMs));
      expect(judged.map(offsetOf)).toEqual(verdicts);
    }),
  );
});
