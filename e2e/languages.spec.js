import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { LANGUAGES } from '../locales/languages.js';
import { taughtPlayer, test } from './support/app.js';
import { findTextFaults } from './support/textFaults.js';
import { TOUR_TIME, tour, tourist } from './support/tour.js';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const testTextFit = (language, textScale) =>
  test(`no text is cut, split or overlaid in ${language} at ${textScale * 100}%`, async ({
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

for (const language of Object.keys(LANGUAGES)) {
  testTextFit(language, 1);
  testTextFit(language, 2);
}

test.describe('just below the size at which rows stack', () => {
  test.use({ viewport: { width: 360, height: 740 } });
  for (const longWorded of ['de', 'nl', 'ru', 'uk']) testTextFit(longWorded, 1.25);
});

test('a word that is split counts as a fault, unless it is at a hyphen', async ({ page }) => {
  await page.setContent(`<div id="root" style="width: 8ch; overflow-wrap: anywhere">
    <p>Einstellungen</p><p>Wieder&shy;holung</p><p>Sudoku-Regeln</p><p>すべての進行状況</p>
  </div>`);
  expect(await page.evaluate(findTextFaults)).toEqual(['split: Einstellungen']);
});

test('the language list opens at the current choice, and shows that it goes on', async ({
  app,
}) => {
  await app.launch({ player: taughtPlayer({ language: 'ja' }) });
  await app.tap('home-settings', 'settings-language');
  await expect(app.element('language-ja')).toBeInViewport({ ratio: 1 });
  await expect(app.element('languages-above')).toBeInViewport();
  await expect(app.element('languages-below')).toBeInViewport();
  await app.element('language-fa').scrollIntoViewIfNeeded();
  await expect(app.element('languages-below')).toHaveCount(0);
});

test('in Hebrew the Calendar’s count of 4 / 31 keeps the 4 on the left', async ({ app }) => {
  await app.launch({ player: tourist({ language: 'he' }), at: TOUR_TIME });
  await app.tap('home-calendar');
  const [done, total] = await app.element('calendar-count').evaluate(({ firstChild: text }) =>
    ['4', '31'].map((number) => {
      const range = document.createRange();
      range.setStart(text, text.data.indexOf(number));
      range.setEnd(text, text.data.indexOf(number) + number.length);
      return range.getBoundingClientRect().x;
    }),
  );
  expect(done).toBeLessThan(total);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the month comes before the day', async ({ app, page }) => {
    await app.launch();
    await expect(page.getByText('Wednesday, January 6')).toBeVisible();
  });
});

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
