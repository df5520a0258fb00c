import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { LANGUAGES } from '../locales/languages.js';
import { taughtPlayer, test } from './support/app.js';
import { findTextFaults } from './support/textFaults.js';
import { TOUR_TIME, tour, tourist } from './support/tour.js';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const language of Object.keys(LANGUAGES)) {
  for (const textScale of [1, 2]) {
    test(`no text is cut off or overlaps in ${language} at ${textScale * 100}%`, async ({
      app,
      page,
    }) => {
      await app.launch({ player: tourist({ language }), at: TOUR_TIME, textScale });
      await expect(app.element('daily-countdown')).toHaveCSS('font-size', `${13 * textScale}px`);
      const faults = [];
      await tour(app, async (stop) => {
        faults.push(...(await page.evaluate(findTextFaults)).map((fault) => `${stop}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  }
}

test('the Calendar opens in a browser whose language tag is not valid', async ({ app, page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'language', { value: 'en-US@posix' });
    Object.defineProperty(navigator, 'languages', { value: ['en-US@posix'] });
  });
  await app.launch();
  await app.tap('home-calendar');
  await expect(app.element('month-title')).toHaveText('January 2027');
});

test('in Arabic the way back is on the right, and the top-left cell is the first', async ({
  app,
  page,
}) => {
  await app.launch({ player: taughtPlayer({ language: 'ar' }) });
  await app.tap('home-daily');
  const [back, first, last] = await Promise.all(
    ['back', 'cell-0', 'cell-8'].map((id) => app.element(id).boundingBox()),
  );
  expect(back.x).toBeGreaterThan(160);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(first.x).toBeLessThan(last.x);
  await page.touchscreen.tap(20, first.y + 10);
  await expect(app.element('cell-0')).toHaveAttribute('aria-pressed', 'true');
  expect(await app.board()).toBe(dailyPuzzle('2027-01-06').givens);
});
