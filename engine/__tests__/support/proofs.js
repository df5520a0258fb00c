// Checks a deduction against the textbook definitions, slowly and with none of the solver's code.
import { bitOf, digitsOf } from '../../candidates.js';
import { CELLS, DIGITS, PEERS, unitKind, UNITS, UNITS_OF } from '../../units.js';

const sameSet = (a, b) =>
  a.every((item) => b.includes(item)) && b.every((item) => a.includes(item));
const sees = (cell, other) => PEERS[cell].includes(other);
const placesOf = (masks, unit, digit) => UNITS[unit].filter((cell) => masks[cell] & bitOf(digit));
const outside = (cells, units) =>
  units.flatMap((unit) => UNITS[unit]).filter((cell) => !cells.includes(cell));

// Each gives [cells, digits] that the pattern rules out, or false if it is not there.
const naked =
  (size) =>
  (masks, { cells, digits, units }) =>
    cells.length === size &&
    digits.length === size &&
    cells.every((cell) => UNITS[units[0]].includes(cell)) &&
    sameSet(
      cells.flatMap((cell) => digitsOf(masks[cell])),
      digits,
    ) && [outside(cells, units), digits];

const hidden =
  (size) =>
  (masks, { cells, digits, units }) =>
    cells.length === size &&
    digits.length === size &&
    sameSet(
      digits.flatMap((digit) => placesOf(masks, units[0], digit)),
      cells,
    ) && [cells, DIGITS.filter((digit) => !digits.includes(digit))];

const covered =
  (size) =>
  (masks, { cells, digits, units }) => {
    const [bases, covers] = [units.slice(0, size), units.slice(size)];
    return (
      covers.length === size &&
      new Set(bases.map(unitKind)).size === 1 &&
      sameSet(
        bases.flatMap((unit) => placesOf(masks, unit, digits[0])),
        cells,
      ) &&
      cells.every((cell) => covers.some((unit) => UNITS[unit].includes(cell))) && [
        outside(cells, covers),
        digits,
      ]
    );
  };

function coloring(masks, { cells, digits, units, colors, links, variant }) {
  const isLink = ({ from, to }) =>
    colors[0].includes(from) !== colors[0].includes(to) &&
    UNITS_OF[from].some((unit) => sameSet(placesOf(masks, unit, digits[0]), [from, to]));
  const reached = new Set([cells[0]]);
  for (const cell of reached) {
    for (const { from, to } of links) if (from === cell || to === cell) reached.add(from).add(to);
  }
  if (!links.every(isLink) || !sameSet([...reached], cells) || !sameSet(colors.flat(), cells)) {
    return false;
  }
  if (variant === 'wrap') {
    return (
      UNITS[units[0]].filter((cell) => colors[0].includes(cell)).length > 1 && [colors[0], digits]
    );
  }
  const seesBoth = (cell) => colors.every((color) => color.some((other) => sees(cell, other)));
  return [CELLS.filter((cell) => !cells.includes(cell) && seesBoth(cell)), digits];
}

function xyChain(masks, { cells, digits, links }) {
  const passed = [...digits, ...links.map(({ digit }) => digit), ...digits];
  return (
    new Set(cells).size === links.length + 1 &&
    links.every(
      ({ from, to }, at) => from === cells[at] && to === cells[at + 1] && sees(from, to),
    ) &&
    cells.every((cell, at) => masks[cell] === (bitOf(passed[at]) ^ bitOf(passed[at + 1]))) && [
      CELLS.filter((cell) => sees(cell, cells[0]) && sees(cell, cells.at(-1))),
      digits,
    ]
  );
}

const PATTERNS = {
  nakedPairs: naked(2),
  nakedTriples: naked(3),
  hiddenPairs: hidden(2),
  hiddenTriples: hidden(3),
  lockedCandidates: covered(1),
  xWing: covered(2),
  swordfish: covered(3),
  coloring,
  xyChain,
};

/** The candidates after an eliminating step, or null if its pattern is not there. */
export function masksAfter(masks, step) {
  const ruledOut = PATTERNS[step.technique](masks, step);
  if (!ruledOut) return null;
  const [cells, digits] = ruledOut;
  const lost = digits.reduce((mask, digit) => mask | bitOf(digit), 0);
  return masks.map((mask, cell) => (cells.includes(cell) ? mask & ~lost : mask));
}

export const isNakedSingle = (masks, { cell, digit }) => masks[cell] === bitOf(digit);

export const isHiddenSingle = (masks, { cell, digit }, unit) =>
  sameSet(placesOf(masks, unit, digit), [cell]);
