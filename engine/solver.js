// The logic solver. Grades, hints and lessons are all made from its Deductions.
//
// A Deduction is one step of reasoning, as plain data:
//   technique     its id in ladder.js
//   cells         the cells of the pattern, ascending; a chain's are in the chain's order
//   digits        the digits that it is about; for a chain, the one that an end must hold
//   units         hidden single      the unit, which is the box if several units force the digit
//                 pair or triple     the unit
//                 locked candidates  the unit that confines the digit, then the one that loses it
//                 fish               the base lines, then the cover lines
//                 colour wrap        a unit that holds the false colour twice
//                 any other          none
//   eliminations  each { cell, digit } that it rules out; none for a single
//   placement     the { cell, digit } that a single places; null for any other technique
//   links         colouring and chains only: each { from, to, digit } that joins two of the cells
//   variant       colouring only: 'wrap' or 'trap'
//   colors        colouring only: the cells of each colour; in a wrap, the false colour is first
//
// Each technique is an object with:
//   find(grid)                every deduction of its kind that changes the grid. It may assume
//                             that the easier techniques have found nothing.
//   recheck(grid, deduction)  that pattern as it stands on another grid of the same board, or
//                             undefined if it fails there or removes nothing. Singles have none.
import { applyDeduction } from './grid.js';
import { rankOf, TECHNIQUE_IDS } from './ladder.js';
import { coloring } from './techniques/coloring.js';
import { swordfish, xWing } from './techniques/fish.js';
import { lockedCandidates } from './techniques/lockedCandidates.js';
import {
  hiddenSingle,
  nakedSingle,
  placeRound,
  visitHiddenSingles,
  visitNakedSingles,
} from './techniques/singles.js';
import { hiddenPairs, hiddenTriples, nakedPairs, nakedTriples } from './techniques/subsets.js';
import { xyChain } from './techniques/xyChain.js';

const TECHNIQUES = {
  nakedSingle,
  hiddenSingle,
  nakedPairs,
  lockedCandidates,
  hiddenPairs,
  nakedTriples,
  hiddenTriples,
  xWing,
  swordfish,
  coloring,
  xyChain,
};
const FINDERS = TECHNIQUE_IDS.map((id) => TECHNIQUES[id].find);
const FIRST_PATTERN_RANK = rankOf('hiddenSingle') + 1;
const NO_DEDUCTIONS = [];

function easiestFrom(firstRank, grid, limit) {
  for (let rank = firstRank; rank < FINDERS.length; rank++) {
    const deductions = FINDERS[rank](grid);
    if (deductions.length > 0) return deductions;
    if (TECHNIQUE_IDS[rank] === limit) break;
  }
  return [];
}

/** All the deductions of the easiest technique that has any, trying none above `limit`. */
export const easiestDeductions = (grid, limit) => easiestFrom(0, grid, limit);

export const recheck = (grid, deduction) =>
  TECHNIQUES[deduction.technique].recheck(grid, deduction);

/** Singles are most of every solve, so they are placed without making a Deduction for each. */
function singlesRound(grid, technique, visitSingles) {
  const { emptyCount } = grid;
  const moveCount = placeRound(grid, visitSingles);
  return moveCount > 0 ? { technique, emptyCount, moveCount, patterns: NO_DEDUCTIONS } : null;
}

function patternRound(grid, limit) {
  const patterns = easiestFrom(FIRST_PATTERN_RANK, grid, limit);
  if (patterns.length === 0) return null;
  for (const pattern of patterns) applyDeduction(grid, pattern);
  const [{ technique }] = patterns;
  return { technique, emptyCount: grid.emptyCount, moveCount: patterns.length, patterns };
}

function playRound(grid, limit) {
  const naked = singlesRound(grid, 'nakedSingle', visitNakedSingles);
  if (naked || limit === 'nakedSingle') return naked;
  const hidden = singlesRound(grid, 'hiddenSingle', visitHiddenSingles);
  if (hidden || limit === 'hiddenSingle') return hidden;
  return patternRound(grid, limit);
}

/**
 * Takes the grid as far as logic up to `limit` goes, and returns the rounds that it took. A round
 * makes all the easiest deductions at once, so the order in which they are found changes nothing.
 *   technique   the one that it used
 *   emptyCount  how many cells were empty before it
 *   moveCount   how many deductions it made
 *   patterns    those Deductions, unless they were singles
 */
export function solveInRounds(grid, limit) {
  const rounds = [];
  while (grid.emptyCount > 0) {
    const round = playRound(grid, limit);
    if (round === null) break;
    rounds.push(round);
  }
  return rounds;
}

export function hardestTechniqueOf(rounds) {
  let hardest = 0;
  for (const { technique } of rounds) hardest = Math.max(hardest, rankOf(technique));
  return TECHNIQUE_IDS[hardest];
}
