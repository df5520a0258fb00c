import { once } from 'node:events';
import { cpSync, readFileSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect } from '@playwright/test';
import sirv from 'sirv';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { LANGUAGES } from '../locales/languages.js';
import { sum } from '../utils/collections.js';
import { appOn, test as base, taughtPlayer } from './support/app.js';

// The host itself goes down or changes release, since a page's routes miss a service worker's requests.
const test = base.extend({
  host: async ({}, provide) => {
    const host = { answer: sirv('dist'), refuses: () => false };
    const server = createServer((request, response) =>
      host.refuses(request.url) ? response.destroy() : host.answer(request, response),
    );
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    await provide(Object.assign(host, { url: `http://127.0.0.1:${server.address().port}/` }));
  },
  app: ({ page, host }, provide) => provide(appOn(page, host.url)),
});

const everything = () => true;
const nothing = () => false;
const german = (path) => path.includes('/de-');

const untilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** A copy of the export in which, as in a real release, the scripts and the page have new hashes. */
const nextRelease = (folder) => {
  const rehash = (text) => text.replace(/[0-9a-f]{32}(?=\.js\b)|(?<=revision:")\w+/g, '$&next');
  cpSync('dist', folder, { recursive: true });
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|html)$/.test(name)) continue;
    writeFileSync(join(folder, name), rehash(readFileSync(join(folder, name), 'utf8')));
    renameSync(join(folder, name), join(folder, rehash(name)));
  }
  return folder;
};

test('after one visit, the next day’s board is played with no network', async ({
  app,
  page,
  context,
  host,
}) => {
  await app.launch({ player: taughtPlayer() });
  await untilStored(page);
  await page.close();
  host.refuses = everything;

  const tomorrowsPage = await context.newPage();
  const failed = [];
  tomorrowsPage.on('requestfailed', (request) => failed.push(request.url()));
  const tomorrow = appOn(tomorrowsPage, host.url);
  await tomorrow.launch({ at: '2027-01-07T08:00Z' });
  await tomorrow.tap('home-daily');
  await expect(tomorrowsPage).toHaveURL(/board=2027-01-07/);
  await tomorrowsPage.reload();
  await tomorrow.solve(dailyPuzzle('2027-01-07'));
  await expect(tomorrow.element('result-streak')).toHaveText('1');
  expect(failed).toEqual([]);
});

test('after one visit, every screen and language opens with no network', async ({
  app,
  page,
  host,
}) => {
  await app.launch();
  await untilStored(page);
  host.refuses = everything;
  await page.reload();

  for (const screen of ['calendar', 'campaign', 'endless', 'stats', 'learn']) {
    await app.tap(`home-${screen}`, 'back');
  }
  await app.tap('home-settings');
  for (const language of Object.keys(LANGUAGES)) {
    await app.tap('settings-language', `language-${language}`);
    await expect(page.locator('html')).toHaveAttribute('lang', language);
  }
});

test('the browser can read the manifest and its icons', async ({ app, page, context }) => {
  await app.launch();
  const cdp = await context.newCDPSession(page);
  const { errors, data } = await cdp.send('Page.getAppManifest');
  expect(errors).toEqual([]);

  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const measured = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(measured).toBe(sizes);
  }
});

test('a new release leaves an open board alone, and takes over at the next launch', async ({
  app,
  page,
  context,
  host,
}, testInfo) => {
  const { givens, solution } = dailyPuzzle('2027-01-06');
  const cell = givens.indexOf('0');
  const scriptOf = (shown) => shown.locator('body script').last();
  await app.launch({ player: taughtPlayer() });
  await untilStored(page);
  await app.tap('home-daily', `cell-${cell}`);

  host.answer = sirv(nextRelease(testInfo.outputPath('next')));
  const arriving = context.waitForEvent('serviceworker');
  const registration = await page.evaluateHandle(async () =>
    (await navigator.serviceWorker.ready).update(),
  );
  await page.waitForFunction(({ waiting }) => waiting, registration);

  // The selection has outlived the update, and so has a language that the host no longer has.
  await app.tap(
    `key-${solution[cell]}`,
    'back',
    'home-settings',
    'settings-language',
    'language-de',
  );
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(scriptOf(page)).not.toHaveAttribute('src', /next/);

  await page.close();
  const worker = await arriving;
  await expect.poll(() => worker.evaluate(() => globalThis.serviceWorker.state)).toBe('activated');
  host.refuses = everything;
  const nextPage = await context.newPage();
  const next = appOn(nextPage, host.url);
  await next.launch();
  await expect(scriptOf(nextPage)).toHaveAttribute('src', /next/);
  await next.tap('home-daily');
  await expect(next.element(`cell-${cell}`)).toHaveText(solution[cell]);
});

test.describe('before the app is stored', () => {
  test.use({ serviceWorkers: 'block' });

  test('nothing shows in another language or theme while the player’s are on their way', async ({
    app,
    page,
  }) => {
    let whileWaiting;
    await page.route(/\/de-/, async (route) => {
      whileWaiting = await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        return [
          document.body.innerText,
          getComputedStyle(document.documentElement).backgroundColor,
        ];
      });
      await route.continue();
    });
    await app.launch({ player: taughtPlayer({ language: 'de', theme: 'calmDark' }) });
    expect(whileWaiting).toEqual(['', 'rgb(20, 24, 31)']);
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  });

  test('a language that fails to load at launch can be tried again', async ({
    app,
    page,
    host,
  }) => {
    await app.launch({ player: taughtPlayer({ language: 'de' }) });
    // Routing turns the browser's own cache off.
    await page.route('**', (route) => route.continue());
    host.refuses = german;
    await page.reload();
    await expect(page.getByText('Your language could not be loaded')).toBeVisible();
    host.refuses = nothing;
    await app.tap('load-retry');
    await expect(app.element('home-daily')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  });

  test('when a newly chosen language fails to load, play goes on in the last', async ({
    app,
    page,
    host,
  }) => {
    await app.launch({ player: taughtPlayer({ language: 'fr' }) });
    host.refuses = german;
    await app.tap('home-settings', 'settings-language', 'language-de', 'load-play-on', 'back');
    await expect(app.element('home-daily')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });

  test('a screen that fails to load can be left, or tried again', async ({ app, page, host }) => {
    host.refuses = (path) => path.includes('/laterScreens-');
    await app.launch();
    await app.tap('home-daily');
    await expect(page.getByText('This screen could not be loaded')).toBeVisible();
    await app.tap('back', 'home-daily');
    await app.element('load-retry').waitFor();
    host.refuses = nothing;
    await app.tap('load-retry');
    await expect.poll(app.board).toBe(dailyPuzzle('2027-01-06').givens);
  });

  test('Home needs under 500 kB of gzipped script, in a language with long texts', async ({
    app,
    page,
    host,
  }) => {
    const isForHome = (path) => /\/(index|ru)-\w+\.js$/.test(path);
    host.refuses = (path) => path.endsWith('.js') && !isForHome(path);
    await app.launch({ player: taughtPlayer({ language: 'ru' }) });
    await expect(page.locator('html')).toHaveAttribute('lang', 'ru');

    const scripts = readdirSync('dist', { recursive: true }).filter(isForHome);
    const sizes = scripts.map((name) => gzipSync(readFileSync(join('dist', name))).length);
    expect(sum(sizes)).toBeLessThan(500_000);
  });
});
