import fc from 'fast-check';
import { notesAt, planOf } from '../../test/fixtures';
import { ADVANCED, BASICS } from '../content/pieces';
import { resultOf, scoreOf, starsFor } from './result';
import { toLogPrecision } from './taps';

function resultOfOffsets(offsets, noteCount = offsets.length) {
  const notes = notesAt(Array.from({ length: noteCount }, (_, index) => 1000 * index));
  return resultOf(notes, { any: offsets.map((offset, index) => 1000 * index + offset) });
}

test('float score: 24 Perfect, 7 Great and 1 Good make 91,563', () => {
  expect(scoreOf({ perfect: 24, great: 7, good: 1, miss: 0 })).toBe(91_563);
});

test('stars come at 60,000, 80,000 and 92,000', () => {
  expect([59_999, 60_000, 79_999, 80_000, 91_999, 92_000].map(starsFor)).toEqual([0, 1, 1, 2, 2, 3]);
});

test('every note gets one grade', () => {
  expect(resultOfOffsets([0, 45, -80, 120], 5)).toMatchObject({
    perfect: 1,
    great: 1,
    good: 1,
    miss: 2,
    score: 42_000,
  });
});

test('kind of deviation: consistency is the population standard deviation', () => {
  const result = resultOfOffsets([-10, -9, -8, -7, -6, -5, -4, -3, -2, -1, 0]);
  expect(result.meanOffsetMs).toBe(-5);
  expect(result.consistencyMs).toBeCloseTo(3.162, 3);
});

test('a tap in the Miss window counts for the statistics', () => {
  expect(resultOfOffsets([90, 150])).toMatchObject({ meanOffsetMs: 120, consistencyMs: 30 });
});

test('below two hits there are no statistics', () => {
  expect(resultOfOffsets([10], 4)).toMatchObject({ meanOffsetMs: null, consistencyMs: null });
});

test('tapping the grid: both thumbs every 200 ms on 3:4 get the full score and 136 extra taps', () => {
  const grid = Array.from({ length: 96 }, (_, index) => 200 * index);
  const result = resultOf(planOf('advanced-3-4', 100).notes, { L: grid, R: grid });
  expect(result).toMatchObject({ score: 100_000, extraTaps: 136 });
});

test.each([...BASICS, ...ADVANCED].map(lesson => lesson.id))(
  'mashing at 10 taps a second or more never clears %s',
  id => {
    const plan = planOf(id);
    const gap = fc.oneof(fc.constant(100), fc.integer({ min: 20, max: 100 }));
    const mashing = fc
      .tuple(fc.nat(999), fc.array(gap, { minLength: 1, maxLength: 3 }))
      .map(([phase, gaps]) => {
        const taps = [-300 + phase / 10];
        while (taps.at(-1) < plan.endMs)
          taps.push(toLogPrecision(taps.at(-1) + gaps[taps.length % gaps.length]));
        return taps;
      });
    const log = fc.record(Object.fromEntries(plan.lanes.map(lane => [lane, mashing])));
    fc.assert(
      fc.property(log, taps => starsFor(resultOf(plan.notes, taps).score) < 3),
      { numRuns: 30 },
    );
  },
);
