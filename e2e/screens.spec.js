// What needs a real layout on the campaign, lesson and Settings screens.
import { expect } from '@playwright/test';
import { LEVEL_REFS } from '../games/campaign/packs.js';
import { taughtPlayer, test } from './support/app.js';

const ICON = /\p{Private_Use}/gu;

test('the campaign opens at the player’s pack, and a tapped pack stays in view', async ({
  app,
}) => {
  const player = taughtPlayer().buysPremium();
  for (const ref of LEVEL_REFS.slice(0, 290)) player.solvesQuickly(ref);
  await app.launch({ player });
  await app.tap('home-campaign');
  await expect(app.element('pack-20')).toBeInViewport({ ratio: 1 });
  await app.tap('level-6', 'back');
  await expect(app.element('level-6')).toBeInViewport({ ratio: 1 });

  for (const pack of ['pack-3', 'pack-4', 'pack-5']) {
    await app.tap(pack);
    await expect(app.element(pack)).toBeInViewport({ ratio: 1 });
    await expect(app.element('level-15')).toBeInViewport({ ratio: 1 });
  }
});

test('the theme follows the device until the player chooses one', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch();
  await app.tap('home-settings', 'setting-sound');
  await expect(app.element('theme-calmDark')).toBeChecked();
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(app.element('theme-warmLight')).toBeChecked();

  await app.tap('theme-warmLight');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch();
  await app.tap('home-settings');
  await expect(app.element('theme-warmLight')).toBeChecked();
});

test('a future date and a locked level are not faded, so they keep their contrast', async ({
  app,
}) => {
  const isFaded = (testID) =>
    app
      .element(testID)
      .evaluate((button) =>
        [button, ...button.querySelectorAll('*')].some(
          (part) => getComputedStyle(part).opacity < 1,
        ),
      );
  await app.launch({ player: taughtPlayer({ theme: 'paper' }) });
  await app.tap('home-calendar');
  expect(await isFaded('day-2027-01-20')).toBe(false);
  await app.tap('back', 'home-campaign');
  expect(await isFaded('level-15')).toBe(false);
});

test('a swipe below a lesson’s card turns it', async ({ app, page }) => {
  await app.launch();
  await app.tap('home-learn');
  const card = await app.element('lesson-card').boundingBox();
  const y = card.y + card.height + 60;
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', { x: 320, y });
  for (const x of [280, 220, 160, 100]) await touch('touchMove', { x, y });
  await touch('touchEnd');
  await expect(app.element('lesson-position')).toHaveText('CARD 2 OF 6');
});

test.describe('with large text on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ app }) => app.launch({ textScale: 2 }));

  test('a lesson’s next card starts at its top', async ({ app }) => {
    const cardTop = async () => (await app.element('lesson-card').boundingBox()).y;
    await app.tap('home-learn');
    const unscrolled = await cardTop();
    await app.element('lesson-caption').evaluate((caption) => caption.scrollIntoView());
    expect(await cardTop()).toBeLessThan(unscrolled);
    await app.tap('lesson-next');
    await expect.poll(cardTop).toBe(unscrolled);
  });

  test('Settings keeps the language icon, the swatches and the seen ticks', async ({ app }) => {
    await app.tap('home-settings');
    for (const row of ['settings-language', 'lesson-xWing']) {
      // Its own icon, and the chevron.
      expect((await app.element(row).textContent()).match(ICON)).toHaveLength(2);
    }
    await expect(app.element('swatch')).toHaveCount(5);
  });
});
