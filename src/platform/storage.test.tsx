import { anAttempt } from '../../test/fixtures';
import { loadHistory } from '../store/history';
import { storage } from './storage';

// Under jest, MMKV swaps in its own in-memory double and needs nothing native.
jest.mock('react-native-nitro-modules', () => ({}));

test("the phone's storage keeps an attempt, and can rebuild the summary from it", async () => {
  const attempt = anAttempt();
  await (await loadHistory(storage)).record(attempt, { any: [45] });
  await storage.write([{ shelf: 'state', key: 'summary', text: 'damaged' }]);

  const history = await loadHistory(storage);
  expect(await history.findAttempt(attempt.id)).toEqual(attempt);
  expect(history.state.getState().summary.byPiece).toEqual({ 'drill-easy': 70_000 });
  expect([await storage.count('attempts'), await storage.readAll('taps')]).toEqual([1, ['{"any":[45]}']]);
});
