import { RATING_BANDS } from './ladder.js';

// `cost` is how much harder a pattern is to spot than a naked single; a chain pays it for each
// cell. `efforts` are the totals at the bottom and the top of the technique's band, set so that
// generated boards spread over the whole band.
const SCALES = {
  nakedSingle: { cost: 1, efforts: [5, 300] },
  hiddenSingle: { cost: 2, efforts: [100, 900] },
  nakedPairs: { cost: 8, efforts: [300, 2000] },
  lockedCandidates: { cost: 10, efforts: [300, 2500] },
  hiddenPairs: { cost: 14, efforts: [700, 3500] },
  nakedTriples: { cost: 18, efforts: [900, 4000] },
  hiddenTriples: { cost: 24, efforts: [1200, 5000] },
  xWing: { cost: 26, efforts: [1000, 5000] },
  swordfish: { cost: 34, efforts: [1500, 6000] },
  coloring: { cost: 38, efforts: [1200, 7000] },
  xyChain: { cost: 12, efforts: [1000, 12000] },
};

/** The looking that a solve takes: much in a round with many empty cells and few moves open. */
export function effortOf(rounds) {
  let effort = 0;
  for (const { technique, deductions, emptyCount } of rounds) {
    const length = technique === 'xyChain' ? deductions[0].cells.length : 1;
    effort += (SCALES[technique].cost * length * emptyCount) / deductions.length;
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
