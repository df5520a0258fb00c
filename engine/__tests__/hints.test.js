import { findHint } from '../hints.js';
import { withDigit } from './support/boards.js';

const PUZZLE = {
  givens: '530070000600195000098000060800060003400803001700020006060000280000419005000080079',
  solution: '534678912672195348198342567859761423426853791713924856961537284287419635345286179',
  hardestTechnique: 'nakedSingle',
};

test('a solved board has no hint', () => {
  expect(findHint(PUZZLE.solution, PUZZLE)).toBeNull();
});

test.each([
  ['repeats a digit', 5],
  ['repeats nothing', 1],
])('a wrong digit that %s is pointed out first', (_, digit) => {
  expect(findHint(withDigit(PUZZLE.givens, 2, digit), PUZZLE)).toEqual({ wrongCell: 2 });
});

test('the last cell of a unit is offered before other singles', () => {
  const lastRowButOne = PUZZLE.givens.slice(0, 72) + withDigit(PUZZLE.solution.slice(72), 5, 0);
  expect(findHint(lastRowButOne, PUZZLE).steps).toMatchObject([
    { technique: 'nakedSingle', placement: { cell: 77, digit: 6 } },
  ]);
});
