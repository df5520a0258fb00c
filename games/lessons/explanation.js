// A deduction in words: language keys, and this board's digits and units to put in them.
// A unit's kind picks a whole sentence, because languages inflect "row" and "box" differently.
import { FIRST_BOX, boxOf, unitKind, unitNumber } from '../../engine/units.js';
import { leftToRight } from '../../utils/text.js';
import { positionOf } from '../sudoku/board.js';

const numbered = (name, units) =>
  Object.fromEntries(units.map((unit, index) => [`${name}${index + 1}`, unitNumber(unit)]));

const inOneUnit = ({ units: [unit] }) => ({ form: unitKind(unit), unit: unitNumber(unit) });

const lockedCandidates = ({ units }) => {
  const isPointing = unitKind(units[0]) === 'box';
  const [box, line] = isPointing ? units : [units[1], units[0]];
  return {
    form: `${isPointing ? 'pointing' : 'claiming'}.${unitKind(line)}`,
    box: unitNumber(box),
    line: unitNumber(line),
  };
};

const fish = ({ units }) => ({
  form: unitKind(units[0]),
  ...numbered('base', units.slice(0, units.length / 2)),
  ...numbered('cover', units.slice(units.length / 2)),
});

const xyChain = ({ links, digits }) => ({
  forced: leftToRight([...links.map(({ digit }) => digit), ...digits].join('\u2060→\u2060')),
});

const DETAILS = {
  nakedSingle: () => ({}),
  hiddenSingle: inOneUnit,
  nakedPairs: inOneUnit,
  lockedCandidates,
  hiddenPairs: inOneUnit,
  nakedTriples: inOneUnit,
  hiddenTriples: inOneUnit,
  xWing: fish,
  swordfish: fish,
  coloring: ({ variant }) => ({ form: variant }),
  xyChain,
};

/** Two sentences: what the pattern is, and what follows from it. */
export const explain = (deduction) => {
  const { technique, cells, digits } = deduction;
  const { form, ...details } = DETAILS[technique](deduction);
  const [a, b, c] = digits;
  const values = { a, b, c, ...positionOf(cells[0]), ...details };
  const base = ['deductions', technique, form].filter(Boolean).join('.');
  return { pattern: { key: `${base}.pattern`, values }, result: { key: `${base}.result`, values } };
};

/** Where to look, without giving the deduction away: a unit, or else a digit or a cell. */
export const whereToLook = ({ technique, cells, digits, units }) => {
  if (technique === 'nakedSingle') return { unit: FIRST_BOX + boxOf(cells[0]) };
  if (technique === 'xyChain') return { cell: cells[0] };
  if (['xWing', 'swordfish', 'coloring'].includes(technique)) return { digit: digits[0] };
  return { unit: units[0] };
};

export const nudge = (deduction) => {
  const { unit, cell, digit } = whereToLook(deduction);
  if (digit) return { key: 'hint.look.digit', values: { a: digit } };
  if (unit === undefined) return { key: 'hint.look.chain', values: positionOf(cell) };
  return { key: `hint.look.${unitKind(unit)}`, values: { unit: unitNumber(unit) } };
};
