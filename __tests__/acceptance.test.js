// The twelve checks that define the product, each through the real screens.
import { screen } from '@testing-library/react-native';
import { LEVEL_REFS, levelPuzzle } from '../games/campaign/packs.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { stagePuzzle } from '../games/endless/stages.js';
import { LEDGER_KEY } from '../services/purchases/localStore.js';
import { range } from '../utils/collections.js';
import { datesEndingOn, datesOfMonth } from '../utils/dates.js';
import {
  board,
  element,
  isShown,
  launch,
  makeMistakes,
  relaunch,
  solve,
  tap,
  taughtPlayer,
} from './support/app.js';
import { device } from './support/device.js';
import { Player } from '../games/__tests__/support/player.js';

const TODAY = '2027-01-06';

const pastLevels = (player, count) =>
  LEVEL_REFS.slice(0, count).reduce((each, ref) => each.solvesQuickly(ref), player);

test('acceptance 1: a fresh install has no streak, offers the rules, and has one level open', async () => {
  await launch();
  expect(element('home-streak')).toHaveTextContent('0');
  expect(element('home-learn')).toHaveTextContent(/Learn the rules/);

  await tap('home-campaign');
  const open = [];
  for (const pack of range(4, 1)) {
    await tap(`pack-${pack}`);
    const levels = range(15, 1).filter(
      (level) => !element(`level-${level}`).props.accessibilityState.disabled,
    );
    open.push(...levels.map((level) => `p${pack}-l${level}`));
  }
  expect(open).toEqual(['p1-l1']);
  for (const pack of range(16, 5)) expect(element(`pack-${pack}`)).toHaveTextContent(/Premium/);
});

test('acceptance 2: two devices with the same date show the same givens', async () => {
  const givensOn = async (timeZone, instant) => {
    device.timeZone = timeZone;
    jest.setSystemTime(Date.parse(instant));
    await launch(taughtPlayer());
    await tap('home-daily');
    const givens = board();
    screen.unmount();
    return givens;
  };
  const east = await givensOn('Pacific/Kiritimati', `${TODAY}T00:10+14:00`);
  expect(await givensOn('Pacific/Pago_Pago', `${TODAY}T23:50-11:00`)).toBe(east);
  expect(east).toBe(dailyPuzzle(TODAY).givens);
});

test('acceptance 3: completing today takes a streak of 4 to 5 and marks the calendar', async () => {
  await launch(taughtPlayer().solvesOn(...datesEndingOn('2027-01-05', 4)));
  expect(element('home-streak')).toHaveTextContent('4');
  await tap('home-daily');
  await solve(dailyPuzzle(TODAY));
  expect(element('result-streak')).toHaveTextContent('5');

  await tap('result-continue');
  expect(element(`day-${TODAY}`)).toHaveAccessibleName('Wednesday 6 January, Completed');
  await relaunch();
  expect(element('home-streak')).toHaveTextContent('5');
});

test('acceptance 4: a missed date completed from the archive leaves a streak of 2', async () => {
  await launch(taughtPlayer().solvesOn('2027-01-02', '2027-01-04', '2027-01-05'));
  await tap('home-calendar');
  expect(element('day-2027-01-03')).toHaveAccessibleName(/Missed/);
  await tap('day-2027-01-03');
  await solve(dailyPuzzle('2027-01-03'));
  expect(element('result-verdict')).toHaveTextContent(/Only a puzzle solved on its own day/);

  await tap('result-continue');
  expect(element('day-2027-01-03')).toHaveAccessibleName('Sunday 3 January, Completed late');
  expect(element('calendar-streak')).toHaveTextContent('2');
});

test('acceptance 5: completing the last date of a past month earns its badge', async () => {
  const player = taughtPlayer().solvesOn(
    ...datesOfMonth('2026-12').filter((date) => date !== '2026-12-14'),
  );
  await launch(player);
  await tap('home-calendar', 'month-prev');
  expect(isShown('badge-2026-12')).toBe(false);
  await tap('day-2026-12-14');
  await solve(dailyPuzzle('2026-12-14'));
  expect(element('result-badge')).toHaveTextContent('Badge earned: December 2026');

  await tap('result-continue');
  expect(element('badge-2026-12')).toHaveTextContent(/December 2026/);
});

test('acceptance 6: three mistakes fail a free level, which can be restarted', async () => {
  const puzzle = levelPuzzle('p1-l1');
  await launch(taughtPlayer());
  await tap('home-campaign', 'pack-1', 'level-1');
  await makeMistakes(puzzle, 2);
  expect(element('board-mistakes')).toHaveTextContent('2/3');
  expect(isShown('failure-sheet')).toBe(false);
  await makeMistakes(puzzle, 1);
  expect(element('failure-sheet')).toHaveTextContent(/Restart level.*Go Premium/);

  await tap('failure-restart');
  expect([isShown('failure-sheet'), board()]).toEqual([false, puzzle.givens]);
  expect(element('board-mistakes')).toHaveTextContent('0/3');
});

test('acceptance 7: with Premium, five mistakes do not end a level and the counter shows ∞', async () => {
  const puzzle = levelPuzzle('p1-l1');
  await launch(taughtPlayer().buysPremium());
  await tap('home-continue');
  await makeMistakes(puzzle, 5);
  expect(isShown('failure-sheet')).toBe(false);
  expect(element('board-mistakes')).toHaveTextContent('∞');
  await makeMistakes(puzzle, 1);
  expect(screen.getByLabelText('Mistakes: 6, no limit')).toBeOnTheScreen();
});

test('acceptance 8: after endless stage 1, Continue takes a free player to Premium', async () => {
  await launch(taughtPlayer());
  await tap('home-endless', 'endless-play');
  await solve(stagePuzzle(1, { runsStarted: 1 }));
  await tap('result-continue');
  expect(isShown('premium-buy')).toBe(true);

  await relaunch();
  await tap('home-endless');
  expect(element('endless-play')).toHaveTextContent(/Continue/);
  await tap('endless-play');
  expect(isShown('premium-buy')).toBe(true);
});

test('acceptance 9: a run that ends at depth 3 leaves a best depth of 12', async () => {
  await launch(taughtPlayer().buysPremium().passesStages(11).does('endRun'));
  await tap('home-endless', 'endless-play');
  for (const depth of [1, 2]) {
    await solve(stagePuzzle(depth, { runsStarted: 2 }));
    await tap('result-continue');
  }
  expect(screen.getByText('Depth 3')).toBeOnTheScreen();
  await tap('tool-giveUp', 'give-up-end');
  expect(element('endless-best')).toHaveTextContent('12');
  expect(element('endless-play')).toHaveTextContent(/Start/);
});

test('acceptance 10: the naked-pairs lesson opens on first meeting, and is then marked seen', async () => {
  await launch(pastLevels(new Player(), 30));
  await tap('home-settings');
  expect(element('lesson-nakedPairs')).toHaveTextContent(/Not seen/);
  await tap('back', 'home-campaign', 'pack-3', 'level-1');
  expect(element('lesson-caption')).toHaveTextContent(/the same two candidates/);

  await tap('lesson-done');
  expect(board()).toBe(levelPuzzle('p3-l1').givens);
  await tap('back', 'level-1');
  expect(isShown('lesson-done')).toBe(false);
  await tap('back', 'back', 'home-settings');
  expect(element('lesson-nakedPairs')).toHaveTextContent(/Naked pairsSeen/);
});

test('acceptance 11: with no network, a solved level is counted and charted', async () => {
  const request = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  await launch(taughtPlayer());
  await tap('home-stats', 'stats-campaign');
  expect(isShown('stats-empty')).toBe(true);
  await tap('back', 'home-continue');
  await solve(levelPuzzle('p1-l1'));

  await tap('sheet-close', 'back', 'home-stats');
  expect(element('stats-solved')).toHaveTextContent('1');
  expect(element('chart-solves')).toHaveAccessibleName('6 January: 1');
  expect(request).not.toHaveBeenCalled();
});

test('acceptance 12: after a reinstall, Restore unlocks the Premium packs and themes', async () => {
  await launch();
  await tap('home-settings', 'settings-premium', 'product-yearly', 'premium-buy');
  for (const key of device.disk.texts.keys()) if (key !== LEDGER_KEY) device.disk.texts.delete(key);
  await relaunch();
  await tap('home-settings');
  expect(element('theme-twilight')).toHaveTextContent(/Premium/);

  await tap('settings-restore', 'theme-twilight');
  expect(element('theme-twilight')).toBeChecked();
  await tap('back', 'home-campaign', 'pack-5');
  expect(element('pack-5')).not.toHaveTextContent(/Premium/);
  expect(isShown('level-1')).toBe(true);
});
