import { bitOf, candidatesOf, digitAt } from './candidates.js';
import { copyGrid, eliminate, gridOf, place } from './grid.js';
import { shuffled } from './random.js';
import { findSolutions } from './search.js';
import { CELL_COUNT, DIGITS, FIRST_BOX, range, UNITS } from './units.js';

const EMPTY_BOARD = '0'.repeat(CELL_COUNT);
const DIAGONAL_BOXES = [0, 4, 8].map((box) => FIRST_BOX + box);

/** The cell that a half turn of the board puts in this one's place. */
export const oppositeOf = (cell) => CELL_COUNT - 1 - cell;

/** One cell of each opposite pair, and the centre. */
export const HALF_BOARD = range(Math.ceil(CELL_COUNT / 2));

const withCell = (board, cell, value) => board.slice(0, cell) + value + board.slice(cell + 1);

/** Flips a cell and its opposite between empty and given. */
export function togglePair(givens, solution, cell) {
  const source = givens[cell] === '0' ? solution : EMPTY_BOARD;
  const opposite = oppositeOf(cell);
  return withCell(withCell(givens, cell, source[cell]), opposite, source[opposite]);
}

function randomSolution(random) {
  // The diagonal boxes share no line, so any filling of them can be completed.
  const grid = gridOf(EMPTY_BOARD);
  for (const box of DIAGONAL_BOXES) {
    shuffled(DIGITS, random).forEach((digit, position) => place(grid, UNITS[box][position], digit));
  }
  // The search tries low digits first, and new labels hide that habit.
  const labels = shuffled(DIGITS, random);
  return findSolutions(grid, 1)[0]
    .digits.map((digit) => labels[digit - 1])
    .join('');
}

/** The board was unique with this pair given, so any second solution differs in one of the two. */
function staysUnique(givens, solution, cell) {
  const pair = [cell, oppositeOf(cell)];
  const candidates = candidatesOf(givens);
  const inDoubt = pair.filter((one) => candidates[one] !== bitOf(digitAt(solution, one)));
  if (inDoubt.length === 0) return true;

  const grid = gridOf(givens, candidates);
  return inDoubt.every((one) => {
    const digit = digitAt(solution, one);
    const otherwise = copyGrid(grid);
    eliminate(otherwise, one, digit);
    place(grid, one, digit);
    return findSolutions(otherwise, 1).length === 0;
  });
}

/**
 * A random board with one solution and half-turn symmetry, as { givens, solution }. Pairs of givens
 * are taken away until no more can go, or until another would leave fewer than `fewestGivens`.
 */
export function generateBoard(random, fewestGivens = 0) {
  const solution = randomSolution(random);
  let givens = solution;
  let givenCount = CELL_COUNT;
  for (const cell of shuffled(HALF_BOARD, random)) {
    const fewer = givenCount - (cell === oppositeOf(cell) ? 1 : 2);
    if (fewer < fewestGivens) continue;
    const sparser = togglePair(givens, solution, cell);
    if (!staysUnique(sparser, solution, cell)) continue;
    givens = sparser;
    givenCount = fewer;
  }
  return { givens, solution };
}
