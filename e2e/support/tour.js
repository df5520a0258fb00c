// A walk through every screen and sheet.
import { levelPuzzle } from '../../games/campaign/packs.js';
import { dailyPuzzle } from '../../games/daily/schedule.js';
import { datesOfMonth } from '../../utils/dates.js';
import { taughtPlayer } from './app.js';

export const TOUR_TIME = '2027-01-06T23:46Z';

/** One move from a streak of 5, and one mistake from failing a level. */
export const tourist = (settings) => {
  const player = taughtPlayer(settings).solvesOn(...datesOfMonth('2026-11'));
  player.solvesOn('2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05').at(TOUR_TIME);
  player.solvesQuickly('p1-l1').opens('p1-l2').errs(2).does('erase');
  return player.opens().thinks(252_000).fillsAllBut(1);
};

/** Calls `look(name)` at each stop. */
export const tour = async ({ tap, solve, element }, look) => {
  const visit = async (name, ...taps) => {
    await tap(...taps);
    await look(name);
  };
  const { givens, solution } = levelPuzzle('p1-l2');
  const cell = givens.indexOf('0');

  await visit('home');
  await visit('daily', 'home-daily');
  await solve(dailyPuzzle('2027-01-06'));
  await element('result-sheet').waitFor();
  await visit('result');
  await visit('step', 'step-nakedPairs');
  await visit('solved', 'result-back', 'sheet-close');
  await visit('result again', 'board-result');
  await visit('calendar', 'sheet-close', 'solved-continue');
  await visit('board', 'day-2027-01-01', 'tool-fill', 'cell-40');
  await visit('paused', 'tool-pause');
  await visit('nudge', 'board-resume', 'tool-hint');
  await visit('hint', 'hint-next');
  await visit('lesson', 'hint-lesson');
  await visit('campaign', 'lesson-done', 'back', 'back', 'home-campaign');
  await visit('failure', 'level-2', `cell-${cell}`, `key-${(solution[cell] % 9) + 1}`);
  await visit('stats', 'sheet-close', 'back', 'home-stats');
  await visit('premium', 'stats-upgrade');
  await visit('bought', 'premium-buy');
  await visit('advanced', 'back');
  await visit('give-up', 'back', 'home-endless', 'endless-play', 'tool-giveUp');
  await visit('endless', 'give-up-cancel', 'back');
  await visit('end-run', 'endless-end');
  await visit('settings', 'give-up-cancel', 'back', 'home-settings');
  await visit('languages', 'settings-language');
  await visit('reset', 'sheet-close', 'settings-reset');

  // The app wakes after the Monthly plan that was bought above has lapsed.
  const page = element('back').page();
  await page.clock.setSystemTime('2027-02-20T12:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await visit('lapsed', 'sheet-close', 'settings-premium');
  await tap('back', 'back', 'home-continue');
  await element('lapse-sheet').waitFor();
  await visit('lapse');
};
