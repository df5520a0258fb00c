import { gradeBoard } from '../grading.js';
import { applyDeduction, gridOf } from '../grid.js';
import { RATING_BANDS, TECHNIQUE_IDS } from '../ladder.js';
import { easiestDeductions, solveInRounds } from '../solver.js';
import { CELLS } from '../units.js';
import {
  anyBoard,
  anyRandom,
  disguise,
  EMPTY_BOARD,
  holdsFor,
  withDigit,
} from './support/boards.js';

const EASY = '530070000600195000098000060800060003400803001700020006060000280000419005000080079';
const SOLVED = '534678912672195348198342567859761423426853791713924856961537284287419635345286179';
// Arto Inkala's board of 2012.
const FIENDISH =
  '800000000003600000070090200050007000000045700000100030001000068008500010090000400';
// From Peter Norvig's essay on solving Sudoku: no solution, and minutes of plain backtracking.
const SPARSE = '000005080000601043000000000010500000000106000300000005530000061000000004000000000';

test.each([
  ['a newspaper board', EASY, 'nakedSingle'],
  ['a board that needs guessing', FIENDISH, 'beyondLadder'],
  ['a finished grid', SOLVED, 'alreadySolved'],
  ['a full grid with a wrong digit', withDigit(SOLVED, 0, 3), 'noSolution'],
  ['an empty board', EMPTY_BOARD, 'manySolutions'],
  ['a board with a repeated digit', withDigit(EASY, 2, 5), 'noSolution'],
  ['a board with a wrong digit that repeats nothing', withDigit(EASY, 2, 1), 'noSolution'],
  ['a sparse board with a buried contradiction', SPARSE, 'noSolution'],
])('%s is graded', (_, givens, grade) => {
  expect(gradeBoard(givens).grade).toBe(grade);
});

function deductionsByRound(grid) {
  const deductions = easiestDeductions(grid);
  for (const deduction of deductions) applyDeduction(grid, deduction);
  return deductions.length === 0 ? [] : [deductions, ...deductionsByRound(grid)];
}

test('each round of a solve makes exactly the easiest deductions', () => {
  holdsFor(200, anyBoard, ({ givens }) => {
    const [grid, twin] = [gridOf(givens), gridOf(givens)];
    expect(solveInRounds(grid).map(({ technique, moveCount }) => [technique, moveCount])).toEqual(
      deductionsByRound(twin).map((deductions) => [deductions[0].technique, deductions.length]),
    );
    expect(grid.digits).toEqual(twin.digits);
  });
});

test("no step removes the solution's digit or places another", () => {
  holdsFor(200, anyBoard, ({ givens, solution }) => {
    const deductions = deductionsByRound(gridOf(givens)).flat();
    const isTrue = ({ cell, digit }) => solution[cell] === String(digit);
    expect(deductions.flatMap((step) => step.eliminations).filter(isTrue)).toEqual([]);
    expect(deductions.flatMap((step) => step.placement ?? []).every(isTrue)).toBe(true);
  });
});

test('relabelling, shuffling or turning a board keeps its grade and rating', () => {
  holdsFor(200, anyBoard, anyRandom, ({ givens }, random) => {
    expect(gradeBoard(disguise(givens, random))).toEqual(gradeBoard(givens));
  });
});

test('a board is finished by its grade, stalls below it, and is rated in its band', () => {
  holdsFor(200, anyBoard, ({ givens }) => {
    const { grade, rating } = gradeBoard(givens);
    const finishes = (limit) => {
      const grid = gridOf(givens);
      solveInRounds(grid, limit);
      return grid.emptyCount === 0;
    };
    expect(TECHNIQUE_IDS.find(finishes) ?? 'beyondLadder').toBe(grade);
    if (grade === 'beyondLadder') return;
    expect(rating).toBeGreaterThanOrEqual(RATING_BANDS[grade][0]);
    expect(rating).toBeLessThanOrEqual(RATING_BANDS[grade][1]);
  });
});

test('a generated board is symmetric, and has a second solution without any pair of givens', () => {
  holdsFor(20, anyBoard, ({ givens }) => {
    for (const cell of CELLS.filter((one) => givens[one] !== '0')) {
      expect(givens[80 - cell]).not.toBe('0');
      const sparser = withDigit(withDigit(givens, cell, 0), 80 - cell, 0);
      expect(gradeBoard(sparser).grade).toBe('manySolutions');
    }
  });
});
