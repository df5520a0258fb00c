// The shipped boards, read from packed.json, which `npm run puzzles:pack` makes from the three sets.
import { boardOf, gridOf } from '../engine/grid.js';
import { RATING_BANDS, TECHNIQUE_IDS } from '../engine/ladder.js';
import { firstSolutions } from '../engine/search.js';
import PACKED from './packed.json' with { type: 'json' };
import { unpackGivens } from './packing.js';

/** The rating of each board in `daily`, `campaign` or `endless`, in order. */
export const ratingsOf = (set) => PACKED[set].ratings;

// A Puzzle:
//   id                `d236`, `p3-l7` or `e22-1`
//   givens            81 digits, row by row, with 0 for an empty cell
//   solution          81 digits
//   hardestTechnique  the TechniqueId without which the board stalls
//   rating            1 to 100, within that technique's band
const unpackPuzzle = (set, index, id) => {
  const givens = unpackGivens(PACKED[set].givens[index]);
  const rating = ratingsOf(set)[index];
  let solution;
  return {
    id,
    givens,
    // Found when first asked for, so that naming a board does not run the solver.
    get solution() {
      solution ??= boardOf(firstSolutions(gridOf(givens), 1)[0]);
      return solution;
    },
    hardestTechnique: TECHNIQUE_IDS.find((technique) => rating <= RATING_BANDS[technique][1]),
    rating,
  };
};

const unpacked = {};

/** The Puzzle at that place in a set. It is the same object each time. */
export const puzzleAt = (set, index, id) => (unpacked[id] ??= unpackPuzzle(set, index, id));
