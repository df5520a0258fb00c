// A lesson's example is a position in which its technique is the easiest step there is, straight
// from the digits on the board, and in which the pattern looks as it does in a textbook.
import { digitAt } from '../../engine/candidates.js';
import { boardOf, gridOf, gridOfDigits } from '../../engine/grid.js';
import { findHint } from '../../engine/hints.js';
import { rankOf, TECHNIQUE_IDS } from '../../engine/ladder.js';
import { createRandom } from '../../engine/random.js';
import { easiestDeductions, solveInRounds } from '../../engine/solver.js';
import { boxOf, columnOf, rowOf, unitKind, UNITS, UNITS_OF } from '../../engine/units.js';
import { climbTo } from './climb.js';

// Enough to be a real position, and few enough for the candidates to be read on a small board.
const EMPTY_CELLS = [28, 46];

// Each of these counts flaws, so 0 means that the example is as wanted.
const distanceOutside = (value, [low, high]) => Math.max(0, low - value, value - high);
const flawUnless = (condition) => (condition ? 0 : 1);
const distinct = (values) => new Set(values).size;
const flawUnlessIn = (kind, { units }) => flawUnless(unitKind(units[0]) === kind);
const eliminationsOutside = (counts, { eliminations }) =>
  distanceOutside(eliminations.length, counts);

/** A link between neighbouring cells leaves no room to draw it. */
const crampedLinks = ({ links }) =>
  links.filter(
    ({ from, to }) =>
      Math.abs(rowOf(from) - rowOf(to)) < 2 && Math.abs(columnOf(from) - columnOf(to)) < 2,
  ).length;

/** How many of a cell's three units rule out fewer than two digits that the others do not. */
function idleUnits(cell, board) {
  const held = UNITS_OF[cell].map((unit) => UNITS[unit].map((one) => digitAt(board, one)));
  const isOnlyIn = (digit) => held.filter((digits) => digits.includes(digit)).length === 1;
  return held.filter((digits) => digits.filter(isOnlyIn).length < 2).length;
}

const emptyIn = (unit, board) => UNITS[unit].filter((cell) => board[cell] === '0').length;
const patternFlaws = (kind, counts) => (deduction) =>
  flawUnlessIn(kind, deduction) + eliminationsOutside(counts, deduction);

/** For each technique, how far a deduction on a board is from the clearest example of it. */
const FLAWS_BY_TECHNIQUE = {
  nakedSingle: ({ cells }, board) => idleUnits(cells[0], board),
  hiddenSingle: (deduction, board) =>
    flawUnlessIn('box', deduction) + distanceOutside(emptyIn(deduction.units[0], board), [5, 6]),
  nakedPairs: patternFlaws('row', [2, 4]),
  lockedCandidates: patternFlaws('box', [2, 3]),
  hiddenPairs: patternFlaws('box', [2, 4]),
  nakedTriples: patternFlaws('row', [2, 4]),
  hiddenTriples: (deduction) => eliminationsOutside([3, 5], deduction),
  xWing: patternFlaws('row', [2, 3]),
  swordfish: patternFlaws('row', [1, 4]),
  coloring: (deduction) =>
    flawUnless(deduction.variant === 'trap') +
    distanceOutside(deduction.cells.length, [4, 6]) +
    eliminationsOutside([1, 1], deduction) +
    crampedLinks(deduction),
  xyChain: (deduction) =>
    distanceOutside(deduction.cells.length, [4, 4]) +
    distanceOutside(distinct(deduction.cells.map(boxOf)), [4, 4]) +
    distanceOutside(
      distinct([...deduction.digits, ...deduction.links.map(({ digit }) => digit)]),
      [4, 4],
    ) +
    eliminationsOutside([1, 1], deduction) +
    crampedLinks(deduction),
};

/** Takes the grid to where the easier techniques run out, and returns it. */
function solveUpTo(technique, grid) {
  if (rankOf(technique) > 0) solveInRounds(grid, TECHNIQUE_IDS[rankOf(technique) - 1]);
  return grid;
}

/** The example that a solve offers, and its `flaws`. With none, it is also the first hint there. */
function exampleIn(technique, solve) {
  const boardState = boardOf(solveUpTo(technique, gridOfDigits(solve.givens.slice())));
  const rounds = solveInRounds(gridOf(boardState), technique);
  const stepsFirst = rounds.findIndex((round) => round.technique === technique);
  if (stepsFirst < 0) return { flaws: Infinity };

  const { emptyCount } = rounds[stepsFirst];
  const deductions = easiestDeductions(solveUpTo(technique, gridOf(boardState)));
  const [deduction] = deductions;
  const flaws =
    stepsFirst * 3 +
    (deduction.placement ? 0 : deductions.length - 1) +
    distanceOutside(emptyCount, EMPTY_CELLS) / 4 +
    FLAWS_BY_TECHNIQUE[technique](deduction, boardState);
  if (flaws > 0) return { flaws };

  const puzzle = { solution: solve.solution.join(''), hardestTechnique: technique };
  const { steps } = findHint(boardState, puzzle);
  const leadsToPlacement = steps.length <= 2 && `${steps[0].cells}` === `${deduction.cells}`;
  return { flaws: flawUnless(leadsToPlacement), boardState, deduction };
}

/** Fills an order from plan.js with an entry of data/lessons.json. */
export function makeLesson({ seed, technique }) {
  let example;
  const flawsOf = (solve) => {
    example = exampleIn(technique, solve);
    return example.flaws;
  };
  const givenRange = technique === 'nakedSingle' ? [40, 50] : [22, 50];
  climbTo({ technique, givenRange, flawsOf }, createRandom(seed));
  const { boardState, deduction } = example;
  return { id: technique, order: rankOf(technique) + 1, boardState, deduction };
}
