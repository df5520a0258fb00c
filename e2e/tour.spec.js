import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/app.js';
import { TOUR_TIME, tour, tourist } from './support/tour.js';

test('a full tour works with the network cut, asks only for its own files and logs no error', async ({
  app,
  page,
  context,
}) => {
  const foreign = [];
  const errors = [];
  page.on('request', (request) => request.url().startsWith(app.url) || foreign.push(request.url()));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));

  await app.launch({ player: tourist(), at: TOUR_TIME });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await tour(app, () => {});
  expect({ foreign, errors }).toEqual({ foreign: [], errors: [] });
});

test.describe(() => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  for (const theme of ['warmLight', 'calmDark', 'paper']) {
    test(`axe finds no serious fault on any screen in ${theme}`, async ({ app, page }) => {
      await app.launch({ player: tourist({ theme }), at: TOUR_TIME });
      const faults = [];
      await tour(app, async (stop) => {
        // A button stays dimmed for a moment after a quick tap.
        await expect(page.locator('[data-dims]:active')).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
        faults.push(...grave.map(({ id, nodes }) => `${stop}: ${id}: ${nodes[0].html}`));
      });
      expect(faults).toEqual([]);
    });
  }
});
