import * as v from 'valibot';
import { JOURNAL_KEY, PARTS, fromRecord, toRecord } from '../format.js';
import { memoryDisk } from './support/disk.js';
import { edited, entriesOf, launch, relaunch, seasonedPlayer } from './support/launch.js';

const HEALTHY = new Map(entriesOf(seasonedPlayer().saved));

const withNewer = (entries, key) => edited(entries, key, (_, record) => (record.version += 1));

const playsEverything = (player) =>
  player
    .solves()
    .solves('p1-l1')
    .passesStages(1)
    .buysPremium()
    .does('changeSettings', { changes: { sound: false } });

describe('a format with two upgrades', () => {
  const format = {
    upgrades: [
      ({ minutes }) => ({ seconds: minutes * 60 }),
      ({ seconds }) => ({ ms: seconds * 1000 }),
    ],
    schema: v.object({ ms: v.number() }),
  };

  test.each([
    [1, { minutes: 2 }],
    [2, { seconds: 120 }],
    [3, { ms: 120_000 }],
  ])('reads version %i', (version, data) => {
    expect(fromRecord(format, { version, data })).toEqual({
      outcome: 'good',
      value: { ms: 120_000 },
    });
  });

  test('writes version 3, and finds version 4 newer', () => {
    expect(toRecord(format, { ms: 1 })).toEqual({ version: 3, data: { ms: 1 } });
    expect(fromRecord(format, { version: 4, data: { ms: 1 } })).toEqual({ outcome: 'newer' });
  });

  test.each([null, {}])('finds version 1 damaged when its data is %j', (data) => {
    expect(fromRecord(format, { version: 1, data })).toEqual({ outcome: 'damaged' });
  });
});

test('one part moves to a new version, and the others stay at theirs', async () => {
  const upgrades = jest.replaceProperty(PARTS.settings, 'upgrades', [
    (old) => ({ ...old, theme: 'meadow' }),
  ]);
  const disk = memoryDisk(HEALTHY);
  const { player, save } = await launch(disk);
  playsEverything(player);
  await save();
  upgrades.restore();

  expect(player.saved.settings.theme).toBe('meadow');
  const upgraded = [...disk.texts].filter(([, text]) => JSON.parse(text).version !== 1);
  expect(upgraded.map(([key]) => key)).toEqual(['sudoku/settings']);
});

test.each([...HEALTHY.keys()])(
  'a newer %s is reported and left exactly where it is',
  async (key) => {
    const entries = withNewer(HEALTHY, key);
    const disk = memoryDisk(entries);
    const { player, store, save } = await launch(disk);
    playsEverything(player).opens('p1-l2').errs();
    await save();
    await store.retry();

    expect([store.readProblem(), player.streak]).toEqual(['newer', 6]);
    expect(disk.texts.get(key)).toBe(entries.get(key));
    expect([...disk.texts.keys()].filter((each) => each.includes('aside'))).toEqual([]);
  },
);

test('when every record is newer, play changes none of them', async () => {
  const entries = [...HEALTHY.keys()].reduce(withNewer, HEALTHY);
  const disk = memoryDisk(entries);
  const { player, save } = await launch(disk);
  expect(disk.writes).toEqual([]);
  playsEverything(player);
  expect(await save()).toBe(false);
  expect([...disk.texts]).toEqual(expect.arrayContaining([...entries]));
});

test('a newer journal, which cannot be finished, stops every write', async () => {
  const disk = memoryDisk([...HEALTHY, [JOURNAL_KEY, '{"version":2,"data":{}}']]);
  const { player, store, save } = await launch(disk);
  player.solves();
  expect([await save(), await store.reset(), store.readProblem()]).toEqual([false, false, 'newer']);
  expect(disk.writes).toEqual([]);
});

test('an optional field that a later release added outlives a save by this one', async () => {
  const addField = (entries, key) => edited(entries, key, (data) => (data.later = 7));
  const disk = memoryDisk(['sudoku/settings', 'sudoku/games/p1-l2'].reduce(addField, HEALTHY));
  const { player, save } = await launch(disk);
  playsEverything(player).opens('p1-l2').errs();
  await save();
  const { settings, games } = (await relaunch(disk)).player.saved;
  expect([settings, games['p1-l2']]).toMatchObject([
    { sound: false, later: 7 },
    { mistakes: 1, later: 7 },
  ]);
});
