// When a unit has two places for a digit (a conjugate pair), exactly one of them holds it. Paint a
// cluster of such pairs in alternating colours: all of one colour holds the digit, and none of
// the other.
//   wrap  Two cells of one colour share a unit. They cannot both hold it, so that colour is false.
//   trap  A cell outside the cluster sees both colours. One of them holds it, so that cell cannot.
import { lowestIndex, sizeOf } from '../candidates.js';
import { BAND_COUNT, lowestCell, planeOf } from '../grid.js';
import { cellsFor, slotOf, tablesOf } from '../tables.js';
import { CELL_COUNT, DIGITS, UNIT_BITS, UNIT_COUNT, UNITS } from '../units.js';

// A smaller cluster shows nothing that locked candidates do not.
const SMALLEST_CLUSTER = 4;

// Scratch space: the colour, 0 or 1, of each cell in the cluster being painted.
const colorOf = new Uint8Array(CELL_COUNT);

/** The mask of the units that hold a conjugate pair of the digit. */
function pairUnitsOf({ places }, digit) {
  let units = 0;
  for (let unit = 0; unit < UNIT_COUNT; unit++) {
    units |= Number(sizeOf(places[slotOf(unit, digit)]) === 2) << unit;
  }
  return units;
}

/** The lowest place for the digit in a unit, apart from `cell`. */
function partnerIn({ places }, unit, digit, cell) {
  const positions = places[slotOf(unit, digit)];
  const first = UNITS[unit][lowestIndex(positions)];
  return first === cell ? UNITS[unit][lowestIndex(positions & (positions - 1))] : first;
}

/**
 * Paints the cluster that grows from the lowest of `pairUnits`. For each colour, `reach` is the
 * mask of the units that it is in, and `clashes` of those that it is in twice.
 */
function paint(tables, digit, pairUnits) {
  const cells = [partnerIn(tables, lowestIndex(pairUnits), digit, -1)];
  const reach = [0, 0];
  const clashes = [0, 0];
  let unused = pairUnits;
  colorOf[cells[0]] = 0;
  for (let next = 0; next < cells.length; next++) {
    const cell = cells[next];
    const color = colorOf[cell];
    clashes[color] |= reach[color] & UNIT_BITS[cell];
    reach[color] |= UNIT_BITS[cell];
    for (let rest = unused & UNIT_BITS[cell]; rest !== 0; rest &= rest - 1) {
      const partner = partnerIn(tables, lowestIndex(rest), digit, cell);
      if (cells.includes(partner)) continue;
      colorOf[partner] = 1 - color;
      cells.push(partner);
    }
    unused &= ~UNIT_BITS[cell];
  }
  return { cells, reach, clashes, pairUnits: pairUnits & ~unused };
}

function trappedCells({ planes }, digit, { cells, reach }) {
  const trapped = [];
  for (let band = 0; band < BAND_COUNT; band++) {
    for (let rest = planes[planeOf(digit, band)]; rest !== 0; rest &= rest - 1) {
      const cell = lowestCell(rest, band);
      const seesBoth = UNIT_BITS[cell] & reach[0] && UNIT_BITS[cell] & reach[1];
      if (seesBoth && !cells.includes(cell)) trapped.push(cell);
    }
  }
  return trapped;
}

/** A pair that shares both a line and a box is one link. */
function linksOf(tables, digit, pairUnits) {
  const links = [];
  for (let rest = pairUnits; rest !== 0; rest &= rest - 1) {
    const [from, to] = cellsFor(tables, lowestIndex(rest), digit);
    if (!links.some((link) => link.from === from && link.to === to))
      links.push({ from, to, digit });
  }
  return links;
}

function conclude(grid, digit, cluster) {
  const { cells, clashes, pairUnits } = cluster;
  const firstColor = clashes[1] !== 0 ? 1 : 0;
  const isWrap = clashes[firstColor] !== 0;
  const trapped = isWrap ? [] : trappedCells(grid, digit, cluster);
  if (!isWrap && trapped.length === 0) return undefined;

  cells.sort((a, b) => a - b);
  const colors = [firstColor, 1 - firstColor].map((color) =>
    cells.filter((cell) => colorOf[cell] === color),
  );
  return {
    technique: 'coloring',
    cells,
    digits: [digit],
    units: isWrap ? [lowestIndex(clashes[firstColor])] : [],
    eliminations: (isWrap ? colors[0] : trapped).map((cell) => ({ cell, digit })),
    placement: null,
    variant: isWrap ? 'wrap' : 'trap',
    colors,
    links: linksOf(tablesOf(grid), digit, pairUnits),
  };
}

function collect(found, grid, digit, pairUnits) {
  for (let rest = pairUnits; rest !== 0;) {
    const cluster = paint(tablesOf(grid), digit, rest);
    rest &= ~cluster.pairUnits;
    const deduction = cluster.cells.length >= SMALLEST_CLUSTER && conclude(grid, digit, cluster);
    if (deduction) found.push(deduction);
  }
  return found;
}

export const coloring = {
  find(grid) {
    const found = [];
    for (const digit of DIGITS) collect(found, grid, digit, pairUnitsOf(tablesOf(grid), digit));
    return found;
  },

  /** Uses only the pairs among the deduction's cells, so it also tries out a part of a cluster. */
  recheck(grid, { cells, digits: [digit], variant }) {
    const tables = tablesOf(grid);
    let pairUnits = pairUnitsOf(tables, digit);
    for (let rest = pairUnits; rest !== 0; rest &= rest - 1) {
      const pair = cellsFor(tables, lowestIndex(rest), digit);
      if (!pair.every((cell) => cells.includes(cell))) pairUnits &= ~(rest & -rest);
    }
    return collect([], grid, digit, pairUnits).find((other) => other.variant === variant);
  },
};
