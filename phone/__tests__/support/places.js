// Every screen and sheet, and the way to it:
//   player  makes the progress that the phone starts with
//   taps    lead there from Home
//   shows   a testID that proves the arrival, where the place's own name is not one
import { levelPuzzle } from '../../../games/campaign/packs.js';
import { datesOfMonth } from '../../../utils/dates.js';
import { Phone } from '../../Phone.js';
import { ANSWER, CELL, WRONG, taughtPlayer } from './players.js';

const LEVEL = levelPuzzle('p1-l1');
const LEVEL_CELL = LEVEL.givens.indexOf('0');
const LAST_MISTAKE = [`cell-${LEVEL_CELL}`, `key-${(LEVEL.solution[LEVEL_CELL] % 9) + 1}`];
const LAST_DIGIT = ['home-daily', `cell-${CELL}`, `key-${ANSWER}`];
const LONG_EXPIRED = {
  productId: 'monthly',
  expiresAt: '2026-11-01T12:00:00.000Z',
  lifetime: false,
};

const regular = () =>
  taughtPlayer()
    .solvesOn(...datesOfMonth('2026-11'), '2027-01-04', '2027-01-05')
    .at('2027-01-06T11:00Z')
    .solvesQuickly('p1-l1');
const nearlyDone = () => regular().opens().thinks(252_000).fillsAllBut(1);

export const SHEETS = {
  'result-sheet': { player: nearlyDone, taps: LAST_DIGIT },
  'failure-sheet': {
    player: () => taughtPlayer().opens('p1-l1').errs(2).does('erase').notes(LEVEL_CELL, 1),
    taps: ['home-continue', ...LAST_MISTAKE],
  },
  'lapse-sheet': {
    player: () =>
      taughtPlayer().at('2026-10-01T12:00Z').buysPremium(LONG_EXPIRED).opens('p1-l1').errs(),
    taps: ['home-continue'],
  },
  'give-up-sheet': { taps: ['home-endless', 'endless-play', 'tool-giveUp'] },
  'end-run-sheet': { taps: ['home-endless', 'endless-play', 'back', 'endless-end'] },
  'language-sheet': { taps: ['home-settings', 'settings-language'] },
  'reset-sheet': { taps: ['home-settings', 'settings-reset'] },
};

export const PLACES = {
  'a new Home': { taps: [], shows: 'home-daily' },
  'a regular’s Home': { player: nearlyDone, taps: [], shows: 'home-daily' },
  Calendar: { player: regular, taps: ['home-calendar'], shows: 'badge-2026-11' },
  Campaign: { player: regular, taps: ['home-campaign'], shows: 'level-1' },
  Endless: { taps: ['home-endless'], shows: 'endless-play' },
  Board: { taps: ['home-daily', 'tool-fill', `cell-${CELL}`, `key-${WRONG}`], shows: 'squiggle' },
  'a paused Board': { taps: ['home-daily', 'tool-pause'], shows: 'board-resume' },
  'a hint': { taps: ['home-daily', 'tool-hint', 'hint-next'], shows: 'hint-text' },
  'a solved Board': {
    player: () => regular().solvesQuickly(),
    taps: ['home-calendar', 'day-2027-01-06'],
    shows: 'board-solved',
  },
  Lesson: { taps: ['home-settings', 'lesson-xWing', 'lesson-next'], shows: 'lesson-done' },
  Stats: { player: regular, taps: ['home-stats'], shows: 'stats-veiled' },
  'Stats with Premium': {
    player: () => regular().buysPremium(),
    taps: ['home-stats'],
    shows: 'stats-advanced',
  },
  Premium: { taps: ['home-stats', 'stats-upgrade'], shows: 'premium-buy' },
  Settings: { taps: ['home-settings'], shows: 'setting-sound' },
  ...SHEETS,
};

export const launchAt = async (platform, name) => {
  const { player = taughtPlayer, taps, shows = name } = PLACES[name];
  const phone = await Phone.launch(platform, { player: player() });
  await phone.tap(...taps);
  await phone.wait(3000);
  phone.view(shows);
  return phone;
};
