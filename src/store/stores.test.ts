import { createFakeStorage } from '../../test/fakes/storage';
import { loadStores } from './stores';

test('a new install has click and countdown on, no calibration and no Premium', async () => {
  const { settings, entitlement } = await loadStores(createFakeStorage());
  expect(settings.state.getState()).toMatchObject({
    clickOn: true,
    countdownOn: true,
    offsetMs: { speaker: 0 },
  });
  expect(entitlement.state.getState()).toEqual({ premium: false });
});

test('a damaged setting falls back alone, and the calibration is clamped to ±300', async () => {
  const storage = createFakeStorage();
  storage.put('state', 'settings', {
    clickOn: 'maybe',
    countdownOn: false,
    offsetMs: { speaker: 46, wired: null, bluetooth: 900 },
  });
  const { settings } = await loadStores(storage);
  expect(settings.state.getState()).toMatchObject({
    clickOn: true,
    countdownOn: false,
    offsetMs: { speaker: 46, wired: 0, bluetooth: 300 },
  });
});
