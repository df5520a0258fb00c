/** The ratings that a board can have, by the hardest technique that it needs. Easiest first. */
export const RATING_BANDS = {
  nakedSingle: [1, 14],
  hiddenSingle: [15, 29],
  nakedPairs: [30, 39],
  lockedCandidates: [40, 47],
  hiddenPairs: [48, 54],
  nakedTriples: [55, 61],
  hiddenTriples: [62, 67],
  xWing: [68, 74],
  swordfish: [75, 80],
  coloring: [81, 88],
  xyChain: [89, 100],
};

export const TECHNIQUE_IDS = Object.keys(RATING_BANDS);

/** A technique's place on the ladder, from 0 for the easiest. */
export const rankOf = (technique) => TECHNIQUE_IDS.indexOf(technique);
