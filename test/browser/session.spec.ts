import { readShelf } from '../../bench/rig/browserStorage';
import { planOf } from '../fixtures';
import { expect, PAD, test } from './player';

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.contexts = [];
    window.AudioContext = class extends AudioContext {
      constructor(options) {
        super(options);
        this.openedDuring = window.event?.type;
        window.contexts.push(this);
        if (window.isAudioBlocked) this.suspend();
      }
      resume() {
        return window.isAudioBlocked ? new Promise(() => {}) : super.resume();
      }
    };
  }),
);

const contextStates = page => page.evaluate(() => window.contexts.map(context => context.state));

test('audio opens inside the press, and every click is scheduled within a sample of the grid', async ({
  page,
  player,
}) => {
  await page.goto('/');
  await player.start('drill-easy');
  expect(await page.evaluate(() => window.contexts[0].openedDuring)).toBe('click');

  await page.goto('/practice/advanced-2-3?bpm=158');
  await player.start('practice-start', 158);
  await player.until(0);
  const clicks = player.bot.sounds.slice(104).map(sound => sound.whenMs);
  expect(clicks).toHaveLength(4 + 48);
  const errors = clicks.map((whenMs, beat) => Math.abs(whenMs - clicks[0] - (beat * 60_000) / 158));
  expect(Math.max(...errors)).toBeLessThanOrEqual(
    await page.evaluate(() => 1000 / window.contexts[0].sampleRate),
  );
});

test('a run that is paused and resumed is as exact as an unbroken one', async ({ page, player }) => {
  const { notes } = planOf('advanced-1-2', 150);
  await page.goto('/practice/advanced-1-2?bpm=150');
  await player.start('practice-start', 150);
  await Promise.all(notes.slice(0, 3).map(note => player.tap(note.timeMs, PAD[note.hand])));
  await player.tap(1250, { code: 'Escape', key: 'Escape' });
  await expect.poll(() => contextStates(page)).toEqual(['closed']);

  await player.start('practice-resume', 150);
  await Promise.all(notes.slice(3).map(note => player.tap(note.timeMs - 1600, PAD[note.hand])));
  expect(await player.result()).toMatchObject({ score: 100_000, extra: 0 });
  await expect.poll(() => contextStates(page)).toEqual(['closed', 'closed']);
});

const INTERRUPTIONS = {
  'hiding the page': () => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
  "the browser's Back": () => history.back(),
  'a change of output': () => navigator.mediaDevices.dispatchEvent(new Event('devicechange')),
  'a suspended stream': () => window.contexts[0].suspend(),
  'a stream that stands still': () =>
    void Object.defineProperty(window.contexts[0], 'currentTime', { value: 0 }),
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${name} pauses, and Quit then saves nothing`, async ({ page, player }) => {
    await page.goto('/');
    await player.start('drill-easy');
    await page.evaluate(interrupt);
    await expect(page.getByTestId('practice-resume')).toBeVisible();
    await expect(page).toHaveURL('/practice/drill-easy');
    await page.getByTestId('practice-quit').tap();
    await expect(page.getByTestId('home-streak')).toBeVisible();
    await expect(page).toHaveURL('/');
    expect(await readShelf(page, 'attempts')).toEqual([]);
  });
}

test('when audio cannot start it says so, and trying again plays', async ({ page, player }) => {
  await page.goto('/');
  await page.evaluate(() => (window.isAudioBlocked = true));
  await page.getByTestId('drill-easy').tap();
  await page.getByText('The sound could not start').waitFor();
  await page.evaluate(() => (window.isAudioBlocked = false));
  await player.start('practice-try-again');
  await expect(page.getByTestId('countdown')).toBeVisible();
  expect(await contextStates(page)).toEqual(['closed', 'running']);
});

test('a locked piece opens Premium from its card and from its address', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('drill-hard').tap();
  await expect(page).toHaveURL('/premium');
  await page.goto('/practice/drill-hard');
  await expect(page).toHaveURL('/premium');
  await page.reload();
  await expect(page.getByTestId('premium-screen')).toBeVisible();
});

test('it plays and stores over plain http', async ({ page, player, baseURL }) => {
  await page.goto(`${baseURL.replace('127.0.0.1', 'plain-http.test')}/practice/basics-03?bpm=180`);
  expect(
    await page.evaluate(() => [isSecureContext, 'randomUUID' in crypto, 'wakeLock' in navigator]),
  ).toEqual([false, false, false]);
  await player.start('practice-start', 180);
  await player.tap(0, PAD.any);
  await page.waitForURL('**/result/*');
  await page.reload();
  expect(await player.result()).toMatchObject({ perfect: 1, miss: 31 });
});
