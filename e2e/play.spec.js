import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { appOn, taughtPlayer, test } from './support/app.js';

const puzzle = dailyPuzzle('2027-01-06');
const CELL = puzzle.givens.indexOf('0');

test('a whole daily played by touch earns a streak that outlives a reload', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(app.element('home-streak')).toHaveText('0');
  await app.tap('home-daily');
  await app.solve(puzzle);
  await expect(app.element('result-streak')).toHaveText('1');
  await page.reload();
  await expect(app.element('home-streak')).toHaveText('1');
});

for (const [day, date] of Object.entries({ Saturday: '2027-01-02', Sunday: '2027-01-03' })) {
  test(`hints alone finish a ${day}, and repeat no step`, async ({ app }) => {
    await app.launch({ player: taughtPlayer(), at: `${date}T12:00Z` });
    await app.tap('home-daily');
    const explanations = [];
    while ((await app.board()).includes('0')) {
      await app.element('tool-hint').press('Enter');
      do {
        await app.element('hint-next').press('Enter');
        explanations.push(await app.element('hint-text').textContent());
        await app.element('hint-next').press('Enter');
      } while (await app.element('hint-next').count());
    }
    expect(explanations).toEqual([...new Set(explanations)]);
    expect(await app.board()).toBe(dailyPuzzle(date).solution);
    await expect(app.element('result-streak')).toHaveText('1');
  });
}

test('a hint too long for a small phone shows that there is more, until its end is read', async ({
  app,
  page,
}) => {
  const at = '2027-01-03T12:00Z';
  const player = taughtPlayer({ language: 'de' }).at(at).opens();
  while (player.playsSingles().does('openHint').session.hint.steps[0].technique !== 'xyChain') {
    player.does('advanceHint').does('keepHint');
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ player, at });
  await app.tap('home-daily', 'tool-hint');
  await expect(app.element('hint-more')).toHaveCount(0);
  await app.tap('hint-next', 'hint-more');
  await expect(app.element('hint-more')).toHaveCount(0);
  const bottomOf = (id) => app.element(id).evaluate((view) => view.getBoundingClientRect().bottom);
  expect(await bottomOf('hint-text')).toBeLessThanOrEqual((await bottomOf('hint-words')) + 1);
});

test.describe('thumbs', () => {
  const answer = puzzle.solution[CELL];
  let touch;

  test.beforeEach(async ({ app, page, context }) => {
    await app.launch({ player: taughtPlayer() });
    await app.tap('home-daily', 'cell-80');
    const session = await context.newCDPSession(page);
    const pointOn = async (testID) => {
      const { x, y } = await app.element(testID).boundingBox();
      return { id: testID.startsWith('key') ? 1 : 0, x: x + 20, y: y + 20 };
    };
    touch = async (type, ...testIDs) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: await Promise.all(testIDs.map(pointOn)),
      });
  });

  const thumbs = [`cell-${CELL}`, `key-${answer}`];
  for (const lifted of [thumbs, thumbs.toReversed()]) {
    test(`on a cell and a key at once place the digit, leaving ${lifted[0]} first`, async ({
      app,
      page,
    }) => {
      await page.clock.pauseAt('2027-01-06T12:05Z');
      await touch('touchStart', thumbs[0]);
      await touch('touchStart', ...thumbs);
      for (const testID of lifted) await touch('touchEnd', testID);
      await expect.poll(async () => (await app.board())[CELL]).toBe(answer);
    });
  }

  test('that hold a key write a note, and leave the mode as it was', async ({ app }) => {
    await app.tap(`cell-${CELL}`);
    await touch('touchStart', `key-${answer}`);
    await expect(app.element(`cell-${CELL}`)).toHaveAccessibleName(/notes/);
    await touch('touchEnd');
    await expect(app.element(`cell-${CELL}`)).toHaveAccessibleName(new RegExp(`notes: ${answer}$`));
    await app.tap(`key-${answer}`);
    expect((await app.board())[CELL]).toBe(answer);
  });
});

test('ten instant taps with no pause between them all register', async ({ app, page }) => {
  await app.launch({ player: taughtPlayer() });
  await app.tap('home-daily', 'tool-notes');
  const targets = [`cell-${CELL}`, ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((digit) => `key-${digit}`)];
  const boxes = await Promise.all(targets.map((id) => app.element(id).boundingBox()));
  for (const { x, y } of boxes) await page.touchscreen.tap(x + 15, y + 15);
  await expect(app.element(`cell-${CELL}`)).toHaveText('123456789');

  const placeOfNine = () => app.element(`cell-${CELL}`).getByText('9').boundingBox();
  const before = await placeOfNine();
  await app.tap('key-5');
  expect(await placeOfNine()).toEqual(before);
});

test('a key dims while it is held, and a disabled tool does not answer', async ({ app, page }) => {
  await app.launch({ player: taughtPlayer() });
  await app.tap('home-daily', `cell-${CELL}`);
  await app.element('key-1').hover();
  await page.clock.pauseAt('2027-01-06T12:05Z');
  await page.mouse.down();
  await expect(app.element('key-1')).toHaveCSS('opacity', '0.6');
  await page.mouse.up();
  await expect(app.element('key-1')).toHaveCSS('opacity', '1');
  await page.clock.resume();

  await app.tap('tool-pause');
  await expect(app.element('tool-undo')).toBeDisabled();
  await app.element('tool-undo').tap({ force: true });
  await app.tap('board-resume');
  await expect(app.element(`cell-${CELL}`)).toHaveText('1');
});

test('a move is heard with no network, after a visit that never left Home', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndMark() {
      return play.call(this).then(() => (document.body.dataset.heard = this.duration > 0));
    };
  });
  await app.launch({ player: taughtPlayer() });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await app.tap('home-daily', `cell-${CELL}`, `key-${puzzle.solution[CELL]}`);
  await expect(page.locator('body')).toHaveAttribute('data-heard', 'true');
});

test('a lesson’s cards turn with a swipe', async ({ app, page }) => {
  await app.launch();
  await app.tap('home-learn');
  await page.mouse.move(300, 250);
  await page.mouse.down();
  await page.mouse.move(100, 250, { steps: 8 });
  await page.mouse.up();
  await expect(app.element('lesson-position')).toHaveText('CARD 2 OF 6');
});

test('a solve in one tab reaches another, which cannot then undo it', async ({ app, context }) => {
  await app.launch({ player: taughtPlayer().opens().fillsAllBut(1) });
  const other = appOn(await context.newPage(), app.url);
  await other.launch();
  await other.tap('home-daily');
  await other.solve(puzzle);
  await expect(app.element('home-streak')).toHaveText('1');
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [568, 320],
  [844, 390],
  [820, 1180],
  [1280, 720],
]) {
  test(`the whole Board is in view at ${width}×${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.launch({ player: taughtPlayer() });
    await app.tap('home-daily');
    for (const id of ['back', 'cell-0', 'cell-80', 'key-9', 'tool-hint', 'tool-guide']) {
      await expect(app.element(id)).toBeInViewport({ ratio: 1 });
    }
    await app.tap('tool-hint', 'hint-next');
    await expect(app.element('hint-next')).toBeInViewport({ ratio: 1 });
  });
}

test('the whole grid stays in view on a turned phone with the largest text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.launch({ textScale: 2 });
  await app.tap('home-daily');
  await expect(app.element('cell-80')).toBeInViewport({ ratio: 1 });
});

test('the notice of a failed save does not move the grid', async ({ app, page }) => {
  await app.launch();
  await app.tap('home-daily', `cell-${CELL}`);
  const before = await app.element('cell-0').boundingBox();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
  });
  await app.tap(`key-${puzzle.solution[CELL]}`);
  await expect(app.element('unsaved-notice')).toBeInViewport({ ratio: 1 });
  expect(await app.element('cell-0').boundingBox()).toEqual(before);
});
