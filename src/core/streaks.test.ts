import fc from 'fast-check';
import { addDays, localDateOf } from './days';
import { streaksOf } from './streaks';

const TODAY = '2027-03-01';
const streaksFor = days =>
  streaksOf(
    days.map(day => addDays(TODAY, day)),
    TODAY,
  );

test.each([
  ['nothing played', [], 0, 0],
  ['a first drill', [0], 1, 1],
  ['today not played yet', [-3, -2, -1], 3, 3],
  ['yesterday missed', [-4, -3, -2], 0, 3],
  ['yesterday missed, today played', [-4, -3, -2, 0], 1, 3],
  ['tomorrow, after flying west', [-1, 0, 1], 3, 3],
  ['a run far in the future', [0, 2, 3, 4], 1, 1],
])('%s', (_, days, current, longest) => {
  expect(streaksFor(days)).toEqual({ current, longest });
});

test('short day: drills on 28, 29 and 30 March 2026 in Amsterdam make a streak of 3', () => {
  const moments = ['2026-03-28T23:50+01:00', '2026-03-29T00:10+01:00', '2026-03-30T00:10+02:00'];
  const dates = moments.map(moment => localDateOf(new Date(moment)));
  expect(dates).toEqual(['2026-03-28', '2026-03-29', '2026-03-30']);
  expect(streaksOf(dates, '2026-03-30').current).toBe(3);
});

test('wrong clock: a drill dated 2030 neither breaks nor lengthens the streak', () => {
  const tenDays = Array.from({ length: 10 }, (_, index) => addDays(TODAY, index - 10));
  expect(streaksOf([...tenDays, '2030-01-01', TODAY], TODAY)).toEqual({ current: 11, longest: 11 });
});

test('playing today adds exactly one, and the streak still stands next morning', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -8, max: -1 })), past => {
      const { current } = streaksFor([0, ...past]);
      expect(current).toBe(streaksFor(past).current + 1);
      expect(streaksFor([0, ...past].map(day => day - 1)).current).toBe(current);
    }),
  );
});
