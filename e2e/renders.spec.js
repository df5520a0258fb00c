import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { taughtPlayer, test } from './support/app.js';

/** Runs in the page, and counts rendered components through the hook that React's DevTools use. */
const countRenders = () => {
  const PERFORMED_WORK = 1;
  const visit = (fiber) => {
    window.renders += fiber.flags & PERFORMED_WORK;
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
};

test('a selection or a note renders fewer components than the grid has cells', async ({
  app,
  page,
}) => {
  await page.addInitScript(countRenders);
  await app.launch({ player: taughtPlayer() });
  await app.tap('home-daily', 'tool-fill', 'tool-notes');

  for (const testID of [`cell-${dailyPuzzle('2027-01-06').givens.lastIndexOf('0')}`, 'key-5']) {
    await page.evaluate(() => (window.renders = 0));
    await app.tap(testID);
    const renders = await page.evaluate(() => window.renders);
    expect(renders).toBeGreaterThan(0);
    expect(renders).toBeLessThan(81);
  }
});
