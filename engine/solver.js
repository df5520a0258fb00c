// The logic solver. Each technique is an object with:
//   find(grid)                every deduction of its kind that changes the grid. It may assume
//                             that the easier techniques have found nothing.
//   recheck(grid, deduction)  that pattern as it stands on another grid of the same board, or
//                             undefined if it fails there or removes nothing. Singles have none.
import { applyDeduction } from './grid.js';
import { rankOf, TECHNIQUE_IDS } from './ladder.js';
import { coloring } from './techniques/coloring.js';
import { swordfish, xWing } from './techniques/fish.js';
import { lockedCandidates } from './techniques/lockedCandidates.js';
import { hiddenSingle, nakedSingle } from './techniques/singles.js';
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
const TOP_OF_LADDER = TECHNIQUE_IDS[TECHNIQUE_IDS.length - 1];

/** All the deductions of the easiest technique that has any, trying none above `limit`. */
export function easiestDeductions(grid, limit = TOP_OF_LADDER) {
  for (let rank = 0; rank < FINDERS.length; rank++) {
    const deductions = FINDERS[rank](grid);
    if (deductions.length > 0) return deductions;
    if (TECHNIQUE_IDS[rank] === limit) break;
  }
  return [];
}

export const recheck = (grid, deduction) =>
  TECHNIQUES[deduction.technique].recheck(grid, deduction);

/**
 * Takes the grid as far as logic up to `limit` goes, and returns the rounds that it took. A round
 * makes all the easiest deductions at once, so the order in which they are found changes nothing.
 */
export function solveInRounds(grid, limit) {
  const rounds = [];
  while (grid.emptyCount > 0) {
    const deductions = easiestDeductions(grid, limit);
    if (deductions.length === 0) break;
    rounds.push({ technique: deductions[0].technique, deductions, emptyCount: grid.emptyCount });
    for (let index = 0; index < deductions.length; index++) applyDeduction(grid, deductions[index]);
  }
  return rounds;
}

export function hardestTechniqueOf(rounds) {
  let hardest = 0;
  for (const { technique } of rounds) hardest = Math.max(hardest, rankOf(technique));
  return TECHNIQUE_IDS[hardest];
}
