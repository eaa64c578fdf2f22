import fc from 'fast-check';
import { notesAt } from '../../test/fixtures';
import { offsetFrom } from './grades';
import { judge } from './judge';

function verdicts(noteTimes, tapTimes) {
  const notes = notesAt(noteTimes);
  const { hits, strays } = judge(notes, { any: tapTimes });
  const forNotes = notes
    .map(note => hits.get(note))
    .map(hit => (hit ? `${hit.grade} ${hit.offsetMs}` : 'no tap'));
  return [...forNotes, ...strays.map(() => 'stray')];
}

test.each([
  [30, ['perfect 30']],
  [31, ['great 31']],
  [-60, ['great -60']],
  [-61, ['good -61']],
  [100, ['good 100']],
  [101, ['miss 101']],
  [150, ['miss 150']],
  [-150, ['miss -150']],
  [151, ['no tap', 'stray']],
  [-151, ['no tap', 'stray']],
])('window edge: a tap at %d', (offset, expected) => {
  expect(verdicts([1000], [1000 + offset])).toEqual(expected);
});

test.each([
  [30.4, 'perfect 30'],
  [30.5, 'great 31'],
  [-30.5, 'great -31'],
  [150.4, 'miss 150'],
  [150.5, 'no tap'],
])('an offset of %d is rounded once, halves away from zero', (offset, expected) => {
  expect(verdicts([1000], [1000 + offset])[0]).toBe(expected);
});

test('an offset is never -0, and float noise does not decide a half', () => {
  expect(offsetFrom(1000, 999.7)).toBe(0);
  expect(offsetFrom(1400.0000000000002, 1430.5)).toBe(31);
});

test('a tap takes the nearer note, and the earlier of two equally near ones', () => {
  expect(verdicts([0, 200], [101])).toEqual(['no tap', 'good -99']);
  expect(verdicts([0, 200], [100])).toEqual(['good 100', 'no tap']);
});

test('bounce: a contact under 30 ms after a tap is ignored, and one at 30 ms is a tap', () => {
  expect(verdicts([0, 125, 250, 375], [0, 12, 125, 250, 375])).toEqual(Array(4).fill('perfect 0'));
  expect(verdicts([0], [2.3, 32.2])).toEqual(['perfect 2']);
  expect(verdicts([0], [2.3, 20, 32.3])).toEqual(['perfect 2', 'stray']);
});

test('skipped note: it does not shift the notes after it', () => {
  expect(verdicts([0, 150, 300, 450], [150, 300, 450])).toEqual(['no tap', ...Array(3).fill('perfect 0')]);
});

test('a tap in the Miss window uses up its note', () => {
  expect(verdicts([1000], [880, 1000])).toEqual(['miss -120', 'stray']);
});

test('in the count-in, strays are not counted but the first note can be played early', () => {
  expect(verdicts([0], [-1200, -600, -20])).toEqual(['perfect -20']);
});

test('each hand matches only its own notes, and is no bounce of the other', () => {
  const notes = [...notesAt([0], 'L'), ...notesAt([0, 600], 'R')];
  const { hits, strays } = judge(notes, { L: [0, 600], R: [4] });
  expect(notes.map(note => hits.get(note)?.offsetMs)).toEqual([0, 4, undefined]);
  expect(strays).toEqual([{ hand: 'L', timeMs: 600 }]);
});

test('matching agrees with a search of every note for every tap', () => {
  const slots = fc
    .uniqueArray(fc.nat(40), { maxLength: 30, size: 'max' })
    .map(all => all.sort((a, b) => a - b));
  fc.assert(
    fc.property(slots, slots, (noteSlots, tapSlots) => {
      const notes = notesAt(noteSlots.map(slot => slot * 80));
      const taps = tapSlots.map(slot => slot * 70);
      const expected = new Map();
      for (const tap of taps) {
        const distance = note => Math.abs(tap - note.timeMs);
        const candidates = notes.filter(note => !expected.has(note) && distance(note) <= 150);
        expected.set(candidates.sort((a, b) => distance(a) - distance(b))[0], tap);
      }
      const { hits } = judge(notes, { any: taps });
      expect(notes.map(note => hits.get(note)?.timeMs)).toEqual(notes.map(note => expected.get(note)));
    }),
  );
});
