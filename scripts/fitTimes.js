// Fits the prices in engine/estimate.js to people's solving times: npm run -s fit:times -- FILE
// Each line of FILE is `<givens> <mean seconds>`, and may go on with other fields. The shipped
// prices were fitted to 762 boards of Sheng-Wei Wang's Cloud Sudoku records
// (github.com/synnwang/sudoku_dataset_difficulty, CC0).
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { SECONDS_PER, workOf } from '../engine/estimate.js';
import { gradeBoard } from '../engine/grading.js';
import { keyedBy, range, sum } from '../utils/collections.js';

const KINDS = Object.keys(SECONDS_PER);
const FOLD_COUNT = 10;
const STEP_COUNT = 1000;

// One player who leaves the clock running can triple a board's mean. So an error counts as its
// square only up to about this size, as the logarithm of a ratio, and in proportion beyond it.
const ORDINARY_ERROR = 0.2;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readText(file) {
  try {
    return readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8');
  } catch (error) {
    return fail(`Cannot read ${file}: ${error.message}.`);
  }
}

function readTimedBoards(file) {
  const lines = readText(file).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    const [givens, seconds] = line.trim().split(/\s+/);
    if (!/^[\d.]{81}$/.test(givens) || !(seconds > 0)) {
      fail(`Line ${index + 1} is not a board and its seconds.`);
    }
    if (gradeBoard(givens).rating === null) fail(`The ladder cannot solve line ${index + 1}.`);
    return { work: workOf(givens), seconds: Number(seconds) };
  });
}

const estimateOf = ({ work }, prices) => sum(KINDS.map((kind) => work[kind] * prices[kind]));

/**
 * The prices whose estimates are closest to the real times, as ratios. Each step scales a price by
 * the mean error of the boards, weighted by its share in their estimates, so none turns negative.
 */
function fitPrices(boards) {
  const prices = keyedBy(KINDS, () => 1);
  for (let step = 0; step < STEP_COUNT; step++) {
    const kind = KINDS[step % KINDS.length];
    let [totalError, totalWeight] = [0, 0];
    for (const board of boards) {
      const estimate = estimateOf(board, prices);
      const error = Math.log(board.seconds / estimate);
      const weight = board.work[kind] / estimate / Math.hypot(error, ORDINARY_ERROR);
      totalError += weight * error;
      totalWeight += weight;
    }
    if (totalWeight === 0) fail(`Too few of the boards need ${kind} to fit their price.`);
    prices[kind] *= Math.exp(totalError / totalWeight);
  }
  return prices;
}

/** Each board's estimate by prices that were fitted without it. */
function crossValidate(boards) {
  const pricesByFold = range(FOLD_COUNT).map((fold) =>
    fitPrices(boards.filter((_, index) => index % FOLD_COUNT !== fold)),
  );
  return boards.map((board, index) => estimateOf(board, pricesByFold[index % FOLD_COUNT]));
}

const ascending = (numbers) => numbers.toSorted((a, b) => a - b);

/** Ranks centred on zero. Equal values share the middle one of theirs. */
function ranksOf(values) {
  const order = ascending(values);
  const middle = (order.length - 1) / 2;
  return values.map((value) => (order.indexOf(value) + order.lastIndexOf(value)) / 2 - middle);
}

function spearman(values, others) {
  const [ranks, otherRanks] = [ranksOf(values), ranksOf(others)];
  const agreement = sum(ranks.map((rank, index) => rank * otherRanks[index]));
  return agreement / Math.hypot(...ranks) / Math.hypot(...otherRanks);
}

if (process.argv.length !== 3) fail('Usage: npm run -s fit:times -- FILE');
const boards = readTimedBoards(process.argv[2]);
const prices = fitPrices(boards);
const estimates = crossValidate(boards);
const times = boards.map(({ seconds }) => seconds);
const ratios = ascending(estimates.map((estimate, index) => estimate / times[index]));
const ratioAt = (share) => ratios[Math.floor(share * ratios.length)].toFixed(2);
const priceList = KINDS.map((kind) => `${kind}: ${prices[kind].toPrecision(3)}`).join(', ');

console.log(`SECONDS_PER = { ${priceList} }
${boards.length} boards, cross-validated in ${FOLD_COUNT} folds:
  Spearman ${spearman(estimates, times).toFixed(3)}
  estimate ÷ real time: median ${ratioAt(0.5)}, 8 in 10 from ${ratioAt(0.1)} to ${ratioAt(0.9)}`);
