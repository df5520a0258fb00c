import { afterReset } from '../../../games/progress/saved.js';
import { range } from '../../../utils/collections.js';
import { killAfter, memoryDisk } from './support/disk.js';
import { entriesOf, launch, relaunch, seasonedPlayer } from './support/launch.js';

const { saved: WHOLE } = seasonedPlayer();
const HEALTHY = new Map(entriesOf(WHOLE));
const KEPT = ['sudoku/endless', 'sudoku/entitlement'];

const keysOn = (disk) => [...disk.texts.keys()].sort();

test('a reset leaves only the endless depth, the purchase and keys that are not the app’s', async () => {
  const disk = memoryDisk([
    ...HEALTHY,
    ['sudoku/games/p1-l9', '{'],
    ['sudoku/aside/1/sudoku/streak', '{'],
    ['teststore/ledger', '[]'],
  ]);
  disk.failsRead = (key) => key === 'sudoku/levels';
  const { player, store, save } = await launch(disk);
  expect(await store.reset()).toBe(true);
  expect(keysOn(disk)).toEqual([...KEPT, 'teststore/ledger']);
  expect(player.saved).toEqual(afterReset(WHOLE));

  player.solves('p1-l1');
  expect(await save()).toBe(true);
  expect((await relaunch(disk)).player.saved).toEqual(player.saved);
});

test.each(KEPT)('a reset keeps %s when it cannot be read', async (key) => {
  const disk = memoryDisk(HEALTHY);
  disk.failsRead = (each) => each === key;
  const { player, store, save } = await launch(disk);
  await store.reset();
  player.passesStages(1).buysPremium();
  await save();
  expect(disk.texts.get(key)).toBe(HEALTHY.get(key));
});

test('a reset keeps the copy of a damaged entitlement', async () => {
  const disk = memoryDisk([...HEALTHY, ['sudoku/entitlement', '{"lifetime']]);
  await (await launch(disk)).store.reset();
  expect([...disk.texts.values()]).toContain('{"lifetime');
});

test('a reset that cannot write says so, and even unsaved play is still there', async () => {
  const disk = memoryDisk(HEALTHY);
  const { player, store, save } = await launch(disk);
  disk.failsWrite = () => true;
  player.solves();
  await save();
  expect([await store.reset(), player.streak]).toEqual([false, 6]);

  disk.failsWrite = () => false;
  await store.retry();
  expect((await relaunch(disk)).player.saved).toEqual(player.saved);
});

test('a reset on a full disk happens, and unsaved play does not come back', async () => {
  const disk = memoryDisk(HEALTHY);
  disk.capacity = disk.size();
  const { player, store, save } = await launch(disk);
  player.solvesQuickly().opens('2026-12-25').errs();
  expect([await save(), await store.reset(), store.isSaved()]).toEqual([false, true, true]);
  expect(keysOn(disk)).toEqual(KEPT);
});

test('a kill during a reset leaves all of the progress or none', async () => {
  for (const writes of range(HEALTHY.size + 2)) {
    const disk = memoryDisk(HEALTHY);
    const { store } = await launch(disk);
    killAfter(disk, writes);
    expect(await store.reset()).toBe(writes > 0);
    expect((await relaunch(disk)).player.saved).toEqual(writes > 0 ? afterReset(WHOLE) : WHOLE);
  }
});
