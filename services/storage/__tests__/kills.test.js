import { range } from '../../../utils/collections.js';
import { killAfter, memoryDisk } from './support/disk.js';
import { diskWith, launch, relaunch, seasonedPlayer, solveCount } from './support/launch.js';

/** The progress after a relaunch, for a kill at each write of `act`, and for no kill. */
const outcomesOfKills = async (prepare, act) => {
  const { saved } = prepare(seasonedPlayer());
  const run = async (writes) => {
    const disk = diskWith(saved);
    const { player, save } = await launch(disk);
    killAfter(disk, writes);
    act(player);
    await save();
    return disk;
  };
  const { length } = (await run(Infinity)).writes;
  return Promise.all(range(length + 1).map(run));
};

test('a kill during a move leaves the board as it was before the move, or after it', async () => {
  const disks = await outcomesOfKills(
    (player) => player.opens().fillsAllBut(10),
    (player) => player.opens().fillsAllBut(9),
  );
  const left = disks.map(async (disk) => (await relaunch(disk)).player.opens().openCells.length);
  expect(await Promise.all(left)).toEqual([10, 9]);
});

test.each([
  ['daily', '2027-01-06'],
  ['campaign', 'p1-l2'],
  ['endless', 'depth-3'],
])(
  'after a kill at any write of a %s solve, it counts once or is there to finish',
  async (mode, ref) => {
    const before = solveCount(seasonedPlayer(), mode);
    const disks = await outcomesOfKills(
      (player) => player.opens(ref).fillsAllBut(1),
      (player) => player.solves(ref),
    );
    const { player: unharmed } = await relaunch(disks.at(-1));
    expect(disks.length).toBeGreaterThan(6);
    expect(solveCount(unharmed, mode)).toBe(before + 1);

    for (const [writes, disk] of disks.entries()) {
      const { player } = await relaunch(disk);
      if (writes === 0) {
        expect(player.opens(ref).openCells).toHaveLength(1);
        player.finishes();
      }
      expect(player.saved).toEqual(unharmed.saved);
    }
  },
);

test('a second kill, while the first is being mended, loses nothing either', async () => {
  const disks = await outcomesOfKills(
    (player) => player.opens().fillsAllBut(1),
    (player) => player.solves(),
  );
  for (const first of disks.slice(1)) {
    for (const writes of range(disks.length)) {
      const second = memoryDisk(first.texts);
      killAfter(second, writes);
      await launch(second);
      const { player } = await relaunch(second);
      expect([player.streak, solveCount(player, 'daily')]).toEqual([6, 34]);
    }
  }
});
