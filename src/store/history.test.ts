import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { conduct } from '../../test/conductor';
import { createFakeStorage } from '../../test/fakes/storage';
import { anAttempt, planOf } from '../../test/fixtures';
import { PIECES } from '../content/pieces';
import { resultOf } from '../core/result';
import { attemptOf } from './attempt';
import { loadHistory } from './history';

const summaryAtLaunch = async storage => (await loadHistory(storage)).state.getState().summary;

afterEach(() => jest.restoreAllMocks());

test('the best score is kept for each day and difficulty, and lessons make no day', async () => {
  const storage = createFakeStorage();
  const history = await loadHistory(storage);
  const runs = [
    { score: 70_000 },
    { score: 85_000 },
    { score: 10_000 },
    { score: 0, pieceId: 'drill-normal' },
    { score: 93_000, pieceId: 'basics-01', localDate: '2027-01-06' },
  ];
  await Promise.all(runs.map(fields => history.record(anAttempt(fields), {})));
  expect(history.state.getState().summary).toEqual({
    recordCount: 5,
    byDay: { '2027-01-05': { easy: 85_000, normal: 0 } },
    byPiece: { 'drill-easy': 85_000, 'drill-normal': 0, 'basics-01': 93_000 },
  });

  const readAll = jest.spyOn(storage, 'readAll');
  expect(await summaryAtLaunch(storage)).toEqual(history.state.getState().summary);
  expect(readAll).not.toHaveBeenCalled();
});

test('a damaged summary is rebuilt from the attempts', async () => {
  const storage = createFakeStorage();
  await (await loadHistory(storage)).record(anAttempt(), {});
  storage.shelves.state.set('summary', '{"recordCount":1,"byDay":7}');
  expect((await summaryAtLaunch(storage)).byDay).toEqual({ '2027-01-05': { easy: 70_000 } });
});

test('two open copies of the app lose none of each other’s days', async () => {
  const storage = createFakeStorage();
  const [first, second] = [await loadHistory(storage), await loadHistory(storage)];
  await first.record(anAttempt({ localDate: '2027-01-05' }), {});
  await second.record(anAttempt({ localDate: '2027-01-06' }), {});
  expect(Object.keys((await summaryAtLaunch(storage)).byDay)).toEqual(['2027-01-05', '2027-01-06']);
});

test('one bad record: of 40 attempts 39 load, and the damaged text is kept', async () => {
  const storage = createFakeStorage();
  const attempts = Array.from({ length: 40 }, (_, index) =>
    anAttempt({ localDate: `${1980 + index}-01-01` }),
  );
  attempts.forEach(attempt => storage.put('attempts', attempt.id, attempt));
  const damaged = JSON.stringify(attempts[7]).slice(0, 90);
  storage.shelves.attempts.set(attempts[7].id, damaged);

  const history = await loadHistory(storage);
  expect(Object.keys(history.state.getState().summary.byDay)).toHaveLength(39);
  expect(await Promise.all(attempts.map(({ id }) => history.findAttempt(id)))).toEqual(
    attempts.with(7, undefined),
  );
  await history.record(anAttempt(), {});
  expect(storage.shelves.attempts.get(attempts[7].id)).toBe(damaged);
});

test.each([0, 1, 2])('a save that fails after %d records can be repeated', async writesLeft => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = createFakeStorage();
  const history = await loadHistory(storage);
  const attempt = anAttempt();
  storage.writesLeft = writesLeft;
  await history.record(attempt, { any: [45] });
  expect(history.state.getState().unsaved).toHaveLength(1);
  expect(await history.findAttempt(attempt.id)).toEqual(attempt);

  storage.writesLeft = Infinity;
  await Promise.all([history.saveUnsaved(), history.saveUnsaved()]);
  expect(history.state.getState()).toMatchObject({ unsaved: [], summary: { recordCount: 1 } });
  expect([storage.values('attempts'), storage.values('taps')]).toEqual([[attempt], [{ any: [45] }]]);
});

test('a stored log, judged again, gives the stored result', async () => {
  const errors = fc.array(fc.tuple(fc.nat(11), fc.integer({ min: -200_000, max: 200_000 })), {
    maxLength: 40,
    size: 'max',
  });
  const [tempo, calibration] = [fc.integer({ min: 60, max: 180 }), fc.integer({ min: -300, max: 300 })];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...PIECES),
      tempo,
      calibration,
      errors,
      async (piece, bpm, calibrationMs, errors) => {
        const plan = planOf(piece.id, bpm);
        const player = conduct(plan, { calibrationMs });
        for (const [index, microseconds] of errors) {
          player.tap(plan.notes[index].hand, plan.notes[index].timeMs + calibrationMs + microseconds / 1000);
        }
        const [id, taps, storage] = [randomUUID(), player.run.taps(), createFakeStorage()];
        await (
          await loadHistory(storage)
        ).record(attemptOf({ id, piece, plan, taps, startedAt: new Date() }), taps);

        const stored = await (await loadHistory(storage)).findAttempt(id);
        expect(stored).toMatchObject(
          resultOf(planOf(stored.pieceId, stored.bpm).notes, storage.values('taps')[0]),
        );
      },
    ),
  );
});
