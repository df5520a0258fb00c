import { TECHNIQUE_IDS } from '../../../engine/ladder.js';
import { Player } from '../../../games/__tests__/support/player.js';
import { dailyPuzzle } from '../../../games/daily/schedule.js';

/** The daily that a phone's clock starts on, with its first empty cell and two digits for it. */
export const DAILY = dailyPuzzle('2027-01-06');
export const CELL = DAILY.givens.indexOf('0');
export const ANSWER = DAILY.solution[CELL];
export const WRONG = (ANSWER % 9) + 1;

/** Someone who has seen every lesson, so that none opens over a board. */
export const taughtPlayer = (settings) =>
  new Player().does('changeSettings', { changes: { seenLessons: TECHNIQUE_IDS, ...settings } });
