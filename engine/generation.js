// Givens and solutions here are arrays of 81 digits, with 0 for an empty cell.
import { range } from '../utils/collections.js';
import { copyGrid, eliminate, gridOfDigits, place } from './grid.js';
import { shuffled } from './random.js';
import { firstSolutions, placeSingles } from './search.js';
import { CELL_COUNT, DIGITS, FIRST_BOX, UNITS } from './units.js';

const DIAGONAL_BOXES = [0, 4, 8].map((box) => FIRST_BOX + box);
const NO_GIVENS = range(CELL_COUNT).fill(0);

/** The cell that a half turn of the board puts in this one's place. */
export const oppositeOf = (cell) => CELL_COUNT - 1 - cell;

/** One cell of each opposite pair, and the centre. */
export const HALF_BOARD = range(Math.ceil(CELL_COUNT / 2));

/** A copy of the givens, with a cell and its opposite flipped between empty and given. */
export function togglePair(givens, solution, cell) {
  const source = givens[cell] === 0 ? solution : NO_GIVENS;
  const toggled = givens.slice();
  toggled[cell] = source[cell];
  toggled[oppositeOf(cell)] = source[oppositeOf(cell)];
  return toggled;
}

function randomSolution(random) {
  // The diagonal boxes share no line, so any filling of them can be completed.
  const grid = gridOfDigits(NO_GIVENS.slice());
  for (const box of DIAGONAL_BOXES) {
    shuffled(DIGITS, random).forEach((digit, position) => place(grid, UNITS[box][position], digit));
  }
  // The search tries low digits first, so the digits are relabelled to remove that bias.
  const labels = shuffled(DIGITS, random);
  const [{ digits }] = firstSolutions(grid, 1);
  for (let cell = 0; cell < CELL_COUNT; cell++) digits[cell] = labels[digits[cell] - 1];
  return digits;
}

/** The board was unique with this pair given, so any second solution differs in one of the two. */
function staysUnique(givens, solution, cell) {
  const pair = [cell, oppositeOf(cell)];
  const grid = gridOfDigits(givens.slice());
  const isFilled = (one) => grid.digits[one] !== 0;
  placeSingles(grid, () => pair.every(isFilled));
  return pair.every((one) => {
    if (isFilled(one)) return true;
    const otherwise = copyGrid(grid);
    eliminate(otherwise, one, solution[one]);
    place(grid, one, solution[one]);
    return firstSolutions(otherwise, 1).length === 0;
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
