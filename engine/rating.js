import { RATING_BANDS } from './ladder.js';

// `cost` is how much harder a pattern is to spot than a naked single; a chain pays it for each
// cell. `efforts` are the totals at the bottom and the top of the technique's band, set so that
// generated boards spread over the whole band.
const SCALES = {
  nakedSingle: { cost: 1, efforts: [4, 260] },
  hiddenSingle: { cost: 2, efforts: [90, 600] },
  nakedPairs: { cost: 8, efforts: [280, 1100] },
  lockedCandidates: { cost: 10, efforts: [280, 1350] },
  hiddenPairs: { cost: 14, efforts: [560, 1950] },
  nakedTriples: { cost: 18, efforts: [950, 2650] },
  hiddenTriples: { cost: 24, efforts: [1300, 3000] },
  xWing: { cost: 26, efforts: [800, 2700] },
  swordfish: { cost: 34, efforts: [1050, 3800] },
  coloring: { cost: 38, efforts: [1100, 4100] },
  xyChain: { cost: 12, efforts: [1350, 8500] },
};

/** How much searching a solve takes. A round costs more with many empty cells and few moves. */
function effortOf(rounds) {
  let effort = 0;
  for (const { technique, emptyCount, moveCount, patterns } of rounds) {
    const length = technique === 'xyChain' ? patterns[0].cells.length : 1;
    effort += (SCALES[technique].cost * length * emptyCount) / moveCount;
  }
  return effort;
}

/** The technique picks the band, and the effort picks the place in it, on a logarithmic scale. */
export function ratingOf(technique, rounds) {
  const [low, high] = RATING_BANDS[technique];
  const [least, most] = SCALES[technique].efforts;
  const share = Math.log(effortOf(rounds) / least) / Math.log(most / least);
  return Math.min(high, Math.max(low, low + Math.floor(share * (high - low + 1))));
}
