import { range } from '../../../utils/collections.js';
import { Player } from '../../__tests__/support/player.js';
import { BOARDS_WITH_UNDO } from '../unfinishedGames.js';

test('time that is saved late, once another board is open, is not added to that board', () => {
  const player = new Player().opens('2027-01-05');
  const gameId = player.game.id;
  player.opens().thinks(2000).errs().does('saveTimePlayed', { gameId, elapsedMs: 90_000 });
  expect(player.saved.games[player.today].elapsedMs).toBe(2000);
});

test('the board that was played last keeps its undo, however long ago it was begun', () => {
  const player = new Player();
  const [first, second, ...rest] = range(BOARDS_WITH_UNDO, 10).map((day) => `2026-12-${day}`);
  for (const date of [first, second, ...rest, first]) {
    player.at(player.now + 1000).opens(date);
    player.enters(player.openCells[0]);
  }
  const { games } = player.opens().saved;
  expect([games[first].history.length, games[second].history.length]).toEqual([2, 0]);
});
