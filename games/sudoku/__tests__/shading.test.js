import { PEERS, UNITS } from '../../../engine/units.js';
import { dailyPuzzle } from '../../daily/schedule.js';
import { guidedUnit, stepFrom } from '../board.js';
import { shadingOf } from '../shading.js';

const { solution } = dailyPuzzle('2027-01-06');
const withGaps = (...gaps) =>
  [...solution].map((digit, cell) => (gaps.includes(cell) ? 0 : digit)).join('');
const shadesOf = (...state) => {
  const shades = Array(81).fill('surface');
  for (const { shade, cells } of shadingOf(...state))
    for (const cell of cells) shades[cell] = shade;
  return shades;
};
const cellsShaded = (shades, shade) => [...shades.keys()].filter((cell) => shades[cell] === shade);

test('the guided unit is the nearest to full: rows, then columns, then boxes, lowest first', () => {
  expect(guidedUnit(withGaps(80, 40))).toBe(4);
  expect(guidedUnit(withGaps(3, 7))).toBe(9 + 3);
  expect(guidedUnit(withGaps(30, 35, 75, 80))).toBe(18 + 4);
  expect(guidedUnit(solution)).toBeNull();
});

test('a selection shades its row, column and box, and every cell with its digit', () => {
  const shades = shadesOf(
    solution,
    { selected: 40, highlighted: Number(solution[40]) },
    { highlight: true },
  );
  expect(cellsShaded(shades, 'selected')).toEqual([40]);
  expect(cellsShaded(shades, 'peer')).toEqual([...PEERS[40]].sort((a, b) => a - b));
  expect(cellsShaded(shades, 'sameDigit').map((cell) => solution[cell])).toEqual(
    Array(8).fill(solution[40]),
  );
});

test('with highlight off only the selection and the guide are shaded', () => {
  const shades = shadesOf(
    withGaps(0),
    { selected: 40, highlighted: 0 },
    { highlight: false, guide: true },
  );
  expect(cellsShaded(shades, 'guide')).toEqual(UNITS[0]);
  expect(cellsShaded(shades, 'surface')).toHaveLength(71);
});

test('the arrows wrap round the edges', () => {
  expect([stepFrom(0, -1, 0), stepFrom(0, 0, -1), stepFrom(80, 1, 0)]).toEqual([72, 8, 8]);
});
