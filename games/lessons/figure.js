// A deduction as a picture, shared by hints and lessons. A figure has
//   board      the digits on the grid
//   shades     by cell, the name of a theme colour
//   marks      the candidates to draw: { cell, digit, look }, where look is plain, circle,
//              square, struck (by this step) or gone (before it)
//   links      lines between candidates: { from, to, digit, isArrow }
//   isOneDigit whether the marks are all of one digit, so that each has a whole cell to itself
//   focus      the pattern's cells, for a screen reader
import { bitOf, candidatesOf, digitAt, digitsOf } from '../../engine/candidates.js';
import { CELLS, UNITS, UNITS_OF, sees } from '../../engine/units.js';
import { keyedBy } from '../../utils/collections.js';
import { whereToLook } from './explanation.js';

const SINGLE_DIGIT_PATTERNS = ['lockedCandidates', 'xWing', 'swordfish', 'coloring'];

const isOneDigit = (technique) =>
  SINGLE_DIGIT_PATTERNS.includes(technique) || technique === 'hiddenSingle';

const shade = (cells, colour) => keyedBy(cells, () => colour);
const cellsOf = (units) => units.flatMap((unit) => UNITS[unit]);

/** `masks` are the candidates to draw in each empty cell. */
export const plainFigure = (board, shades, masks = []) => ({
  board,
  shades,
  marks: masks.flatMap((mask, cell) =>
    digitsOf(digitAt(board, cell) ? 0 : mask).map((digit) => ({ cell, digit, look: 'plain' })),
  ),
  links: [],
  focus: [],
});

export const unitFigure = (board, unit) => plainFigure(board, shade(UNITS[unit], 'peer'));

/** Only the candidates that the argument speaks of: the rest would bury it. */
const relevantCandidates = ({ technique, cells, digits, units, eliminations }, masks) => {
  const scope = SINGLE_DIGIT_PATTERNS.includes(technique)
    ? CELLS
    : [...new Set([...cellsOf(units), ...cells, ...eliminations.map(({ cell }) => cell)])];
  return scope.flatMap((cell) =>
    digitsOf(masks[cell])
      .filter((digit) => !isOneDigit(technique) || digit === digits[0])
      .map((digit) => ({ cell, digit })),
  );
};

/** Circles are true together, and squares are true together. */
const patternLook = ({ technique, cells, digits, colors, links }, { cell, digit }) => {
  if (!cells.includes(cell)) return 'plain';
  if (technique === 'coloring') return colors[0].includes(cell) ? 'circle' : 'square';
  if (technique === 'xyChain') {
    const forced = links[cells.indexOf(cell)]?.digit ?? digits[0];
    return digit === forced ? 'circle' : 'square';
  }
  return digits.includes(digit) ? 'circle' : 'plain';
};

/** The copies of a digit that keep it out of a unit's other empty cells, with none to spare. */
const blockersOf = (board, digit, unit) => {
  const emptyCells = UNITS[unit].filter((cell) => !digitAt(board, cell));
  const blockedBy = (copies) =>
    emptyCells.filter((cell) => copies.some((copy) => sees(cell, copy))).length;
  const copies = CELLS.filter((cell) => digitAt(board, cell) === digit);
  return copies.reduce((kept, copy) => {
    const others = kept.filter((other) => other !== copy);
    return blockedBy(others) === blockedBy(kept) ? others : kept;
  }, copies);
};

const patternShades = ({ technique, cells, digits, units, colors }, board) => {
  if (technique === 'coloring') {
    return { ...shade(colors[0], 'sameDigit'), ...shade(colors[1], 'selected') };
  }
  const around = technique === 'nakedSingle' ? UNITS_OF[cells[0]] : units;
  const blockers = technique === 'hiddenSingle' ? blockersOf(board, digits[0], units[0]) : [];
  return {
    ...shade(cellsOf(around), 'peer'),
    ...shade(blockers, 'selected'),
    ...shade(cells, 'sameDigit'),
  };
};

/**
 * `deduction.candidates`, where a hint gives them, are what strikes and earlier steps have left.
 * A single rests on those that have gone, so its figure shows them crossed out.
 */
export const patternFigure = (board, deduction) => {
  const { technique, candidates = candidatesOf(board), links = [] } = deduction;
  const drawn = deduction.placement ? candidatesOf(board) : candidates;
  const lookOf = (mark) =>
    digitsOf(candidates[mark.cell]).includes(mark.digit) ? patternLook(deduction, mark) : 'gone';
  return {
    board,
    shades: patternShades(deduction, board),
    marks: relevantCandidates(deduction, drawn).map((mark) => ({ ...mark, look: lookOf(mark) })),
    links: links.map((link) => ({ ...link, isArrow: technique === 'xyChain' })),
    isOneDigit: isOneDigit(technique),
    focus: deduction.cells,
  };
};

export const resultFigure = (board, deduction) => {
  const figure = patternFigure(board, deduction);
  const isStruck = (mark) =>
    deduction.eliminations.some(({ cell, digit }) => cell === mark.cell && digit === mark.digit);
  return {
    ...figure,
    marks: figure.marks.map((mark) =>
      isStruck(mark) ? { ...mark, look: 'struck', wasCircle: mark.look === 'circle' } : mark,
    ),
  };
};

/** Shades the place to look. A single keeps the player's `notes`; the rest need all candidates. */
export const nudgeFigure = (board, deduction, notes) => {
  const { unit, cell, digit } = whereToLook(deduction);
  const shades = {
    ...shade(UNITS[unit] ?? [], 'peer'),
    ...shade(
      CELLS.filter((each) => each === cell || digitAt(board, each) === digit),
      'sameDigit',
    ),
  };
  if (deduction.placement) return plainFigure(board, shades, notes);
  const { candidates = candidatesOf(board) } = deduction;
  return plainFigure(
    board,
    shades,
    digit ? candidates.map((mask) => mask & bitOf(digit)) : candidates,
  );
};
