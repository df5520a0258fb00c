import { lowestDigit, lowestIndex } from '../candidates.js';
import { BAND_COUNT, lowestCell, planeOf } from '../grid.js';
import { CELLS, UNITS_OF } from '../units.js';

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
    for (let digit = 1; digit <= 9; digit++) {
      const plane = planes[planeOf(digit, band)];
      twice |= once & plane;
      once |= plane;
    }
    for (let rest = once & ~twice; rest !== 0; rest &= rest - 1) {
      const index = lowestIndex(rest);
      let mask = 0;
      for (let digit = 9; digit >= 1; digit--)
        mask = (mask << 1) | ((planes[planeOf(digit, band)] >> index) & 1);
      if (mask !== 0) visit(grid, lowestCell(rest, band), lowestDigit(mask));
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
    for (let rows = planes[planeOf(digit, band)]; rows !== 0; rows >>= 9) {
      twice |= once & rows;
      once |= rows & ROW;
    }
  }
  return (once & ~twice) * COLUMN;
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
