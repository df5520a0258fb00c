import { JOURNAL_KEY, PARTS, parseKey } from '../format.js';
import { memoryDisk } from './support/disk.js';
import { diskWith, entriesOf, launch, relaunch, seasonedPlayer } from './support/launch.js';

const HEALTHY = new Map(entriesOf(seasonedPlayer().saved));
const KEYS = [...HEALTHY.keys()];

const stamped = (data) => JSON.stringify({ version: 1, data });

const DAMAGE = {
  truncated: (text) => text.slice(0, text.length / 2),
  empty: () => '',
  null: () => 'null',
  'an array': () => '[]',
  'of the wrong shape': () => stamped({ '2027-01-01': 'yes', cells: 81 }),
  'a list of the wrong shape': () => stamped([[1]]),
  'of no known version': (text) => text.replace('"version":1', '"version":0'),
};

const failsFirst = (times) => () => times-- > 0;

test('the tests have a record of every part', () => {
  expect(new Set(KEYS.map((key) => parseKey(key).part))).toEqual(new Set(Object.keys(PARTS)));
});

describe.each(Object.entries(DAMAGE))('a record that is %s', (_, damage) => {
  test.each(KEYS)('under %s costs no other progress and its text is kept', async (key) => {
    const damaged = damage(HEALTHY.get(key));
    const disk = memoryDisk([...HEALTHY, [key, damaged]]);
    const { player, save } = await launch(disk);

    const { part } = parseKey(key);
    const { saved: whole } = (await relaunch(memoryDisk(HEALTHY))).player;
    const others = Object.keys(PARTS).filter((each) => each !== part && each !== 'log');
    for (const other of others) expect(player.saved[other]).toEqual(whole[other]);
    for (const other of KEYS.filter((each) => each !== key)) {
      expect(disk.texts.get(other)).toBe(HEALTHY.get(other));
    }
    expect([player.streak, player.saved.streak.best]).toEqual([5, 5]);

    player
      .solves()
      .solves('p1-l2')
      .does('changeSettings', { changes: { sound: false } });
    expect(await save()).toBe(true);
    expect([...disk.texts.values()]).toContain(damaged);
    expect((await relaunch(disk)).player.streak).toBe(6);
  });

  test('in the journal is set aside before the journal is used', async () => {
    const damaged = damage(stamped([]));
    const disk = memoryDisk([...HEALTHY, [JOURNAL_KEY, damaged]]);
    const { player, save } = await launch(disk);
    player.solves();
    await save();
    expect([...disk.texts.values()]).toContain(damaged);
    expect((await relaunch(disk)).player.streak).toBe(6);
  });
});

test.each(['dailies/2026-02', 'dailies/2027-01', 'levels', 'totals', 'streak'])(
  'a damaged %s is made again from the other records',
  async (name) => {
    const key = `sudoku/${name}`;
    const disk = memoryDisk([...HEALTHY, [key, 'null']]);
    await launch(disk);
    expect(disk.texts.get(key)).toBe(HEALTHY.get(key));
  },
);

test('a damaged best depth and a damaged badge come back too', async () => {
  const disk = memoryDisk([...HEALTHY, ['sudoku/endless', '{'], ['sudoku/badges', '{']]);
  const { saved } = (await launch(disk)).player;
  expect([saved.endless.bestDepth, saved.badges[0].month]).toEqual([3, '2026-02']);
});

test('a record that is damaged a second time has both of its texts kept', async () => {
  const disk = memoryDisk(HEALTHY);
  for (const text of ['{"first', '{"second']) {
    disk.texts.set('sudoku/streak', text);
    await launch(disk);
  }
  expect([...disk.texts.values()]).toEqual(expect.arrayContaining(['{"first', '{"second']));
});

describe('a failed read', () => {
  test('is tried once more', async () => {
    const disk = memoryDisk(HEALTHY);
    disk.failsRead = failsFirst(1);
    const { player, store } = await launch(disk);
    expect([store.readProblem(), player.streak]).toEqual([null, 5]);
  });

  test('of everything lets play go on in memory, and writes nothing', async () => {
    const disk = memoryDisk(HEALTHY);
    disk.failsRead = () => true;
    const { player, store, save } = await launch(disk);
    expect([store.readProblem(), player.solves().streak, await save()]).toEqual([
      'unreadable',
      1,
      false,
    ]);
    expect(disk.writes).toEqual([]);
  });

  test.each(KEYS)(
    'of %s leaves it untouched, and the solves still count, months later too',
    async (key) => {
      const disk = memoryDisk(HEALTHY);
      disk.failsRead = (each) => each === key;
      const { player, store, save } = await launch(disk);
      expect(store.readProblem()).toBe('unreadable');

      player
        .solves()
        .solves('p1-l2')
        .passesStages(4)
        .does('changeSettings', { changes: { sound: false } });
      await save();
      expect(disk.texts.get(key)).toBe(HEALTHY.get(key));
      expect((await relaunch(disk)).player.streak).toBe(6);

      const { saved } = (await relaunch(disk, '2027-06-01T12:00Z')).player;
      expect(saved.streak.best).toBe(6);
      expect(saved.levels['p1-l2'].solved).toBe(true);
      expect(saved.endless.bestDepth).toBe(player.saved.endless.bestDepth);
    },
  );

  test.each(['totals', 'profile', 'levels'])(
    'of %s is made up for at the next launch, once and in the order of play',
    async (part) => {
      const disk = memoryDisk(HEALTHY);
      const play = ({ player }) =>
        player.solves().at('2026-03-05T12:00Z').solves('p1-l1', 60_000).solves('p1-l2', 2_000_000);
      const { saved: whole } = play(await relaunch(disk));

      disk.failsRead = (key) => key === `sudoku/${part}`;
      const faulty = await launch(disk);
      play(faulty);
      await faulty.save();

      disk.failsRead = () => false;
      const { saved } = (await launch(disk, '2026-03-05T12:00Z')).player;
      expect(saved[part]).toEqual(whole[part]);
      disk.writes = [];
      await launch(disk);
      expect(disk.writes).toEqual([]);
    },
  );

  test('of a log month that no chart shows does not stop a launch', async () => {
    const disk = diskWith(seasonedPlayer().solvesOn('2026-12-01').saved);
    disk.failsRead = (key) => key === 'sudoku/log/2026-03';
    expect((await launch(disk)).store.readProblem()).toBe(null);
  });

  test('of the log puts off the rebuilding of a damaged record', async () => {
    const disk = memoryDisk([...HEALTHY, ['sudoku/totals', '{']]);
    disk.failsRead = (key) => key === 'sudoku/log/2026-03';
    await launch(disk);
    disk.failsRead = () => false;
    await launch(disk);
    expect(disk.texts.get('sudoku/totals')).toBe(HEALTHY.get('sudoku/totals'));
  });
});

describe('a failed write', () => {
  test('is retried once', async () => {
    const disk = memoryDisk();
    const { player, save } = await launch(disk);
    disk.failsWrite = jest.fn(() => true);
    player.opens().errs();
    expect(await save()).toBe(false);
    expect(disk.failsWrite).toHaveBeenCalledTimes(2);

    disk.failsWrite = failsFirst(1);
    player.does('undo');
    expect(await save()).toBe(true);
  });

  test('of a solve goes with the next save, whatever that is of', async () => {
    const disk = memoryDisk(HEALTHY);
    const { player, save } = await launch(disk);
    disk.failsWrite = (key) => key === 'sudoku/streak';
    player.solves();
    expect(await save()).toBe(false);

    disk.failsWrite = () => false;
    player.opens('p1-l2').does('undo');
    expect(await save()).toBe(true);
    expect(disk.texts.has(JOURNAL_KEY)).toBe(false);
    expect((await relaunch(disk)).player.saved.streak.current).toBe(6);
  });
});

test('writes land in order, though an early one is slow', async () => {
  const disk = memoryDisk();
  const { setItem } = disk;
  let delay = 30;
  disk.setItem = async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, Math.max(0, (delay -= 10))));
    return setItem(key, text);
  };
  const { player, save } = await launch(disk);
  const saves = [];
  for (const cell of player.opens().openCells.slice(0, 5)) {
    player.enters(cell);
    saves.push(save());
    await new Promise(setImmediate);
  }
  await Promise.all(saves);
  expect((await relaunch(disk)).player.opens().game).toEqual(player.game);
});

test.each(['1970-01-01', '2020-06-01', '2027-01-05', '2040-01-01'])(
  'opening the app with the clock at %s writes nothing',
  async (date) => {
    const disk = memoryDisk(HEALTHY);
    await launch(disk, `${date}T12:00Z`);
    expect(disk.writes).toEqual([]);
  },
);
