import { range } from '../../../utils/collections.js';
import { Player } from '../../__tests__/support/player.js';
import { stagePuzzle } from '../stages.js';

const abandonedCount = ({ totals }) =>
  Object.values(totals.techniques).reduce((count, { abandoned }) => count + abandoned, 0);

test('a stage’s board has exactly the rating of its depth', () => {
  const ratings = [1, 2, 39, 40, 41, 500].map(
    (depth) => stagePuzzle(depth, { runsStarted: 1 }).rating,
  );
  expect(ratings).toEqual([22, 24, 98, 100, 100, 100]);
});

test('boards rotate between runs, and between the deepest stages', () => {
  expect(new Set(range(5).map((runsStarted) => stagePuzzle(1, { runsStarted }))).size).toBe(5);
  expect(new Set(range(60, 40).map((depth) => stagePuzzle(depth, { runsStarted: 1 }))).size).toBe(
    60,
  );
});

test('a solve goes one deeper, and only Premium may follow', () => {
  const player = new Player().passesStages(1);
  expect(player.saved.endless).toMatchObject({ currentDepth: 2, bestDepth: 2, runActive: true });
  expect(player.opens('depth-2').session).toBeNull();
  expect(player.buysPremium().opens('depth-2').session.puzzle.rating).toBe(24);
  expect(player.opens('depth-1').session).toBeNull();
});

test('Retry replays the same board from its givens, and counts one abandoned', () => {
  const player = new Player().does('startRun').opens('depth-1').fillsAllBut(10);
  const { givens } = player.session.puzzle;
  expect(player.does('abandonStage').opens('depth-1').game.cells).toBe(givens);
  expect(abandonedCount(player.saved)).toBe(1);
});

test('ending a run between stages abandons nothing', () => {
  expect(abandonedCount(new Player().passesStages(1).does('endRun').saved)).toBe(0);
});

test.each(['endRun', 'abandonStage'])('%s counts no loss for a stage only looked at', (action) => {
  const player = new Player().does('startRun').opens('depth-1').thinks(30_000);
  player.does('saveTimePlayed', { gameId: player.game.id }).does(action);
  expect([abandonedCount(player.saved), player.saved.games]).toEqual([0, {}]);
});

test('a new run starts at depth 1 on a clean board, and the best depth stays', () => {
  const player = new Player().buysPremium().passesStages(3).opens('depth-4').fillsAllBut(5);
  player.does('endRun').does('startRun');
  expect(player.saved.games).toEqual({});
  expect(player.saved.endless).toMatchObject({ currentDepth: 1, bestDepth: 4 });
});

test('a saved game of another run’s board is not laid over this one', () => {
  const { games } = new Player().does('startRun').opens('depth-1').fillsAllBut(5).saved;
  const { saved } = new Player().does('startRun').does('endRun').does('startRun');
  const player = new Player({ saved: { ...saved, games } }).opens('depth-1');
  expect(player.game.cells).toBe(player.session.puzzle.givens);
});
