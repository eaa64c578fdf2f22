import { createClockFilter } from './clockFilter';

function estimates(readings) {
  const filter = createClockFilter();
  Array(20).fill(100).forEach(filter.add);
  return readings.map(reading => {
    filter.add(reading);
    return filter.zeroMs();
  });
}

test('stray readings do not move the clock', () => {
  expect(estimates([110, 100, 93, 104, 108, 100])).toEqual(Array(6).fill(100));
});

test('after a dropout it follows within three readings', () => {
  expect(estimates([121, 121, 121, 121])).toEqual([100, 100, 121, 121]);
});

test('it follows a minute of 100 ppm drift', () => {
  const drifting = Array.from({ length: 3001 }, (_, poll) => 100 + poll * 20 * 100e-6);
  expect(estimates(drifting).at(-1)).toBeCloseTo(106, 1);
});
