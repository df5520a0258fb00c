import { screen } from '@testing-library/react-native';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { datesEndingOn, datesOfMonth } from '../utils/dates.js';
import {
  board,
  element,
  emptyCells,
  enter,
  isShown,
  launch,
  relaunch,
  sleepUntil,
  solve,
  tap,
  taughtPlayer,
  wait,
} from './support/app.js';
import { device } from './support/device.js';

const MINUTE = 60_000;

test('a first solve takes the streak from 0 to 1, and it is still 1 after a relaunch', async () => {
  await launch();
  await tap('home-daily');
  await wait(65_000);
  await solve(dailyPuzzle('2027-01-06'));
  expect(element('result-sheet')).toHaveTextContent(/01:05.*Naked pairs/);
  expect(isShown('result-best')).toBe(false);

  await relaunch();
  expect(element('home-streak')).toHaveTextContent('1');
  expect(element('home-daily')).toHaveTextContent(/Solved in 01:05/);
  expect(element('daily-countdown')).toHaveTextContent('Next puzzle in 11 h 59 min');
});

test('Home offers to continue, with the time played and the cells left', async () => {
  await launch(
    taughtPlayer().solvesOn('2027-01-05').at('2027-01-06').opens().thinks(252_000).fillsAllBut(31),
  );
  expect(element('home-daily')).toHaveTextContent(/Continue · 04:12 · 31 left/);
  expect(element('daily-countdown')).toHaveTextContent('12 h 0 min left to keep your streak');
  expect(element('week-2027-01-05')).toHaveAccessibleName(/Completed/);
  expect(element('week-2027-01-06')).toHaveAccessibleName(/In progress/);
});

test('across midnight, the Board says that the day has ended and the sheet that the streak has', async () => {
  jest.setSystemTime(Date.parse('2027-01-10T23:44Z'));
  const counted = [...datesEndingOn('2026-12-20', 9), ...datesEndingOn('2027-01-09', 5)];
  await launch(
    taughtPlayer()
      .solvesOn(...counted)
      .at('2027-01-10T23:00Z')
      .opens()
      .fillsAllBut(2),
  );
  await tap('home-daily');
  expect(isShown('board-warning')).toBe(false);
  await wait(MINUTE);
  expect(element('board-warning')).toHaveTextContent('Day ends in 15 min');

  await sleepUntil('2027-01-11T00:05Z');
  expect(element('board-warning')).toHaveTextContent('The day has ended');
  expect(device.announcements).toContain('The day has ended');
  await solve(dailyPuzzle('2027-01-10'));
  expect(element('result-verdict')).toHaveTextContent(
    /Your 5-day streak has ended.*The day ended before you finished.*Best streak: 9 days/,
  );

  await tap('result-today');
  expect(board()).toBe(dailyPuzzle('2027-01-11').givens);
  expect([isShown('result-sheet'), isShown('board-warning')]).toEqual([false, false]);
  await tap('back');
  expect(element('week-2027-01-10')).toHaveAccessibleName(/Completed late/);
});

test('a clock set before the first puzzle is named as the trouble', async () => {
  jest.setSystemTime(Date.parse('2020-03-01T12:00Z'));
  await launch(taughtPlayer().solvesOn('2027-01-05'));
  expect(element('daily-before-launch')).toHaveTextContent(/Check its date and time/);
  expect(device.disk.writes).toEqual([]);
});

test('Home and the Calendar show a game’s progress as soon as the Board is left', async () => {
  const { givens, solution } = dailyPuzzle('2027-01-06');
  const cell = givens.indexOf('0');
  await launch(taughtPlayer());
  await tap('home-calendar', 'day-2027-01-06', `cell-${cell}`, `key-${solution[cell]}`, 'back');
  expect(element('day-2027-01-06')).toHaveAccessibleName(/In progress/);
  await tap('back');
  expect(element('home-daily')).toHaveTextContent(
    new RegExp(`${givens.match(/0/g).length - 1} left`),
  );
});

test('the calendar runs from the launch month to this one, and no future date opens', async () => {
  jest.setSystemTime(Date.parse('2025-02-10T12:00Z'));
  await launch(taughtPlayer());
  await tap('home-calendar', 'day-2025-02-11');
  expect(element('day-2025-02-11')).toBeDisabled();
  expect(element('month-next')).toBeDisabled();
  expect(screen.getByText('This month')).toBeOnTheScreen();
  await tap('month-prev');
  expect(element('month-prev')).toBeDisabled();
  expect(screen.queryByText('This month')).toBeNull();
  await tap('day-2025-01-01');
  expect(board()).toBe(dailyPuzzle('2025-01-01').givens);
});

test('a completed date can be viewed, and replayed without changing a record', async () => {
  const puzzle = dailyPuzzle('2027-01-06');
  await launch(taughtPlayer().solves());
  const stored = new Map(device.disk.texts);
  await tap('home-daily');
  expect([board(), isShown('result-sheet')]).toEqual([puzzle.solution, false]);

  await tap('board-replay');
  expect(emptyCells().length).toBeGreaterThan(0);
  await solve(puzzle);
  expect(element('result-verdict')).toHaveTextContent(/a replay changes nothing/);
  expect(device.disk.texts).toEqual(stored);
});

test('a replay is labelled, and reopens as it was left', async () => {
  const { solution } = dailyPuzzle('2027-01-06');
  await launch(taughtPlayer().solves());
  await tap('home-daily');
  expect(isShown('board-replaying')).toBe(false);
  await tap('board-replay');
  const [cell] = emptyCells();
  await enter(cell, solution[cell]);
  const left = board();

  await relaunch();
  await tap('home-daily');
  expect(board()).toBe(left);
  expect(element('board-replaying')).toHaveTextContent('Replay');
});

test('a day of Home’s week opens its board, with its year if that is past, and a look leaves it missed', async () => {
  await launch(taughtPlayer());
  await tap('week-2026-12-31');
  expect(board()).toBe(dailyPuzzle('2026-12-31').givens);
  expect(screen.getByRole('heading')).toHaveTextContent('31 December 2026');
  expect(isShown('board-warning')).toBe(false);

  await wait(2000);
  await tap('back', 'home-daily');
  await wait(2000);
  await tap('back');
  expect(element('week-2026-12-31')).toHaveAccessibleName(/Missed/);
  expect(element('home-daily')).toHaveTextContent(/Play/);
});

test.each([
  ['Today', (player) => player],
  ['In progress', (player) => player.opens().fillsAllBut(9)],
  ['Completed', (player) => player.solves()],
])('today has its ring in the Calendar when it reads “%s”', async (words, play) => {
  await launch(play(taughtPlayer()));
  await tap('home-calendar');
  expect(element('day-2027-01-06')).toHaveAccessibleName(`Wednesday 6 January, ${words}`);
  expect(element('day-2027-01-06')).toContainElement(element('today-ring'));
});

test('the badge of an old month leads the strip on the day that it is earned', async () => {
  const player = taughtPlayer({ at: '2027-01-01T12:00Z' });
  const [last, ...others] = ['2025-02', '2026-11', '2026-04'].flatMap(datesOfMonth);
  for (const date of others) player.solvesQuickly(date);
  await launch(player.at('2027-01-06T11:00Z').solvesQuickly(last));
  await tap('home-calendar');
  expect(element('badge-strip')).toHaveTextContent(/February 2025New.*November 2026.*April 2026/);
});
