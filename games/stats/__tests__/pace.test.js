import * as engine from '../../../engine/estimate.js';
import { datesEndingOn } from '../../../utils/dates.js';
import { Player } from '../../__tests__/support/player.js';
import { puzzleOf } from '../../modes.js';
import { estimateOf, minutesSaved, paceJobs } from '../pace.js';

const SUNDAY = '2027-01-03';

const typicalSeconds = (ref) => engine.typicalSeconds(puzzleOf(ref).givens);
const estimate = (saved, ref = SUNDAY) => estimateOf(saved, ref, puzzleOf(ref));
const atPace = (pace) => ({
  minutes: Math.round((pace * typicalSeconds(SUNDAY)) / 60),
  isOwnPace: true,
});

const solvesAt = (player, ref, pace) =>
  player.solvesQuickly(ref, pace * 1000 * typicalSeconds(ref));

/** Solves a date at each pace in turn, where 2 is twice the typical time. */
const playerOf = (paces) =>
  datesEndingOn('2026-12-20', paces.length).reduce(
    (player, date, turn) => solvesAt(player, date, paces[turn]),
    new Player(),
  );

test('the estimate is the typical time until the third solve, and then the player’s own', () => {
  expect(estimate(playerOf([2, 2]).saved)).toEqual({ ...atPace(1), isOwnPace: false });
  expect(estimate(playerOf([2, 2, 2]).saved)).toEqual(atPace(2));
});

test.each([[[2, 2, 30]], [[0.01, 2, 2]], [[2, 2, 2, 30]], [[2, 2, 2, 2, 2, 2, 2, 0.01]]])(
  'one odd solve among %j does not move it',
  (paces) => expect(estimate(playerOf(paces).saved)).toEqual(atPace(2)),
);

test('it follows a player who has got faster', () => {
  expect(estimate(playerOf([...Array(20).fill(3), 1, 1, 1, 1]).saved)).toEqual(atPace(1));
});

test('hinted solves say nothing of the pace', () => {
  const player = playerOf([2, 2, 2]);
  for (const date of datesEndingOn('2026-12-30', 4)) {
    player.opens(date).does('openHint').does('dismiss').finishes(20_000);
  }
  expect(estimate(player.saved)).toEqual(atPace(2));
});

test('a level counts the first time, and not once it is known by heart', () => {
  const player = new Player();
  for (const ref of ['p1-l1', 'p1-l2', 'p1-l3']) solvesAt(player, ref, 2);
  for (let again = 0; again < 5; again++) solvesAt(player, 'p1-l1', 0.1);
  expect(estimate(player.saved)).toEqual(atPace(2));
});

test('the pace outlasts the log that is kept in memory', () => {
  expect(estimate({ ...playerOf([2, 2, 2]).saved, log: {} })).toEqual(atPace(2));
});

test('a solved board keeps the estimate that it was played against', () => {
  const player = solvesAt(playerOf([2, 2, 2]), SUNDAY, 1);
  for (const date of datesEndingOn('2026-12-30', 7)) solvesAt(player, date, 1);
  expect(estimate(player.saved)).toEqual(atPace(2));
});

test('however long the history, the solver runs once on each of seven solves and on the board', () => {
  const player = new Player();
  for (const date of datesEndingOn('2026-06-30', 100)) player.solvesQuickly(date);
  const runs = jest.spyOn(engine, 'typicalSeconds');
  for (const job of paceJobs(player.saved, '2026-07-01')) job();
  expect(runs).toHaveBeenCalledTimes(7);
  estimate(player.saved, '2026-07-01');
  estimate(player.saved, '2026-07-01');
  expect(runs).toHaveBeenCalledTimes(8);
  runs.mockRestore();
});

test('a time is set against the estimate in whole minutes', () => {
  const saved = [400_000, 545_000, 730_000].map((ms) => minutesSaved({ minutes: 10 }, ms));
  expect(saved).toEqual([3, 0, -2]);
});
