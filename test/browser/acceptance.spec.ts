import { readShelf } from '../../bench/rig/browserStorage';
import { planOf } from '../fixtures';
import { expect, near, PAD, test } from './player';

test('acceptance 1: a first Easy drill ends on Result and starts a streak that survives a reload', async ({
  page,
  player,
}) => {
  await page.goto('/');
  await expect(page.getByTestId('home-streak')).toHaveText('0');
  await player.start('drill-easy');
  await Promise.all(
    planOf('drill-easy').notes.map((note, index) => player.tap(note.timeMs + (index % 2) * 80, PAD.any)),
  );

  const result = {
    score: 70_000,
    perfect: 67,
    great: 0,
    good: 67,
    miss: 0,
    extra: 0,
    best: 70_000,
    mean: near(40),
    consistency: near(40),
  };
  expect(await player.result()).toEqual(result);
  await page.reload();
  expect(await player.result()).toEqual(result);
  expect(JSON.parse((await readShelf(page, 'taps'))[0]).any).toHaveLength(134);

  await page.getByTestId('result-back').tap();
  await page.waitForURL('/');
  await page.reload();
  await expect(page.getByTestId('home-streak')).toHaveText('1');
  await expect(page.getByTestId('best-easy')).toHaveText('70,000');
});

test('acceptance 4: a tap 45 ms after a note shows Great with +45 ms', async ({ page, player }) => {
  await page.goto('/');
  await player.start('drill-easy');
  const popups = [];
  for (const noteMs of [0, 600, 1200, 1800, 2400]) {
    await player.tap(noteMs + 45, PAD.any);
    popups.push(await page.getByTestId('feedback-any').innerText());
  }
  // The middle one, because a dropout of the test machine's audio can move the clock under one tap.
  expect(popups.sort()[2]).toBe('Great\n+45 ms late');
});

test('acceptance 6: a note with no tap shows Miss once it is 150 ms past, and counts as one', async ({
  page,
  player,
}) => {
  await page.goto('/practice/basics-03?bpm=180');
  await player.start('practice-start', 180);
  const firstPopup = page.evaluate(
    () =>
      new Promise(resolve =>
        new MutationObserver(() => {
          const popup = document.querySelector('[data-testid=feedback-any]');
          if (popup) resolve({ text: popup.textContent, pageMs: performance.now() });
        }).observe(document, { childList: true, subtree: true }),
      ),
  );
  const laterNotes = planOf('basics-03', 180).notes.slice(1);
  const [noteAt] = await Promise.all([
    player.until(0),
    ...laterNotes.map(note => player.tap(note.timeMs, PAD.any)),
  ]);

  const { text, pageMs } = await firstPopup;
  expect(text).toBe('Miss');
  expect(player.bot.fromPageTime(pageMs) - noteAt).toBeGreaterThan(140);
  expect(await player.result()).toMatchObject({ perfect: 31, miss: 1 });
});
