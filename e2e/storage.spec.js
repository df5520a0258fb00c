import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { datesEndingOn } from '../utils/dates.js';
import { appOn, taughtPlayer, test } from './support/app.js';

const puzzle = dailyPuzzle('2027-01-06');

const withStreakOf = (days) =>
  taughtPlayer()
    .solvesOn(...datesEndingOn('2027-01-05', days))
    .at('2027-01-06T12:00Z');

const setWritesFailing = (page, areFailing) =>
  page.evaluate((fails) => {
    window.workingSetItem ??= Storage.prototype.setItem;
    const fail = () => {
      throw new Error('The write failed.');
    };
    Storage.prototype.setItem = fails ? fail : window.workingSetItem;
  }, areFailing);

/** Uses up the browser's quota, to the last character. */
const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may fit.
      }
    }
  });

test('a backup saved in one browser restores in another, once', async ({ app, page, browser }) => {
  await app.launch({ player: withStreakOf(40) });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tap('home-settings', 'backup-save'),
  ]);
  const name = download.suggestedFilename();
  expect(name).toBe('sudoku-backup-2027-01-06.json');
  const backup = await readFile(await download.path());

  const otherPage = await browser.newPage();
  const other = appOn(otherPage, app.url);
  const restore = async (buffer) => {
    const [chooser] = await Promise.all([
      otherPage.waitForEvent('filechooser'),
      other.tap('backup-restore'),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/json', buffer });
    return other.element('backup-status');
  };
  await other.launch({ player: taughtPlayer().solves() });
  await other.tap('home-settings');
  await expect(await restore(backup.subarray(0, 5000))).toContainText('incomplete or damaged');
  await expect(await restore(backup)).toContainText('Solves added: 40');
  await expect(await restore(backup)).toContainText('already has everything');

  await other.tap('back');
  await expect(other.element('home-streak')).toHaveText('41');
  await otherPage.reload();
  await expect(other.element('home-streak')).toHaveText('41');
  await otherPage.close();
});

test('a save in a second tab keeps the first tab’s unsaved solve', async ({
  app,
  page,
  context,
}) => {
  await app.launch({ player: withStreakOf(4).opens().fillsAllBut(1) });
  const second = appOn(await context.newPage(), app.url);
  await second.launch();

  await app.tap('home-daily');
  await setWritesFailing(page, true);
  await app.solve(puzzle);
  await second.tap('home-settings', 'theme-calmDark');
  await expect(app.element('result-streak')).toHaveText('5');

  await setWritesFailing(page, false);
  await expect(app.element('unsaved-notice')).toHaveCount(0, { timeout: 20_000 });
  await second.tap('back');
  await expect(second.element('home-streak')).toHaveText('5');
  expect(await page.evaluate(() => localStorage.getItem('sudoku/settings'))).toContain('calmDark');
});

test('a save in a second tab leaves the first tab’s board open, with its time', async ({
  app,
  page,
  context,
}) => {
  await app.launch({ player: taughtPlayer().opens().thinks(40_000).errs() });
  const second = appOn(await context.newPage(), app.url);
  await second.launch();
  await app.tap('home-daily');
  await expect(app.element('board-timer')).toHaveText(/0:4[2-9]/);

  await second.tap('home-settings', 'settings-language', 'language-de');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  expect(await app.element('board-timer').textContent()).toMatch(/0:4[2-9]|0:5\d/);
});

test('in a full browser store, a solve is saved and Reset works', async ({ app, page }) => {
  await app.launch({ player: withStreakOf(4).opens().fillsAllBut(1) });
  await fillStorage(page);
  await app.tap('home-daily');
  await app.solve(puzzle);
  await page.goto(app.url);
  await expect(app.element('home-streak')).toHaveText('5');

  await fillStorage(page);
  await app.tap('home-settings', 'settings-reset');
  await app.element('reset-word').fill('RESET');
  await app.tap('reset-confirm');
  await expect(app.element('home-streak')).toHaveText('0');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['filler']);
});
