import { keenPlayer } from '../../../games/__tests__/support/history.js';
import { Player } from '../../../games/__tests__/support/player.js';
import { NOTHING_SAVED } from '../../../games/progress/saved.js';
import { range } from '../../../utils/collections.js';
import { datesEndingOn } from '../../../utils/dates.js';
import { killAfter, memoryDisk } from '../../storage/__tests__/support/disk.js';
import {
  diskWith,
  launch,
  relaunch,
  seasonedPlayer,
  solveCount,
} from '../../storage/__tests__/support/launch.js';
import { PARTS } from '../../storage/format.js';
import { createBackup, restoreBackup } from '../backup.js';

const backupOf = async ({ saved, now }) => {
  const { store, player } = await launch(diskWith(saved), now);
  return (await createBackup(store, player)).text;
};

const restore = ({ store, player }, text) =>
  restoreBackup(store, { size: Buffer.byteLength(text), text: async () => text }, player);

const fortyDays = () => new Player().solvesOn(...datesEndingOn('2027-01-05', 40));

const NOTHING_ADDED = { dailies: 0, levels: 0, badges: 0, solves: 0, games: 0 };

test('40 days in the file and today on the device make 41, however often it is restored', async () => {
  const text = await backupOf(fortyDays());
  const disk = diskWith(new Player().solves().saved);
  expect(await restore(await launch(disk), text)).toEqual({
    added: { ...NOTHING_ADDED, dailies: 40, badges: 1, solves: 40 },
  });

  disk.writes = [];
  expect([await restore(await launch(disk), text), disk.writes]).toEqual([{ added: null }, []]);
  const { player } = await relaunch(disk);
  expect([player.streak, player.saved.streak.best, solveCount(player, 'daily')]).toEqual([
    41, 41, 41,
  ]);
});

test('a new device gets everything but the settings and the purchase', async () => {
  const old = seasonedPlayer().opens('depth-3').errs().does('abandonStage').opens('depth-3').errs();
  const text = await backupOf(old);
  expect(text).not.toMatch(/entitlement|lifetime/);

  const disk = memoryDisk();
  await restore(await launch(disk), text);
  expect((await relaunch(disk)).player.saved).toEqual({
    ...old.saved,
    settings: NOTHING_SAVED.settings,
    entitlement: NOTHING_SAVED.entitlement,
  });
});

test('a backup holds play that could not be saved', async () => {
  const disk = diskWith(fortyDays().saved);
  const { player, store, save } = await launch(disk);
  disk.failsWrite = () => true;
  player.solves();
  await save();
  const { name, text } = await createBackup(store, player);

  const other = await launch(memoryDisk());
  await restore(other, text);
  expect([name, other.player.streak]).toEqual(['sudoku-backup-2027-01-06.json', 41]);
});

test('a backup brings back a month that the log lost, and counts no solve twice', async () => {
  const old = seasonedPlayer();
  const disk = diskWith(old.saved);
  disk.texts.set('sudoku/log/2027-01', '{');
  const app = await launch(disk);
  await restore(app, await backupOf(old));
  expect(app.player.saved.totals.modes).toEqual(old.saved.totals.modes);
  expect(app.player.saved.log['2027-01']).toHaveLength(8);
});

test('neither saving nor restoring goes ahead while an old month cannot be read', async () => {
  const disk = diskWith(fortyDays().saved);
  disk.failsRead = (key) => key === 'sudoku/log/2026-11';
  const app = await launch(disk);
  expect(await createBackup(app.store, app.player)).toEqual({ problem: 'notRead' });
  expect(await restore(app, await backupOf(seasonedPlayer()))).toEqual({ problem: 'notRead' });
  expect(disk.writes).toEqual([]);
});

describe('a file', () => {
  const edit = (change) => (text) => {
    const file = JSON.parse(text);
    change(file, file.records);
    return JSON.stringify(file);
  };

  test.each([
    ['cut in half', 'damaged', (text) => text.slice(0, text.length / 2)],
    ['short of its last byte', 'damaged', (text) => text.slice(0, -1)],
    ['with no records', 'damaged', edit((file) => delete file.records)],
    [
      'with an impossible row',
      'damaged',
      (text) => text.replace('"daily","2027-01-02"', '"daily","1027-01-02"'),
    ],
    [
      'with a key that is no part',
      'damaged',
      edit((_, records) => (records['teststore/ledger'] = [])),
    ],
    [
      'with a record too long to store',
      'damaged',
      edit((_, records) => (records['sudoku/games/p1-l2'].data.id = 'x'.repeat(3e6))),
    ],
    ['that is empty', 'foreign', () => ''],
    ['that is a picture', 'foreign', () => '\x89PNG\r\n'],
    ['of other JSON', 'foreign', () => '{"name":"sudoku-logic","version":"1.0.0"}'],
    ['of null', 'foreign', () => 'null'],
    ['of a newer version', 'newer', edit((file) => (file.version = 2))],
    ['with a newer record', 'newer', edit((_, records) => (records['sudoku/levels'].version = 2))],
    ['over 8 MB', 'tooLarge', (text) => text.padEnd(8_000_001)],
  ])('%s is refused as %s, and changes nothing', async (_, problem, spoil) => {
    const disk = memoryDisk();
    const app = await launch(disk);
    expect(await restore(app, spoil(await backupOf(seasonedPlayer())))).toEqual({ problem });
    expect([app.player.saved, disk.writes]).toEqual([NOTHING_SAVED, []]);
  });

  test('with an entitlement written into it unlocks nothing', async () => {
    const old = seasonedPlayer();
    const forge = edit(
      (_, records) => (records['sudoku/entitlement'] = { version: 1, data: old.saved.entitlement }),
    );
    const app = await launch(memoryDisk());
    await restore(app, forge(await backupOf(old)));
    expect([app.player.streak, app.player.saved.entitlement]).toEqual([
      5,
      NOTHING_SAVED.entitlement,
    ]);
  });

  test('from an older release goes through the store’s upgrades', async () => {
    const text = await backupOf(seasonedPlayer());
    const upgrades = jest.replaceProperty(PARTS.endless, 'upgrades', [
      (old) => ({ ...old, bestDepth: 12 }),
    ]);
    const app = await launch(memoryDisk());
    await restore(app, text);
    upgrades.restore();
    expect(app.player.saved.endless.bestDepth).toBe(12);
  });
});

describe('a restore', () => {
  const { saved: TODAY_ONLY } = new Player().solves();

  test('that is killed at any write leaves none of it, until the last leaves all', async () => {
    const text = await backupOf(fortyDays());
    const killedAfter = async (writes) => {
      const disk = diskWith(TODAY_ONLY);
      killAfter(disk, writes);
      await restore(await launch(disk), text);
      return disk;
    };
    const whole = await killedAfter(Infinity);
    expect((await relaunch(whole)).player.streak).toBe(41);
    for (const writes of range(whole.writes.length)) {
      const disk = memoryDisk((await killedAfter(writes)).texts);
      expect((await launch(disk)).player.saved).toEqual(TODAY_ONLY);
      expect(disk.texts).toEqual(diskWith(TODAY_ONLY).texts);
    }
  });

  test.each([0, 4000])(
    'with room for only %i more characters says so and changes nothing',
    async (room) => {
      const disk = diskWith(TODAY_ONLY);
      disk.capacity = disk.size() + room;
      const app = await launch(disk);
      expect(await restore(app, await backupOf(fortyDays()))).toEqual({ problem: 'notStored' });
      expect([app.player.saved, app.store.isSaved()]).toEqual([TODAY_ONLY, true]);
      expect(disk.texts).toEqual(diskWith(TODAY_ONLY).texts);
    },
  );

  test('keeps a solve made while it is being written', async () => {
    const text = await backupOf(fortyDays());
    const disk = memoryDisk();
    const app = await launch(disk);
    disk.failsWrite = () => {
      if (disk.writes.length !== 3) return;
      app.player.solves();
      app.save();
    };
    await restore(app, text);
    const { player } = await relaunch(disk);
    expect([app.player.streak, player.streak, solveCount(player, 'daily')]).toEqual([41, 41, 41]);
  });

  test('of ten years fits in 4 MB all the way, with no key above 500 kB', async () => {
    const veteran = keenPlayer(3653);
    const disk = memoryDisk();
    disk.capacity = 4_000_000;
    const app = await launch(disk, veteran.now);
    const { added } = await restore(app, await backupOf(veteran));
    expect([added.solves, app.player.streak]).toEqual([5 * 3653, 3653]);
    expect(Math.max(...disk.writes.map(([, text]) => text?.length ?? 0))).toBeLessThan(500_000);
  });
});
