// Play that is only in memory: on a full disk, after a failed read, and beside another browser tab.
import { range } from '../../../utils/collections.js';
import { killAfter, memoryDisk } from './support/disk.js';
import { diskWith, launch, relaunch, seasonedPlayer, solveCount } from './support/launch.js';

const { saved: ONE_LEFT } = seasonedPlayer().opens('depth-3').fillsAllBut(9).opens().fillsAllBut(1);

describe('a full disk', () => {
  const launchFull = async () => {
    const disk = diskWith(ONE_LEFT);
    disk.capacity = disk.size();
    return { disk, ...(await launch(disk)) };
  };

  test('lets a stage be given up', async () => {
    const { disk, player, save } = await launchFull();
    player.does('abandonStage');
    expect(await save()).toBe(true);
    expect((await relaunch(disk)).player.saved).toEqual(player.saved);
  });

  test('stores a solve in the room that its game leaves', async () => {
    const { disk, player, save } = await launchFull();
    player.solves();
    expect(await save()).toBe(true);
    expect((await relaunch(disk)).player.saved).toEqual(player.saved);
  });

  test('and a kill at any write leave a solve counted once, or there to finish', async () => {
    for (const writes of range(9)) {
      const { disk, player, save } = await launchFull();
      killAfter(disk, writes);
      player.solves('p1-l2');
      await save();

      const { player: next } = await relaunch(disk);
      expect('p1-l2' in next.saved.games).toBe(writes < 2);
      if (writes < 2) {
        expect(next.opens('p1-l2').openCells).toHaveLength(30);
        next.finishes();
      }
      expect(next.saved).toEqual(player.saved);
    }
  });

  test('frees space though another write of the same save does not fit', async () => {
    const { disk, player, save } = await launchFull();
    player.opens('2026-12-27').does('fillNotes').fillsAllBut(1).does('abandonStage');
    expect(await save()).toBe(false);
    expect(disk.texts.has('sudoku/games/depth-3')).toBe(false);
  });
});

test('a solved game is not removed while its solve cannot be stored', async () => {
  const disk = diskWith(ONE_LEFT);
  disk.setItem = () => Promise.reject(new Error('The write failed.'));
  const { player, save } = await launch(disk);
  player.solves();
  expect(await save()).toBe(false);
  expect((await relaunch(disk)).player.saved).toEqual(ONE_LEFT);
});

describe('play after a failed read', () => {
  test('is reported as unsaved for as long as one change is held back', async () => {
    const disk = diskWith(ONE_LEFT);
    disk.failsRead = (key) => key === 'sudoku/settings';
    const { player, store, save } = await launch(disk);
    player.does('changeSettings', { changes: { sound: false } });
    expect(await save()).toBe(false);
    player.solves();
    expect([await save(), await store.retry(), store.isSaved()]).toEqual([false, false, false]);
    expect(player.saved.settings.sound).toBe(false);
  });

  test('joins the stored progress once that can be read', async () => {
    const disk = diskWith(ONE_LEFT);
    disk.failsRead = () => true;
    const { player, store, save } = await launch(disk);
    player.solves().does('changeSettings', { changes: { sound: false } });
    expect([await save(), await store.retry(), player.streak]).toEqual([false, false, 1]);

    disk.failsRead = () => false;
    expect([await store.retry(), player.streak, solveCount(player, 'daily')]).toEqual([
      true,
      6,
      34,
    ]);
    expect(player.saved).toMatchObject({
      settings: { sound: false, theme: 'paper' },
      endless: ONE_LEFT.endless,
      entitlement: ONE_LEFT.entitlement,
    });
    expect((await relaunch(disk)).player.saved).toEqual(player.saved);
  });
});

describe('when another tab saves', () => {
  const twoTabs = async () => {
    const disk = diskWith(ONE_LEFT);
    return { disk, first: await launch(disk), second: await launch(disk) };
  };

  test('an unsaved solve, game and setting are kept, beside what that tab did', async () => {
    const { disk, first, second } = await twoTabs();
    disk.failsWrite = () => true;
    first.player
      .solves()
      .passesStages(1)
      .does('changeSettings', { changes: { sound: false } });
    const { game } = first.player.opens('2026-12-25').thinks(40_000).errs();
    await first.save();

    disk.failsWrite = () => false;
    second.player.solves('p1-l2').does('changeSettings', { changes: { haptics: false } });
    await second.save();
    await first.store.reload();

    expect([first.store.isSaved(), first.player.game]).toEqual([true, game]);
    const { player } = await relaunch(disk);
    expect(['daily', 'campaign', 'endless'].map((mode) => solveCount(player, mode))).toEqual([
      34, 2, 3,
    ]);
    expect([player.streak, player.saved.games]).toEqual([6, { '2026-12-25': game }]);
    expect(player.saved).toMatchObject({
      settings: { sound: false, haptics: false },
      endless: { currentDepth: 4 },
    });
  });

  test('an unsaved purchase is kept', async () => {
    const disk = memoryDisk();
    const [first, second] = [await launch(disk), await launch(disk)];
    disk.failsWrite = () => true;
    first.player.buysPremium();
    await first.save();
    disk.failsWrite = () => false;
    second.player.solves();
    await second.save();
    await first.store.reload();
    expect((await relaunch(disk)).player.saved.entitlement.lifetime).toBe(true);
  });

  test('the open board stays open and takes in its moves, and nothing is written back', async () => {
    const { disk, first, second } = await twoTabs();
    first.player.opens('p1-l2');
    second.player.opens('p1-l2').fillsAllBut(5);
    await second.save();
    disk.writes = [];
    await first.store.reload();
    expect([first.player.game, disk.writes]).toEqual([second.player.game, []]);
  });

  test.each([
    ['solved', 'p1-l2', (player) => player.solves('p1-l2')],
    ['given up', 'depth-3', (player) => player.does('endRun')],
  ])('a board that was %s there closes', async (_, ref, act) => {
    const { first, second } = await twoTabs();
    first.player.opens(ref);
    act(second.player);
    await second.save();
    await first.store.reload();
    expect(first.player.session).toBe(null);
  });

  test('a read that fails just then takes nothing out of memory', async () => {
    const { disk, first } = await twoTabs();
    disk.failsRead = (key) => key === 'sudoku/settings';
    await first.store.reload();
    expect(first.player.saved).toEqual(ONE_LEFT);
  });
});
