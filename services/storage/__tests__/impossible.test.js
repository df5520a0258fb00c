// Records of the right shape, with a value that play cannot have made.
import * as fc from 'fast-check';
import { levelPuzzle } from '../../../games/campaign/packs.js';
import { loggedSolves } from '../../../games/stats/log.js';
import { SCORES } from '../../../games/stats/profile.js';
import { memoryDisk } from './support/disk.js';
import {
  edited,
  entriesOf,
  launch,
  relaunch,
  seasonedPlayer,
  solveCount,
} from './support/launch.js';
import { withOneValueChanged } from './support/oneValue.js';

const { saved: WHOLE } = seasonedPlayer();
const HEALTHY = new Map(entriesOf(WHOLE));

// Columns of a log row.
const SERIAL = 0;
const REF = 3;
const DATE = 4;

const launchWith = async (name, edit) => {
  const key = `sudoku/${name}`;
  const entries = edited(HEALTHY, key, edit);
  const disk = memoryDisk(entries);
  const app = await launch(disk);
  return { ...app, disk, isSetAside: disk.texts.get(`sudoku/aside/1/${key}`) === entries.get(key) };
};

const withoutLog = ({ log, ...rest }) => rest;

test.each([
  ['a ref a thousand years ago', REF, '1027-01-02'],
  ['a ref later than its date', REF, '2027-01-06'],
  ['a ref of 31 November', REF, '2026-11-31'],
  ['a date in a later month', DATE, '2031-01-02'],
  ['a serial of 1e308', SERIAL, 1e308],
])('a log row with %s is passed over, and the other rows stay', async (_, column, value) => {
  const { player, isSetAside } = await launchWith(
    'log/2027-01',
    (rows) => (rows[1][column] = value),
  );
  expect(withoutLog(player.saved)).toEqual(withoutLog(WHOLE));
  expect(player.saved.log['2027-01']).toEqual(WHOLE.log['2027-01'].toSpliced(1, 1));
  expect(isSetAside).toBe(true);
});

test.each([
  ['date', 1, '2026-01-02'],
  ['depth', 7, 'depth-940'],
])('a log row completes no other %s than the one whose board it describes', async (_, row, ref) => {
  const { player } = await launchWith('log/2027-01', (rows) => (rows[row][REF] = ref));
  expect(withoutLog(player.saved)).toEqual(withoutLog(WHOLE));
});

test.each([
  [
    'a date solved on the day that does not count',
    'dailies/2027-01',
    (records) => (records['2027-01-03'].countsForStreak = false),
  ],
  [
    'an archive date that counts',
    'dailies/2026-02',
    (records) => (records['2026-02-03'].countsForStreak = true),
  ],
  [
    'a date completed before it came',
    'dailies/2026-02',
    (records) => (records['2026-02-03'].completedOn = '2025-05-05'),
  ],
  ['30 February', 'dailies/2026-02', (records) => (records['2026-02-30'] = records['2026-02-03'])],
  [
    'a badge from before the first daily',
    'badges',
    (badges) => badges.push({ ...badges[0], month: '1026-02' }),
  ],
  ['a badge held twice', 'badges', (badges) => badges.push(badges[0])],
  ['totals that claim to end at an early solve', 'totals', (totals) => (totals.lastSerial = 3)],
  ['940 solves', 'totals', (totals) => (totals.modes.daily.solved = 940)],
])('%s is set aside and put right', async (_, name, edit) => {
  const { player, disk, isSetAside } = await launchWith(name, edit);
  expect(player.saved).toEqual(WHOLE);
  expect(isSetAside).toBe(true);
  expect((await relaunch(disk)).player.saved).toEqual(WHOLE);
});

test.each([
  ['a best streak of 940', 'streak', (streak) => (streak.best = 940)],
  [
    'fewer daily solves than dates completed',
    'totals',
    (totals) => (totals.modes.daily.solved = 3),
  ],
])('%s gives way to the daily records', async (_, name, edit) => {
  expect((await launchWith(name, edit)).player.saved).toEqual(WHOLE);
});

test.each([
  ['a row with a raised serial', 'log/2027-01', (rows) => (rows.at(-1)[SERIAL] = 940)],
  [
    'a row repeated under a new serial',
    'log/2027-01',
    (rows) => rows.push(rows.at(-1).with(SERIAL, 37)),
  ],
  ['a profile with a lowered serial', 'profile', (profile) => (profile.lastSerial = 30)],
])('%s counts no solve twice', async (_, name, edit) => {
  const { totals, profile } = (await launchWith(name, edit)).player.saved;
  expect(totals).toEqual({ ...WHOLE.totals, lastSerial: totals.lastSerial });
  for (const score of SCORES) expect(profile[score]).toBe(WHOLE.profile[score]);
});

describe('a game', () => {
  const { givens, solution } = levelPuzzle('p1-l2');
  const given = givens.search(/[1-9]/);

  test.each([
    [
      'with a changed given',
      (game) => (game.cells = [...game.cells].with(given, (givens[given] % 9) + 1).join('')),
    ],
    ['that is active but equals its solution', (game) => (game.cells = solution)],
    ['whose undo would erase a given', (game) => (game.history[0][0].cell = given)],
  ])('%s is set aside, and its board starts afresh', async (_, edit) => {
    const { player, isSetAside } = await launchWith('games/p1-l2', edit);
    expect([player.opens('p1-l2').game.cells, isSetAside]).toEqual([givens, true]);
  });

  test('with a damaged move keeps its digits and notes', async () => {
    const { player } = await launchWith('games/p1-l2', (game) => (game.history[0][0].cell = 81));
    expect(player.saved.games['p1-l2']).toEqual({ ...WHOLE.games['p1-l2'], history: [] });
  });
});

test('1e308 runs started cost neither the best depth nor the run', async () => {
  const { player } = await launchWith('endless', (endless) => (endless.runsStarted = 1e308));
  expect(player.solves('depth-3').saved.endless).toMatchObject({ currentDepth: 4, bestDepth: 4 });
});

test.each([
  ['games/p1-l2', 'games/p1-l1'],
  ['dailies/2027-01', 'dailies/2026-12'],
  ['log/2027-01', 'log/2026-12'],
  ['log/2027-01', 'log/soon'],
])('a copy of %s under %s is set aside and adds nothing', async (from, to) => {
  const text = HEALTHY.get(`sudoku/${from}`);
  const disk = memoryDisk([...HEALTHY, [`sudoku/${to}`, text]]);
  const { saved } = (await launch(disk)).player;
  const [part, id] = to.split('/');
  expect(Object.keys(saved[part][id] ?? {})).toEqual([]);
  expect(disk.texts.get(`sudoku/aside/1/sudoku/${to}`)).toBe(text);
});

test('a game that names another board than its key does is set aside', async () => {
  const { player, isSetAside } = await launchWith('games/p1-l2', (game) => (game.ref = 'p1-l3'));
  expect([player.saved.games, isSetAside]).toEqual([{}, true]);
});

describe('with the totals and a month of the log both damaged', () => {
  test.each(['2026-03', '2027-01'])(
    'the daily records and levels stand in for %s',
    async (month) => {
      const disk = memoryDisk([...HEALTHY, ['sudoku/totals', '{'], [`sudoku/log/${month}`, '{']]);
      await launch(disk);
      const { player } = await relaunch(disk);
      const { daily, campaign } = WHOLE.totals.modes;
      expect(player.saved.totals.modes).toMatchObject({ daily, campaign });
      expect(solveCount(player.solves(), 'daily')).toBe(34);
    },
  );
});

test('a best streak outlives the loss of both its daily records and their log', async () => {
  const disk = memoryDisk([
    ...HEALTHY,
    ['sudoku/dailies/2027-01', '{'],
    ['sudoku/log/2027-01', '{'],
  ]);
  await launch(disk);
  expect((await relaunch(disk)).player.saved.streak.best).toBe(5);
});

test('whichever one value is changed, the app opens with its streak and plays on', async () => {
  await fc.assert(
    fc.asyncProperty(withOneValueChanged(HEALTHY), async ({ entries }) => {
      const disk = memoryDisk(entries);
      const { player, save } = await launch(disk);
      expect([player.streak, player.saved.streak.best, solveCount(player, 'daily')]).toEqual([
        5, 5, 33,
      ]);

      player.does('changeSettings', { changes: { digitFirst: false } });
      player.opens('p1-l2').does('undo').does('redo').does('openHint');
      player.buysPremium().solvesQuickly().solvesQuickly('p1-l1').passesStages(1);
      expect(await save()).toBe(true);

      const next = memoryDisk(disk.texts);
      const { player: again } = await launch(next);
      expect([again.streak, solveCount(again, 'daily'), next.writes]).toEqual([6, 34, []]);
      expect(
        loggedSolves(again.saved.log)
          .slice(-3)
          .map(({ mode }) => mode),
      ).toEqual(['daily', 'campaign', 'endless']);
    }),
    { seed: 2027, numRuns: 600 },
  );
});
