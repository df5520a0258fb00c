// The web export in a browser, in a player's words.
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base } from '@playwright/test';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { Player } from '../../games/__tests__/support/player.js';
import { NOTHING_SAVED } from '../../games/progress/saved.js';
import { serve } from '../../scripts/serve.js';
import { changesBetween } from '../../services/storage/format.js';
import { settle, watchRequests } from './settling.js';

/** Any control must work this long after it appears. */
export const LOOK_MS = 500;

export const taughtPlayer = (settings) =>
  new Player().does('changeSettings', { changes: { seenLessons: TECHNIQUE_IDS, ...settings } });

export const appOn = (page, url) => {
  // Covered screens stay in the page, hidden.
  const element = (testID) => page.getByTestId(testID).filter({ visible: true });
  // Like a person, it looks before it taps again, except from one cell or key to another.
  let last = { at: 0 };
  const tap = async (...testIDs) => {
    for (const testID of testIDs) {
      const repeats = /^(cell|key)-/.test(testID);
      if (!(repeats && last.repeats)) await sleep(Math.max(0, last.at + LOOK_MS - Date.now()));
      await element(testID).tap();
      // A busy machine may still be drawing what the tap brought up.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
      last = { at: Date.now(), repeats };
    }
    await settle(page);
  };
  const board = async () => {
    await element('cell-0').waitFor();
    return page
      .getByTestId(/^cell-/)
      .evaluateAll((cells) =>
        cells
          .map((cell) => cell.querySelector('[data-testid^="value-"]')?.textContent ?? 0)
          .join(''),
      );
  };

  const launch = async ({ player, at = '2027-01-06T12:00Z', textScale } = {}) => {
    await page.clock.setSystemTime(at);
    await watchRequests(page);
    await page.addInitScript(
      ({ entries, fontSize }) => {
        if (!localStorage.length) entries.forEach((entry) => localStorage.setItem(...entry));
        // As the browser's font size setting does.
        document.addEventListener('readystatechange', () => {
          document.documentElement.style.fontSize = fontSize;
        });
      },
      {
        entries: changesBetween(NOTHING_SAVED, player?.saved ?? NOTHING_SAVED),
        fontSize: `${100 * (textScale ?? 1)}%`,
      },
    );
    await page.goto(url);
    await element('home-daily').waitFor();
  };

  const solve = async ({ solution }) => {
    const taps = [...(await board())].flatMap((digit, cell) =>
      digit === solution[cell] ? [] : [`cell-${cell}`, `key-${solution[cell]}`],
    );
    await tap(...taps);
  };

  return { url, element, tap, board, launch, solve };
};

export const test = base.extend({
  app: async ({ page }, provide) => provide(appOn(page, await serve('dist'))),
});
