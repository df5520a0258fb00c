// The app reads data/packed.json. If one of these fails, run `npm run puzzles:pack`.
import CAMPAIGN from '../../data/campaign.json' with { type: 'json' };
import DAILY from '../../data/daily.json' with { type: 'json' };
import ENDLESS from '../../data/endless.json' with { type: 'json' };
import { range } from '../../utils/collections.js';
import { daysSinceEpoch, shiftDate } from '../../utils/dates.js';
import { LEVEL_REFS, levelPuzzle } from '../campaign/packs.js';
import { LAUNCH_DATE, dailyPuzzle } from '../daily/schedule.js';
import { stagePuzzle } from '../endless/stages.js';

test('every date gets its board from daily.json, whole', () => {
  const dates = range(DAILY.length).map((days) => shiftDate(LAUNCH_DATE, days));
  expect(dates.map(dailyPuzzle)).toEqual(
    dates.map((date) => DAILY[(daysSinceEpoch(date) * 7919) % DAILY.length]),
  );
});

test('every level gets its board from campaign.json, whole', () => {
  expect(LEVEL_REFS.map(levelPuzzle)).toEqual(CAMPAIGN);
});

test('endless runs meet every board of endless.json, whole, and no other', () => {
  const met = range(60, 1).flatMap((runsStarted) =>
    range(41, 1).map((depth) => stagePuzzle(depth, { runsStarted })),
  );
  const byId = (puzzles) => Object.fromEntries(puzzles.map((puzzle) => [puzzle.id, puzzle]));
  expect(byId(met)).toEqual(byId(ENDLESS));
});
