import { lowestIndex } from '../candidates.js';
import { BAND_COUNT, lowestCell, place, planeOf } from '../grid.js';
import { CELL_COUNT, CELLS, UNITS_OF } from '../units.js';

// The first row, column and box of a band's plane.
const ROW = 0b111111111;
const COLUMN = 0b000000001_000000001_000000001;
const BOX = 0b000000111_000000111_000000111;

/**
 * Every cell holds a digit, so a cell with one candidate left holds that one.
 * Calls `visit(grid, cell, digit)` for each, which is free to place it.
 */
export function visitNakedSingles(grid, visit) {
  const { planes } = grid;
  for (let band = 0; band < BAND_COUNT; band++) {
    let once = 0;
    let twice = 0;
    for (let plane = band; plane < planes.length; plane += BAND_COUNT) {
      twice |= once & planes[plane];
      once |= planes[plane];
    }
    for (let rest = once & ~twice; rest !== 0; rest &= rest - 1) {
      const index = lowestIndex(rest);
      let digit = 0;
      for (let plane = band, each = 1; each <= 9; plane += BAND_COUNT, each++) {
        digit |= each & -((planes[plane] >> index) & 1);
      }
      if (digit !== 0) visit(grid, lowestCell(rest, band), digit);
    }
  }
}

/** The bits if there is just one, and otherwise 0. A branch here would mostly be mispredicted. */
const ifAlone = (bits) => bits & (((bits & (bits - 1)) - 1) >> 31);

const aloneInRows = (plane) =>
  ifAlone(plane & ROW) | ifAlone(plane & (ROW << 9)) | ifAlone(plane & (ROW << 18));

const aloneInBoxes = (plane) =>
  ifAlone(plane & BOX) | ifAlone(plane & (BOX << 3)) | ifAlone(plane & (BOX << 6));

/** A plane that holds every cell of each column with just one place for the digit. */
function columnsWithOnePlace(planes, digit) {
  let once = 0;
  let twice = 0;
  for (let band = 0; band < BAND_COUNT; band++) {
    const top = planes[planeOf(digit, band)];
    const middle = top >> 9;
    const bottom = top >> 18;
    const any = top | middle | bottom;
    twice |= (once & any) | (top & middle) | ((top | middle) & bottom);
    once |= any;
  }
  return (once & ~twice & ROW) * COLUMN;
}

/**
 * Every unit holds every digit, so a digit with one place left in a unit goes there.
 * Calls `visit(grid, cell, digit, unit)` once for each, with the box if several units force it.
 */
export function visitHiddenSinglesOf(grid, digit, visit) {
  const { planes } = grid;
  const columns = columnsWithOnePlace(planes, digit);
  for (let band = 0; band < BAND_COUNT; band++) {
    const plane = planes[planeOf(digit, band)];
    const inBoxes = aloneInBoxes(plane);
    const inRows = aloneInRows(plane);
    for (let rest = inBoxes | inRows | (plane & columns); rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      const cell = lowestCell(bit, band);
      const side = inBoxes & bit ? 2 : inRows & bit ? 0 : 1;
      visit(grid, cell, digit, UNITS_OF[cell][side]);
    }
  }
}

export function visitHiddenSingles(grid, visit) {
  for (let digit = 1; digit <= 9; digit++) visitHiddenSinglesOf(grid, digit, visit);
}

// Singles are most of every solve, so their deductions share these lists. Never write to them.
const NONE = [];
const ONLY = CELLS.map((number) => [number]);

// Scratch space: the singles of one round, which are all found before any is placed.
const MOST_SINGLES = CELL_COUNT * 9;
const pending = {
  cells: new Uint8Array(MOST_SINGLES),
  digits: new Uint8Array(MOST_SINGLES),
  count: 0,
};

function addPending(_, cell, digit) {
  pending.cells[pending.count] = cell;
  pending.digits[pending.count++] = digit;
}

/** Places all that `visitSingles` finds on the grid as it stands, and returns how many it found. */
export function placeRound(grid, visitSingles) {
  pending.count = 0;
  visitSingles(grid, addPending);
  const { cells, digits, count } = pending;
  for (let index = 0; index < count; index++) place(grid, cells[index], digits[index]);
  return count;
}

const singleTechnique = (technique, visitSingles) => ({
  find(grid) {
    const found = [];
    visitSingles(grid, (_, cell, digit, unit) => {
      found.push({
        technique,
        cells: ONLY[cell],
        digits: ONLY[digit],
        units: unit === undefined ? NONE : ONLY[unit],
        eliminations: NONE,
        placement: { cell, digit },
      });
    });
    return found;
  },
});

export const nakedSingle = singleTechnique('nakedSingle', visitNakedSingles);
export const hiddenSingle = singleTechnique('hiddenSingle', visitHiddenSingles);
