// What to build. An order is { id, seed, technique, rating, givenRange }. Each has its own seed,
// so no board depends on another, or on which thread makes it.
import { RATING_BANDS, TECHNIQUE_IDS } from '../../engine/ladder.js';
import { createRandom } from '../../engine/random.js';
import { range } from '../../utils/collections.js';

const SEED = 'sudoku-logic';

const USUAL_GIVENS = [22, 32];

function order(set, id, technique, rating, givenRange = USUAL_GIVENS) {
  return { id, seed: `${SEED}/${set}/${id}`, technique, rating, givenRange };
}

const DAILY_COUNT = 3654;

// In the order of `index mod 7`, which is where the date formula puts each weekday. The weeks take
// the techniques of `mix` in turn.
const WEEKDAYS = [
  { name: 'Thursday', mix: ['lockedCandidates'] },
  { name: 'Monday', mix: ['nakedSingle'], ratings: [5, 10], givenRange: [36, 40] },
  { name: 'Friday', mix: ['hiddenPairs', 'nakedTriples', 'hiddenPairs'] },
  { name: 'Tuesday', mix: ['hiddenSingle'] },
  { name: 'Saturday', mix: ['xWing', 'xWing', 'hiddenTriples', 'xWing'] },
  { name: 'Wednesday', mix: ['nakedPairs'] },
  { name: 'Sunday', mix: ['xyChain', 'coloring', 'swordfish', 'xyChain', 'coloring'] },
];

export const weekdayOfSlot = (index) => WEEKDAYS[index % WEEKDAYS.length].name;

function dailyOrders() {
  const random = createRandom(`${SEED}/daily`);
  return range(DAILY_COUNT).map((index) => {
    const { mix, ratings, givenRange } = WEEKDAYS[index % WEEKDAYS.length];
    const technique = mix[Math.floor(index / WEEKDAYS.length) % mix.length];
    const [low, high] = ratings ?? RATING_BANDS[technique];
    return order('daily', `d${index}`, technique, low + random(high - low + 1), givenRange);
  });
}

// Stated again here, since games/campaign/packs.js needs the file that this plan builds.
const LEVELS_PER_PACK = 15;

const PACK_COUNTS = {
  nakedSingle: 1,
  hiddenSingle: 1,
  nakedPairs: 1,
  lockedCandidates: 2,
  hiddenPairs: 2,
  nakedTriples: 2,
  hiddenTriples: 2,
  xWing: 2,
  swordfish: 2,
  coloring: 2,
  xyChain: 3,
};

/** The first pack thins out from a nearly full board, level by level. */
function firstPackGivens(step) {
  const fewest = 48 - Math.round((20 * step) / (LEVELS_PER_PACK - 1));
  return [fewest, fewest + 2];
}

/** The levels of a technique climb evenly through its whole band. */
function campaignOrders() {
  const levels = TECHNIQUE_IDS.flatMap((technique) => {
    const [low, high] = RATING_BANDS[technique];
    const count = PACK_COUNTS[technique] * LEVELS_PER_PACK;
    return range(count).map((step) => ({
      technique,
      rating: low + Math.floor((step * (high - low + 1)) / count),
    }));
  });
  return levels.map(({ technique, rating }, index) => {
    const id = `p${Math.floor(index / LEVELS_PER_PACK) + 1}-l${(index % LEVELS_PER_PACK) + 1}`;
    const givenRange = index < LEVELS_PER_PACK ? firstPackGivens(index) : USUAL_GIVENS;
    return order('campaign', id, technique, rating, givenRange);
  });
}

const FIRST_STAGE_RATING = 22;
const TOP_RATING = 100;

/** Every stage from the fortieth on has the top rating, so that one needs many more boards. */
function endlessOrders() {
  const orders = [];
  for (let rating = FIRST_STAGE_RATING; rating <= TOP_RATING; rating += 2) {
    const technique = TECHNIQUE_IDS.find((id) => rating <= RATING_BANDS[id][1]);
    for (const number of range(rating === TOP_RATING ? 60 : 5, 1)) {
      orders.push(order('endless', `e${rating}-${number}`, technique, rating));
    }
  }
  return orders;
}

const lessonOrders = () =>
  TECHNIQUE_IDS.map((technique) => ({ seed: `${SEED}/lessons/${technique}`, technique }));

/** The orders of each file in data/, by the file's name. */
export const PLAN = {
  // First, because the slowest lesson would otherwise keep one thread going long after the rest.
  lessons: lessonOrders(),
  daily: dailyOrders(),
  campaign: campaignOrders(),
  endless: endlessOrders(),
};
