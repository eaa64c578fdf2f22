import { screen } from '@testing-library/react-native';
import { planOf } from '../fixtures';
import { isShown, launch, press, startDrill, textOf } from './driver';

test('acceptance 1: a first Easy drill ends on Result and starts a streak that survives a relaunch', async () => {
  const app = await launch();
  expect(textOf('home-streak')).toBe('0');
  await press('drill-easy');
  for (const note of planOf('drill-easy').notes) await app.tap('R', note.timeMs - 8);
  await app.playToResult();

  const figures = ['score', 'perfect', 'great', 'good', 'miss', 'extra', 'mean', 'consistency', 'best'];
  expect(figures.map(name => textOf(`result-${name}`))).toEqual([
    '100,000',
    '134',
    '0',
    '0',
    '0',
    '0',
    '−8 ms',
    '0 ms',
    '100,000',
  ]);
  expect(isShown('result-stars')).toBe(false);
  expect(app.storage.values('taps')[0].any).toHaveLength(134);
  await press('result-back');
  expect(textOf('home-streak')).toBe('1');

  await screen.unmount();
  await launch({ storage: app.storage });
  expect([textOf('home-streak'), textOf('best-easy'), textOf('best-normal')]).toEqual(['1', '100,000', '—']);
});

test('acceptance 4: a tap 45 ms after a note shows Great with +45 ms', async () => {
  const app = await startDrill('drill-easy');
  await app.tap('L', 45);
  expect(textOf('feedback-any')).toBe('Great +45 ms late');
});

test('acceptance 5: with an offset of +50, a tap 50 ms late shows Perfect with 0 ms', async () => {
  const app = await startDrill('drill-easy', { state: { settings: { offsetMs: { speaker: 50 } } } });
  await app.tap('L', 50);
  expect(textOf('feedback-any')).toBe('Perfect 0 ms');
});

test('acceptance 6: a note with no tap shows Miss once it is 150 ms past, and counts as one', async () => {
  const app = await startDrill('drill-easy');
  await app.until(149);
  expect(isShown('feedback-any')).toBe(false);
  await app.until(160);
  expect(textOf('feedback-any')).toBe('Miss');
  for (const note of planOf('drill-easy').notes.slice(1)) await app.tap('R', note.timeMs);
  await app.playToResult();
  expect([textOf('result-perfect'), textOf('result-miss')]).toEqual(['133', '1']);
});
