// How long people take over a board. Most of their time goes on scanning for hidden singles, so
// the board is played through with three common habits of scanning, and the work is counted.
import { keyedBy, sum } from '../utils/collections.js';
import { bitOf, lowestDigit, missingDigitsOf, sizeOf } from './candidates.js';
import { applyDeduction, gridOf, place } from './grid.js';
import { rankOf } from './ladder.js';
import { solveInRounds } from './solver.js';
import { hiddenSingle, nakedSingle, visitHiddenSinglesOf } from './techniques/singles.js';
import { boxOf, FIRST_BOX, UNIT_COUNT, UNITS, UNITS_OF } from './units.js';

/**
 * The seconds that one unit of each kind of work takes, as scripts/fitTimes.js finds them.
 *   digits        digits to enter
 *   scans         for each scan of a digit or a box, the cells then empty
 *   nakedSingles  each time that only naked singles are open, the empty cells for each of them
 *   patterns      for each round of a harder technique, the cells then empty times `patternCostOf`
 */
export const SECONDS_PER = { digits: 3.04, scans: 0.182, nakedSingles: 2.39, patterns: 1.05 };
const KINDS_OF_WORK = Object.keys(SECONDS_PER);

// Too few timed boards need the hard techniques to fit a cost for each, so the costs just climb the
// ladder: 1 for naked pairs, and a fifth more at each step.
const patternCostOf = (technique) => 1.2 ** (rankOf(technique) - rankOf('nakedPairs'));

/** Scan 0 looks for the 1s, and so on. A digit that is in every box needs no scan. */
function digitInTurn(scan, missing) {
  let unfinished = 0;
  for (let box = FIRST_BOX; box < UNIT_COUNT; box++) unfinished |= missing[box];
  return unfinished & bitOf(scan + 1);
}

// A habit is nine scans, numbered 0-8, made over and over. `seeks` gives the mask of digits that a
// scan looks for, and `notices` says whether it sees the hidden single in a cell and unit.
const HABITS = [
  // The digits from 1 to 9, looking only at boxes.
  { seeks: digitInTurn, notices: (scan, cell, unit) => unit >= FIRST_BOX },
  // The digits from 1 to 9, looking at rows and columns too.
  { seeks: digitInTurn, notices: () => true },
  // The boxes in reading order, trying each digit that the box lacks.
  {
    seeks: (scan, missing) => missing[FIRST_BOX + scan],
    notices: (scan, cell) => boxOf(cell) === scan,
  },
];

/** The work of solving a board with one habit. */
function playThrough(givens, { seeks, notices }, patternRounds) {
  const grid = gridOf(givens);
  const missing = missingDigitsOf(givens);
  const work = keyedBy(KINDS_OF_WORK, () => 0);
  let roundsUsed = 0;
  let scan = 0;

  function enter(cell, digit) {
    if (grid.digits[cell] !== 0) return;
    place(grid, cell, digit);
    work.digits++;
    const units = UNITS_OF[cell];
    const otherDigits = ~bitOf(digit);
    for (let side = 0; side < 3; side++) missing[units[side]] &= otherDigits;
    for (let side = 0; side < 3; side++) enterLastDigit(units[side]);
  }

  // Everyone notices the last empty cell of a unit, whatever they are scanning for.
  function enterLastDigit(unit) {
    if (sizeOf(missing[unit]) !== 1) return;
    const lastCell = UNITS[unit].find((cell) => grid.digits[cell] === 0);
    enter(lastCell, lowestDigit(missing[unit]));
  }

  function enterIfNoticed(_, cell, digit, unit) {
    if (notices(scan, cell, unit)) enter(cell, digit);
  }

  function scanUntilNothingNew() {
    const { emptyCount } = grid;
    for (let sought = seeks(scan, missing); sought !== 0; sought &= sought - 1) {
      visitHiddenSinglesOf(grid, lowestDigit(sought), enterIfNoticed);
    }
    if (grid.emptyCount < emptyCount) scanUntilNothingNew();
  }

  // After nine scans in vain, the player gives up the habit until a digit has been found.
  function searchWholeBoard() {
    const hidden = hiddenSingle.find(grid);
    const singles = hidden.length > 0 ? hidden : nakedSingle.find(grid);
    if (singles.length > 0) {
      if (hidden.length === 0) work.nakedSingles += grid.emptyCount / singles.length;
      for (const { placement } of singles) enter(placement.cell, placement.digit);
      return;
    }
    const { technique, patterns } = patternRounds[roundsUsed++];
    work.patterns += grid.emptyCount * patternCostOf(technique);
    for (const pattern of patterns) applyDeduction(grid, pattern);
    searchWholeBoard();
  }

  let scansInVain = 0;
  for (; grid.emptyCount > 0; scan = (scan + 1) % 9) {
    const { emptyCount } = grid;
    if (seeks(scan, missing) !== 0) work.scans += emptyCount;
    scanUntilNothingNew();
    if (grid.emptyCount === emptyCount && ++scansInVain === 9) searchWholeBoard();
    if (grid.emptyCount < emptyCount) scansInVain = 0;
  }
  return work;
}

/** How much of each kind of work in `SECONDS_PER` a board takes, averaged over the habits. */
export function workOf(givens) {
  // Singles run out at the same positions in whatever order they are entered, so every habit needs
  // the same harder rounds, and they are found once.
  const grid = gridOf(givens);
  const patternRounds = solveInRounds(grid).filter(({ patterns }) => patterns.length > 0);
  if (grid.emptyCount > 0) throw new Error('The ladder cannot solve this board.');
  const plays = HABITS.map((habit) => playThrough(givens, habit, patternRounds));
  return keyedBy(KINDS_OF_WORK, (kind) => sum(plays.map((work) => work[kind])) / plays.length);
}

/** The seconds that a typical player takes over a board that the ladder can solve. */
export function typicalSeconds(givens) {
  const work = workOf(givens);
  return Math.round(sum(KINDS_OF_WORK.map((kind) => work[kind] * SECONDS_PER[kind])));
}
