// Double-taps every control of every screen. The page's clock stands still except where a test
// moves it, so the gap between two taps is exact however busy the machine is.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { levelPuzzle } from '../games/campaign/packs.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { LOOK_MS, test } from './support/app.js';
import { settle } from './support/settling.js';
import { TOUR_TIME, tourist } from './support/tour.js';

const CONTROLS = 'button, [role=button], [role=radio], [role=switch], [role=tab], [role=link]';
const MEANT_TO_REPEAT = /^(cell-|key-|tool-undo|tool-redo|month-)/;

const entering = ({ givens, solution }, offBy) => {
  const cell = givens.indexOf('0');
  return [`cell-${cell}`, `key-${((solution[cell] - 1 + offBy) % 9) + 1}`];
};
const FINISH = ['home-daily', ...entering(dailyPuzzle('2027-01-06'), 0)];
const FAIL = ['home-continue', ...entering(levelPuzzle('p1-l2'), 1)];

const WAYS = {
  Home: [],
  Board: ['home-daily'],
  'the paused Board': ['home-daily', 'tool-pause'],
  'a nudge': ['home-continue', 'tool-hint'],
  'a hint': ['home-continue', 'tool-hint', 'hint-next'],
  'a wrong digit’s hint': ['home-daily', ...entering(dailyPuzzle('2027-01-06'), 1), 'tool-hint'],
  'the result sheet': FINISH,
  'the solved Board': [...FINISH, 'sheet-close'],
  'the failure sheet': FAIL,
  Calendar: ['home-calendar'],
  Campaign: ['home-campaign'],
  Endless: ['home-endless', 'endless-play', 'back'],
  'the Give up sheet': ['home-endless', 'endless-play', 'tool-giveUp'],
  'a lesson’s first card': ['home-daily', 'board-technique'],
  'a lesson’s last card but one': ['home-daily', 'board-technique', 'lesson-next'],
  'a lesson’s last card': ['home-daily', 'board-technique', 'lesson-next', 'lesson-next'],
  Stats: ['home-stats'],
  Premium: ['home-stats', 'stats-upgrade'],
  Settings: ['home-settings'],
  'the language sheet': ['home-settings', 'settings-language'],
  'the Reset sheet': ['home-settings', 'settings-reset'],
};

const stoppedApp = async (app, page) => {
  await page.clock.install({ time: Date.parse(TOUR_TIME) - 60_000 });
  await app.launch({ player: tourist({ sound: false }), at: Date.parse(TOUR_TIME) - 60_000 });
  await page.clock.pauseAt(TOUR_TIME);
  const saved = await page.evaluate(() => ({ ...localStorage }));
  await page.addInitScript((entries) => {
    localStorage.clear();
    Object.assign(localStorage, entries);
  }, saved);

  /** All that a player can see or has saved. The time played is not a tap's doing. */
  const state = () =>
    page.evaluate(() =>
      [
        location.href,
        document.body.innerText.replace(/\d\d:\d\d/g, ''),
        [...document.querySelectorAll('[aria-pressed=true], [aria-checked=true]')].map(
          ({ dataset }) => dataset.testid,
        ),
        JSON.stringify({ ...localStorage }),
      ].join('\n'),
    );

  const passTime = async (ms) => {
    await settle(page);
    await page.clock.runFor(ms);
    await settle(page);
  };

  const waitFor = async (testID) => {
    while (!(await app.element(testID).count())) await passTime(LOOK_MS);
  };

  /** Starts afresh, and presses each control as a keyboard would. */
  const goTo = async (way) => {
    await page.goto('about:blank');
    await page.goto(app.url);
    await waitFor('home-daily');
    for (const testID of way) {
      await settle(page);
      await waitFor(testID);
      await app.element(testID).dispatchEvent('click');
    }
    await passTime(2 * LOOK_MS);
  };

  const expectDoubleTapAsOne = async (control, gapMs, name) => {
    await control.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    await settle(page);
    const { x, y, width, height } = await control.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await passTime(gapMs);
    const afterOne = await state();
    await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 - 3);
    await settle(page);
    expect(await state(), name).toBe(afterOne);
  };

  return { goTo, expectDoubleTapAsOne };
};

test.use({ serviceWorkers: 'block' });

for (const [width, height, gapMs] of [
  [390, 844, 300],
  [320, 568, 80],
]) {
  test.describe(`at ${width}×${height}, two taps ${gapMs} ms apart are one`, () => {
    test.use({ viewport: { width, height } });

    for (const [screen, way] of Object.entries(WAYS)) {
      test(`on every control of ${screen}`, async ({ app, page }) => {
        const { goTo, expectDoubleTapAsOne } = await stoppedApp(app, page);
        await goTo(way);
        const sheet = page.getByRole('dialog');
        const controls = ((await sheet.count()) ? sheet : page)
          .locator(CONTROLS)
          .filter({ visible: true })
          .and(page.locator(':not([aria-disabled=true])'));
        const names = await controls.evaluateAll((elements) =>
          elements.map(({ dataset, textContent }) => dataset.testid ?? textContent),
        );
        expect(names.length).toBeGreaterThan(0);

        for (const [index, name] of names.entries()) {
          if (MEANT_TO_REPEAT.test(name)) continue;
          await expectDoubleTapAsOne(controls.nth(index), gapMs, name);
          await goTo(way);
        }
      });
    }

    for (const [ending, way, sheet] of [
      ['finishes a board', FINISH, 'result-sheet'],
      ['fails a level', FAIL, 'failure-sheet'],
    ]) {
      test(`on the key that ${ending}`, async ({ app, page }) => {
        const { goTo, expectDoubleTapAsOne } = await stoppedApp(app, page);
        await goTo(way.slice(0, -1));
        await expectDoubleTapAsOne(app.element(way.at(-1)), gapMs, ending);
        await page.clock.resume();
        await expect(app.element(sheet)).toBeVisible();
      });
    }

    test('on a language that is slow to arrive', async ({ app, page }) => {
      const { goTo, expectDoubleTapAsOne } = await stoppedApp(app, page);
      await goTo(WAYS['the language sheet']);
      await page.route(/\/de-/, (route) => sleep(1000).then(() => route.continue()));
      await expectDoubleTapAsOne(app.element('language-de'), gapMs, 'language-de');
      expect(await page.locator('html').getAttribute('lang')).toBe('de');
    });
  });
}
