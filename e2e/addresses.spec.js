import { expect } from '@playwright/test';
import { levelPuzzle } from '../games/campaign/packs.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { appOn, taughtPlayer, test } from './support/app.js';

const puzzle = dailyPuzzle('2027-01-06');
const CELL = puzzle.givens.indexOf('0');
const ANSWER = puzzle.solution[CELL];

test.beforeEach(({ app }) => app.launch({ player: taughtPlayer() }));

test('the browser’s Back goes from the Board to Home, and Forward returns to the game', async ({
  app,
  page,
}) => {
  await app.tap('home-daily', `cell-${CELL}`, `key-${ANSWER}`);
  await page.goBack();
  await expect(app.element('home-daily')).toBeVisible();
  await page.goForward();
  await expect(app.element(`cell-${CELL}`)).toHaveText(ANSWER);
});

test('the browser’s Back and the app’s own each leave one screen', async ({ app, page }) => {
  await app.tap('home-calendar', 'month-prev', 'day-2026-12-25');
  await expect(page).toHaveURL(`${app.url}?calendar=2026-12&board=2026-12-25`);
  await app.tap('back');
  await expect(page).toHaveURL(`${app.url}?calendar=2026-12`);
  await page.goBack();
  await expect(app.element('home-daily')).toBeVisible();
});

test('a reload returns to the game, with the screens that were under it', async ({ app, page }) => {
  await app.tap('home-calendar', 'day-2027-01-06', `cell-${CELL}`, `key-${ANSWER}`);
  await page.reload();
  await expect(app.element(`cell-${CELL}`)).toHaveText(ANSWER);
  await page.goBack();
  await expect(app.element('month-title')).toHaveText('January 2027');
  await app.tap('back');
  await expect(app.element('home-daily')).toBeVisible();
});

test('a tab left on a solved daily reloads to Home', async ({ app, page }) => {
  await app.tap('home-daily');
  await app.solve(puzzle);
  await page.reload();
  await expect(app.element('home-streak')).toHaveText('1');
  await expect(page).toHaveURL(app.url);
});

test('the address follows the campaign from one level to the next', async ({ app, page }) => {
  await page.goto(`${app.url}?board=p1-l1`);
  await app.solve(levelPuzzle('p1-l1'));
  await app.tap('result-continue');
  await expect(page).toHaveURL(`${app.url}?board=p1-l2`);
  await page.reload();
  await expect.poll(app.board).toBe(levelPuzzle('p1-l2').givens);
});

test.describe('from a plain static server, with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('an address opens a past daily, and the way back is Home', async ({ app, page }) => {
    await page.goto(`${app.url}?board=2025-01-01`);
    await expect.poll(app.board).toBe(dailyPuzzle('2025-01-01').givens);
    await app.tap('back');
    await expect(app.element('home-daily')).toBeVisible();
    await expect(page).toHaveURL(app.url);
  });

  for (const [what, query] of Object.entries({
    tomorrow: 'board=2027-01-07',
    'a date before the first daily': 'board=2024-12-31',
    'a date that does not exist': 'board=2026-02-31',
    'a level not yet reached': 'board=p1-l2',
    'a Premium level': 'board=p5-l1',
    'an endless stage with no run': 'board=depth-3',
    'no board': 'board',
    'an unknown lesson': 'lesson=guessing',
    nonsense: 'constructor=1&%E0%A4%A',
  })) {
    test(`an address that names ${what} leads Home`, async ({ app, page }) => {
      await page.goto(`${app.url}?${query}`);
      await expect(app.element('home-daily')).toBeVisible();
      await expect(page).toHaveURL(app.url);
      await expect(page.getByTestId('cell-0')).toHaveCount(0);
    });
  }

  test('an address that names a month with no dailies shows this month', async ({ app, page }) => {
    for (const month of ['2027-02', '2024-12', '2026-13']) {
      await page.goto(`${app.url}?calendar=${month}`);
      await expect(app.element('month-title')).toHaveText('January 2027');
    }
  });
});

test('the browser’s Back goes Home from a level over which a lesson opened', async ({
  app,
  browser,
}) => {
  const page = await browser.newPage();
  const newcomer = appOn(page, app.url);
  await newcomer.launch();
  await newcomer.tap('home-continue', 'lesson-done');
  await expect(page).toHaveURL(`${app.url}?board=p1-l1`);
  await page.goBack();
  await expect(newcomer.element('home-daily')).toBeVisible();
  await page.close();
});
