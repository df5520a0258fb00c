import { candidatesOf, digitsOf, sizeOf } from '../candidates.js';
import { boxOf, CELLS, columnOf, PEERS, rowOf, unitKind, unitNumber, UNITS_OF } from '../units.js';
import { EMPTY_BOARD, withDigit } from './support/boards.js';

test('the peers of a cell are the rest of its row, column and box', () => {
  for (const cell of CELLS) {
    const sharesAUnit = (other) => [rowOf, columnOf, boxOf].some((of) => of(cell) === of(other));
    const expected = CELLS.filter((other) => other !== cell && sharesAUnit(other));
    expect([...PEERS[cell]].sort((a, b) => a - b)).toEqual(expected);
  }
});

test('units are named as a player counts them', () => {
  const names = UNITS_OF[33].map((unit) => `${unitKind(unit)} ${unitNumber(unit)}`);
  expect(names).toEqual(['row 4', 'column 7', 'box 6']);
});

test('a cell can take the digits that no peer holds, even where a player repeats one', () => {
  const board = withDigit(`55${EMPTY_BOARD.slice(2)}`, 80, 9);
  const candidates = candidatesOf(board);
  expect(candidates[0]).toBe(0);
  expect(digitsOf(candidates[8])).toEqual([1, 2, 3, 4, 6, 7, 8]);
  expect(sizeOf(candidates[40])).toBe(9);
});
