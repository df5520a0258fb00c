import { eliminate, gridOf } from '../grid.js';
import { coloring } from '../techniques/coloring.js';
import { swordfish, xWing } from '../techniques/fish.js';
import { lockedCandidates } from '../techniques/lockedCandidates.js';
import { hiddenSingle, nakedSingle } from '../techniques/singles.js';
import { hiddenPairs, hiddenTriples, nakedPairs, nakedTriples } from '../techniques/subsets.js';
import { xyChain } from '../techniques/xyChain.js';
import { DIGITS, UNITS } from '../units.js';
import { EMPTY_BOARD } from './support/boards.js';

// Cells are written as row and column digits: 47 is row 4, column 7.
const at = (name) => (Math.floor(name / 10) - 1) * 9 + (name % 10) - 1;
const cells = (...names) => names.map(at);
const row = (number) => number - 1;
const column = (number) => number + 8;
const box = (number) => number + 17;

const cellTakes = (name, digits) => (grid) => {
  for (const digit of DIGITS) if (!digits.includes(digit)) eliminate(grid, at(name), digit);
};
const digitKeepsTo = (digit, unit, names) => (grid) => {
  for (const cell of UNITS[unit]) if (!cells(...names).includes(cell)) eliminate(grid, cell, digit);
};

function gridWhere(...limits) {
  const grid = gridOf(EMPTY_BOARD);
  for (const limit of limits) limit(grid);
  return grid;
}

function expectOnly(found, pattern, names, digits) {
  expect(found).toMatchObject([{ ...pattern, placement: null }]);
  const expected = cells(...names).flatMap((cell) => digits.map((digit) => ({ cell, digit })));
  expect(new Set(found[0].eliminations)).toEqual(new Set(expected));
}

test('a cell with one candidate is a naked single', () => {
  expect(nakedSingle.find(gridWhere(cellTakes(47, [5])))).toMatchObject([
    { cells: cells(47), digits: [5], units: [], placement: { cell: at(47), digit: 5 } },
  ]);
});

test.each([
  ['row', row(4)],
  ['column', column(7)],
  ['box', box(6)],
])('a digit with one place in a %s is a hidden single', (_, unit) => {
  expect(hiddenSingle.find(gridWhere(digitKeepsTo(5, unit, [47])))).toMatchObject([
    { cells: cells(47), digits: [5], units: [unit], placement: { cell: at(47), digit: 5 } },
  ]);
});

test('a hidden single in both a line and a box is told by its box', () => {
  const grid = gridWhere(digitKeepsTo(5, row(4), [47]), digitKeepsTo(5, box(6), [47]));
  expect(hiddenSingle.find(grid)).toMatchObject([{ units: [box(6)] }]);
});

test('a naked pair clears its digits from the rest of its unit', () => {
  const grid = gridWhere(cellTakes(11, [2, 7]), cellTakes(19, [2, 7]));
  const pattern = { cells: cells(11, 19), digits: [2, 7], units: [row(1)] };
  expectOnly(nakedPairs.find(grid), pattern, [12, 13, 14, 15, 16, 17, 18], [2, 7]);
});

test('a naked triple needs no cell to have all three digits', () => {
  const grid = gridWhere(cellTakes(11, [1, 2]), cellTakes(22, [2, 3]), cellTakes(33, [1, 3]));
  const pattern = { cells: cells(11, 22, 33), digits: [1, 2, 3], units: [box(1)] };
  expectOnly(nakedTriples.find(grid), pattern, [12, 13, 21, 23, 31, 32], [1, 2, 3]);
});

test('a hidden pair clears the other digits from its cells', () => {
  const grid = gridWhere(...[4, 6].map((digit) => digitKeepsTo(digit, column(2), [12, 82])));
  const pattern = { cells: cells(12, 82), digits: [4, 6], units: [column(2)] };
  expectOnly(hiddenPairs.find(grid), pattern, [12, 82], [1, 2, 3, 5, 7, 8, 9]);
});

test('a hidden triple needs no digit to be in all three cells', () => {
  const grid = gridWhere(
    digitKeepsTo(7, row(5), [51, 55]),
    digitKeepsTo(8, row(5), [55, 59]),
    digitKeepsTo(9, row(5), [51, 59]),
  );
  const pattern = { cells: cells(51, 55, 59), digits: [7, 8, 9], units: [row(5)] };
  expectOnly(hiddenTriples.find(grid), pattern, [51, 55, 59], [1, 2, 3, 4, 5, 6]);
});

test.each([
  ['points along a row', [box(1), row(2)], [21, 23], [24, 25, 26, 27, 28, 29]],
  ['points down a column', [box(1), column(2)], [12, 22, 32], [42, 52, 62, 72, 82, 92]],
  ['is claimed by a line', [row(2), box(1)], [21, 23], [11, 12, 13, 31, 32, 33]],
])('a locked candidate %s', (_, units, places, losers) => {
  const grid = gridWhere(digitKeepsTo(3, units[0], places));
  expectOnly(lockedCandidates.find(grid), { cells: cells(...places), units }, losers, [3]);
});

test('an X-Wing on two columns clears the rest of two rows', () => {
  const grid = gridWhere(
    digitKeepsTo(1, column(2), [32, 72]),
    digitKeepsTo(1, column(8), [38, 78]),
  );
  const pattern = { cells: cells(32, 38, 72, 78), units: [column(2), column(8), row(3), row(7)] };
  const losers = [30, 70].flatMap((line) => [1, 3, 4, 5, 6, 7, 9].map((place) => line + place));
  expectOnly(xWing.find(grid), pattern, losers, [1]);
});

test('a Swordfish on three rows clears the rest of three columns', () => {
  const grid = gridWhere(
    digitKeepsTo(4, row(1), [11, 15]),
    digitKeepsTo(4, row(5), [55, 59]),
    digitKeepsTo(4, row(9), [91, 99]),
  );
  const pattern = { units: [...[1, 5, 9].map(row), ...[1, 5, 9].map(column)] };
  const losers = [20, 30, 40, 60, 70, 80].flatMap((line) => [line + 1, line + 5, line + 9]);
  expectOnly(swordfish.find(grid), pattern, losers, [4]);
});

describe('coloring', () => {
  const threeLinks = [
    digitKeepsTo(6, row(1), [11, 15]),
    digitKeepsTo(6, column(5), [15, 55]),
    digitKeepsTo(6, row(5), [52, 55]),
  ];

  test('traps the cells that see both colours', () => {
    const pattern = { variant: 'trap', colors: [cells(11, 55), cells(15, 52)], units: [] };
    expectOnly(coloring.find(gridWhere(...threeLinks)), pattern, [22, 32, 41, 61], [6]);
  });

  test('clears a colour that meets itself in a unit', () => {
    const grid = gridWhere(...threeLinks, digitKeepsTo(6, column(2), [22, 52]));
    const pattern = {
      variant: 'wrap',
      colors: [cells(11, 22, 55), cells(15, 52)],
      units: [box(1)],
    };
    expectOnly(coloring.find(grid), pattern, [11, 22, 55], [6]);
  });
});

describe('an XY-chain', () => {
  const fourCells = [
    cellTakes(11, [1, 2]),
    cellTakes(15, [2, 3]),
    cellTakes(55, [3, 4]),
    cellTakes(59, [1, 4]),
  ];

  test('clears its end digit from the cells that see both ends', () => {
    const links = [
      { from: at(11), to: at(15), digit: 2 },
      { from: at(15), to: at(55), digit: 3 },
      { from: at(55), to: at(59), digit: 4 },
    ];
    const pattern = { cells: cells(11, 15, 55, 59), digits: [1], links };
    expectOnly(xyChain.find(gridWhere(...fourCells)), pattern, [19, 51], [1]);
  });

  test('gives way to a shorter one', () => {
    const wing = [cellTakes(72, [7, 8]), cellTakes(76, [8, 9]), cellTakes(94, [7, 9])];
    const found = xyChain.find(gridWhere(...fourCells, ...wing));
    expect(found).toMatchObject([{ cells: cells(72, 76, 94), digits: [7] }]);
  });
});
