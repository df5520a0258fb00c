import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { datesEndingOn } from '../utils/dates.js';
import { taughtPlayer, test } from './support/app.js';

const LINE = /^Sudoku Logic · .*January.*2027 · Naked pairs · 04:1\d · 7-day streak$/;

const finish = async (app) => {
  const player = taughtPlayer().solvesOn(...datesEndingOn('2027-01-05', 6));
  await app.launch({
    player: player.at('2027-01-06T11:00Z').opens().thinks(250_000).fillsAllBut(1),
  });
  await app.tap('home-daily');
  await app.solve(dailyPuzzle('2027-01-06'));
};

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a browser with a share sheet gets the line, and closing that sheet copies nothing', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      window.sharedText = text;
      throw new DOMException('Closed', 'AbortError');
    };
  });
  await finish(app);
  await page.evaluate(() => navigator.clipboard.writeText('kept'));
  await app.tap('result-share');
  expect(await page.evaluate(() => window.sharedText)).toMatch(LINE);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('kept');
  await expect(app.element('share-status')).toBeHidden();
});

test('a browser with none copies the line, and says so', async ({ app, page }) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await finish(app);
  await app.tap('result-share');
  await expect(app.element('share-status')).toHaveText(/Copied/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(LINE);
});

test('a milestone’s result fits the smallest phone, and comes back after a lesson', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await finish(app);
  await app.tap('step-nakedPairs', 'result-lesson', 'lesson-done', 'result-back');
  for (const part of ['streak', 'time', 'milestone', 'tomorrow', 'share', 'continue']) {
    await expect(app.element(`result-${part}`)).toBeInViewport({ ratio: 1 });
  }
});
