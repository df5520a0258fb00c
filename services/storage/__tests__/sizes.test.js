import { keenPlayer } from '../../../games/__tests__/support/history.js';
import { BOARDS_WITH_UNDO } from '../../../games/progress/unfinishedGames.js';
import { loggedSolves } from '../../../games/stats/log.js';
import { MAX_HISTORY_MOVES } from '../../../games/sudoku/game.js';
import { range, sum } from '../../../utils/collections.js';
import { datesEndingOn } from '../../../utils/dates.js';
import { memoryDisk } from './support/disk.js';
import { diskWith, launch } from './support/launch.js';

const veteran = keenPlayer(3653);
const bytesOf = ([key, text]) => Buffer.byteLength(key + text);

test('ten years at five solves a day fit in 4 MB, with no key above 500 kB', async () => {
  expect(loggedSolves(veteran.saved.log)).toHaveLength(5 * 3653);
  const disk = diskWith(veteran.saved);
  const { player, save } = await launch(disk, veteran.now);

  // On top of that, as many of the longest histories as are kept.
  for (const date of datesEndingOn(player.today, BOARDS_WITH_UNDO)) {
    const [cell] = player.opens(date, { isReplay: true }).openCells;
    player.does('selectCell', { cell }).does('switchNoting');
    range(MAX_HISTORY_MOVES).forEach(() => player.does('pressDigit', { digit: 9 }));
    await save();
  }
  player.solves('p1-l1');
  await save();

  expect(sum([...disk.texts].map(bytesOf))).toBeLessThan(4_000_000);
  expect(Math.max(...[...disk.texts, ...disk.writes].map(bytesOf))).toBeLessThan(500_000);
});

test('with ten years saved, a launch reads only the recent log and a move writes only its game', async () => {
  const disk = diskWith(veteran.saved);
  const read = [];
  disk.failsRead = (key) => void read.push(key);
  const { player, save } = await launch(disk, veteran.now);
  expect(read.filter((key) => key.includes('/log/'))).toEqual([
    'sudoku/log/2034-12',
    'sudoku/log/2035-01',
  ]);
  expect(player.streak).toBe(3653);

  player.opens();
  await save();
  disk.writes = [];
  for (const cell of player.openCells.slice(0, 3)) {
    player.enters(cell);
    await save();
  }
  expect(disk.writes.map(([key]) => key)).toEqual(Array(3).fill('sudoku/games/2035-01-02'));
});

test('only recently played boards keep their undo history, and all keep their digits', async () => {
  const { player } = await launch(memoryDisk());
  const dates = datesEndingOn('2026-12-31', BOARDS_WITH_UNDO + 2);
  const boards = dates.map(
    (date) =>
      player
        .at(player.now + 1000)
        .opens(date)
        .fillsAllBut(20).game.cells,
  );
  const games = dates.map((date) => player.saved.games[date]);
  expect(games.map((game) => game.cells)).toEqual(boards);
  expect(games.map((game) => game.history.length > 0)).toEqual([
    false,
    false,
    ...Array(BOARDS_WITH_UNDO).fill(true),
  ]);
});
