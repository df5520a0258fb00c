import * as fc from 'fast-check';
import { generateBoard } from '../../generation.js';
import { createRandom, shuffled } from '../../random.js';
import { CELLS, columnOf, DIGITS, rowOf } from '../../units.js';

export const EMPTY_BOARD = '0'.repeat(81);

export const anyRandom = fc.integer().map(createRandom);

export const anyBoard = anyRandom.map((random) => {
  const { givens, solution } = generateBoard(random);
  return { givens: givens.join(''), solution: solution.join('') };
});

export const holdsFor = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 9, numRuns });

export const withDigit = (board, cell, digit) =>
  board.slice(0, cell) + digit + board.slice(cell + 1);

/** The same board with new labels, its bands, stacks and lines shuffled, and perhaps flipped. */
export function disguise(board, random) {
  const three = () => shuffled([0, 1, 2], random);
  const lineOrder = () => three().flatMap((band) => three().map((line) => band * 3 + line));
  const [rows, columns] = [lineOrder(), lineOrder()];
  const labels = [0, ...shuffled(DIGITS, random)];
  const [down, across] = random(2) ? [rowOf, columnOf] : [columnOf, rowOf];
  return CELLS.map((cell) => labels[board[rows[down(cell)] * 9 + columns[across(cell)]]]).join('');
}
