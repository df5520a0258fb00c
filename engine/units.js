// The geometry of the board. Cells are 0-80 in reading order. Units are 0-8 for the rows,
// 9-17 for the columns and 18-26 for the boxes.
import { range } from '../utils/collections.js';

export const CELL_COUNT = 81;
export const UNIT_COUNT = 27;
export const FIRST_ROW = 0;
export const FIRST_COLUMN = 9;
export const FIRST_BOX = 18;
export const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const CELLS = range(CELL_COUNT);

export const rowOf = (cell) => Math.floor(cell / 9);
export const columnOf = (cell) => cell % 9;
export const boxOf = (cell) => Math.floor(cell / 27) * 3 + Math.floor((cell % 9) / 3);

export const unitKind = (unit) => ['row', 'column', 'box'][Math.floor(unit / 9)];
export const unitNumber = (unit) => (unit % 9) + 1;

/** The row, column and box of each cell. */
export const UNITS_OF = CELLS.map((cell) => [
  FIRST_ROW + rowOf(cell),
  FIRST_COLUMN + columnOf(cell),
  FIRST_BOX + boxOf(cell),
]);

/** The cells of each unit, ascending. */
export const UNITS = range(UNIT_COUNT).map(() => []);
for (const cell of CELLS) {
  for (const unit of UNITS_OF[cell]) UNITS[unit].push(cell);
}

/** Boxes first, because the eye takes in a box more easily than a line. */
export const UNITS_BOXES_FIRST = [...range(9, FIRST_BOX), ...range(18, FIRST_ROW)];

/** Each cell's three units as a 27-bit mask, so that one AND gives the units that cells share. */
export const UNIT_BITS = UNITS_OF.map(
  ([row, column, box]) => (1 << row) | (1 << column) | (1 << box),
);

/** Whether two different cells share a unit. */
export const sees = (cell, other) => cell !== other && (UNIT_BITS[cell] & UNIT_BITS[other]) !== 0;

/** The 20 cells that each cell sees. */
export const PEERS = UNITS_OF.map(([row, column, box], cell) => {
  const peers = [];
  for (let position = 0; position < 9; position++) {
    const inBox = UNITS[box][position];
    const inRow = UNITS[row][position];
    const inColumn = UNITS[column][position];
    if (inBox !== cell) peers.push(inBox);
    if (UNITS_OF[inRow][2] !== box) peers.push(inRow);
    if (UNITS_OF[inColumn][2] !== box) peers.push(inColumn);
  }
  return peers;
});
