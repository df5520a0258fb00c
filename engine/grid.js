// A grid is a board being solved:
//   digits      the digit in each cell; 0 where it is empty
//   planes      its candidates. For each digit and each band of three rows there is one plane: 27
//               bits, in reading order, for the cells that can still take the digit. Placing a
//               digit is then a dozen ANDs, and singles are found 27 cells at a time.
//   emptyCount  how many cells are empty
//   tables      what tables.js has worked out from the planes; null after any change
// `digits` and `planes` are plain arrays, which copy faster than small typed ones.
import { range } from '../utils/collections.js';
import { digitAt, lowestIndex } from './candidates.js';
import { CELL_COUNT, CELLS, PEERS } from './units.js';

export const BAND_COUNT = 3;
const BAND_SIZE = 27;
export const planeOf = (digit, band) => (digit - 1) * BAND_COUNT + band;

const PLANE_COUNT = 9 * BAND_COUNT;
const bandOf = (cell) => (cell / BAND_SIZE) | 0;
const bitInBand = (cell) => 1 << (cell % BAND_SIZE);

/** The first cell of a plane. */
export const lowestCell = (plane, band) => band * BAND_SIZE + lowestIndex(plane);

const PEER_PLANES = new Int32Array(CELL_COUNT * BAND_COUNT);
for (const cell of CELLS) {
  for (const peer of PEERS[cell]) PEER_PLANES[cell * BAND_COUNT + bandOf(peer)] |= bitInBand(peer);
}

const OPEN_PLANES = range(PLANE_COUNT).fill((1 << BAND_SIZE) - 1);

function clearPeers(planes, cell, digit) {
  const plane = planeOf(digit, 0);
  const peers = cell * BAND_COUNT;
  planes[plane] &= ~PEER_PLANES[peers];
  planes[plane + 1] &= ~PEER_PLANES[peers + 1];
  planes[plane + 2] &= ~PEER_PLANES[peers + 2];
}

export const copyGrid = ({ digits, planes, emptyCount, tables }) => ({
  digits: digits.slice(),
  planes: planes.slice(),
  emptyCount,
  tables,
});

export const canHold = (grid, cell, digit) =>
  (grid.planes[planeOf(digit, bandOf(cell))] & bitInBand(cell)) !== 0;

export function eliminate(grid, cell, digit) {
  grid.planes[planeOf(digit, bandOf(cell))] &= ~bitInBand(cell);
  grid.tables = null;
}

/** Does nothing unless the digit is a candidate, so a grid never holds a repeated digit. */
export function place(grid, cell, digit) {
  if (!canHold(grid, cell, digit)) return;
  const { planes } = grid;
  const otherCells = ~bitInBand(cell);
  for (let plane = bandOf(cell); plane < PLANE_COUNT; plane += BAND_COUNT) {
    planes[plane] &= otherCells;
  }
  clearPeers(planes, cell, digit);
  grid.digits[cell] = digit;
  grid.emptyCount--;
  grid.tables = null;
}

export function applyDeduction(grid, { placement, eliminations }) {
  if (placement) place(grid, placement.cell, placement.digit);
  else for (const { cell, digit } of eliminations) eliminate(grid, cell, digit);
}

/** The grid of 81 digits, or null if a unit repeats one. Solving it writes to the same array. */
export function gridOfDigits(digits) {
  const planes = OPEN_PLANES.slice();
  const filled = [0, 0, 0];
  let emptyCount = CELL_COUNT;
  for (let band = 0; band < BAND_COUNT; band++) {
    for (let index = 0; index < BAND_SIZE; index++) {
      const cell = band * BAND_SIZE + index;
      const digit = digits[cell];
      if (digit === 0) continue;
      if ((planes[planeOf(digit, band)] & (1 << index)) === 0) return null;
      clearPeers(planes, cell, digit);
      filled[band] |= 1 << index;
      emptyCount--;
    }
  }
  for (let plane = 0; plane < PLANE_COUNT; plane++) planes[plane] &= ~filled[plane % BAND_COUNT];
  return { digits, planes, emptyCount, tables: null };
}

/** The grid of an 81-character board, or null if a unit repeats a digit. */
export function gridOf(board) {
  const digits = CELLS.slice();
  for (let cell = 0; cell < CELL_COUNT; cell++) digits[cell] = digitAt(board, cell);
  return gridOfDigits(digits);
}

export const boardOf = (grid) => grid.digits.join('');
