import { Player } from '../../__tests__/support/player.js';
import { UNREAD, logSolve, trendOf } from '../log.js';
import { NO_PROFILE, updateProfile } from '../profile.js';
import { mistakeRates, successRates } from '../totals.js';

const solve = { timeMs: 1_440_000, mistakes: 2, notesUsed: 30, emptyCells: 50, rating: 40 };

test('each score moves a fifth of the way to its sample', () => {
  // The samples are 720 s ÷ 1,440 s = 50, 40 × 0.8 = 32 and 100 − 30 = 70.
  const before = { focus: 80, logic: 10, memory: 20 };
  expect(updateProfile(before, solve, 'now')).toEqual({
    focus: 74,
    logic: 14,
    memory: 30,
    updatedAt: 'now',
  });
});

test('every sample is held between 0 and 100', () => {
  const extreme = { ...solve, timeMs: 0, mistakes: 15, notesUsed: 400 };
  expect(updateProfile(NO_PROFILE, extreme)).toMatchObject({ focus: 20, logic: 0, memory: 0 });
});

test('each mode has its own count, times and mistakes', () => {
  const player = new Player()
    .solves('p1-l1', 100_000)
    .opens('p1-l2')
    .errs()
    .finishes(300_000)
    .solves();
  const { modes } = player.saved.totals;
  expect(modes.campaign).toEqual({ solved: 2, timeMs: 400_000, bestTimeMs: 100_000, mistakes: 1 });
  expect(mistakeRates(player.saved.totals)).toEqual([
    { mode: 'daily', rate: 0 },
    { mode: 'campaign', rate: 0.5 },
  ]);
});

test('a success rate is solved over solved, failed and abandoned', () => {
  const player = new Player().opens('p1-l1').errs(3).solves('p1-l1');
  player
    .does('startRun')
    .opens('depth-1')
    .errs()
    .does('abandonStage')
    .opens('depth-1')
    .errs()
    .does('abandonStage');
  player.solves('depth-1').does('endRun').passesStages(1);
  expect(successRates(player.saved.totals)).toEqual([
    { technique: 'nakedSingle', rate: 1 / 2 },
    { technique: 'hiddenSingle', rate: 2 / 4 },
  ]);
});

test('outside the campaign a solve takes the tier of the first pack with its technique', () => {
  const [thursday, friday] = ['2026-12-31', '2027-01-01'];
  const { tiers } = new Player().solves(thursday, 299_999).solves(friday, 1_200_000).saved.totals;
  expect(tiers.beginner).toEqual([1, 0, 0, 0]);
  expect(tiers.skilled).toEqual([0, 0, 0, 1]);
});

test('a trend covers 30 days, by the day of the solve', () => {
  const player = new Player().solvesOn('2027-01-30', '2027-01-31').at('2027-03-01T12:00Z');
  player.solves('2027-02-10', 100_000).solves('2027-02-11', 200_000).solves('p1-l1');
  const trend = trendOf(player.saved.log, 'daily', player.today);
  expect(trend).toHaveLength(30);
  expect(trend.filter((day) => day.solved)).toEqual([
    { date: '2027-01-31', solved: 1, averageMs: 300_000 },
    { date: '2027-03-01', solved: 2, averageMs: 150_000 },
  ]);
});

test('a solve never replaces a month of the log that was not read', () => {
  const old = { date: '2026-05-09' };
  expect(logSolve({ '2026-05': UNREAD }, old)).toEqual({ '2026-05': UNREAD, '2026-06': [old] });
});
