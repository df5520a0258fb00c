import { generateBoard, HALF_BOARD, togglePair } from '../../engine/generation.js';
import { gridOfDigits } from '../../engine/grid.js';
import { solveInRounds } from '../../engine/solver.js';

// Tries without coming any nearer, after which the search starts on a fresh board.
const PATIENCE = 250;
// Far more than any order takes, so that an impossible one ends with an error.
const MOST_STARTS = 100_000;

// How far a board of the wrong grade is from the goal: it uses the technique and then stalls, is
// solved without it, or stalls before using it. Flaws in a board of the right grade count far less.
const STALLS_LATER = 1000;
const TOO_EASY = 2000;
const STALLS_FIRST = 3000;

/** How many cells are empty when a solve first uses a technique; 0 if it never does. */
export const emptyAtFirst = (technique, rounds) =>
  rounds.find((round) => round.technique === technique)?.emptyCount ?? 0;

const countGivens = (givens) => givens.reduce((count, digit) => count + Math.sign(digit), 0);

/** Drops a pair of givens, adds one, or does both. */
function neighbourOf(givens, solution, random) {
  const anyPair = (isGiven) => {
    const cells = HALF_BOARD.filter((cell) => (givens[cell] !== 0) === isGiven);
    return cells[random(cells.length)];
  };
  const move = random(4);
  const dropped = move === 0 ? givens : togglePair(givens, solution, anyPair(true));
  return move === 1 ? dropped : togglePair(dropped, solution, anyPair(false));
}

function distanceOf(givens, solution, { technique, givenRange: [fewest, most], flawsOf }) {
  const count = countGivens(givens);
  if (count < fewest) return Infinity;

  // Logic that finishes a board also proves that it has one solution.
  const grid = gridOfDigits(givens.slice());
  const rounds = solveInRounds(grid, technique);
  const emptyAtUse = emptyAtFirst(technique, rounds);
  if (emptyAtUse === 0)
    return grid.emptyCount > 0 ? STALLS_FIRST + grid.emptyCount : TOO_EASY + count;
  // The more cells the technique opens up, the likelier it is that the board cannot do without it.
  if (grid.emptyCount > 0) return STALLS_LATER - (emptyAtUse - grid.emptyCount);
  return Math.max(0, count - most) + flawsOf({ givens, solution, rounds });
}

/**
 * Finds a symmetric board whose hardest step is `goal.technique`, with a number of givens in
 * `goal.givenRange`, and for which `goal.flawsOf({ givens, solution, rounds })` is 0.
 *
 * Some grades are one random board in thousands, so it does not wait for luck. It moves the givens
 * of one solution about and keeps each move that is no step back: first towards fewer givens until
 * the technique appears, then towards a board that the technique finishes, then to fewer flaws.
 */
export function climbTo(goal, random) {
  for (let start = 0; start < MOST_STARTS; start++) {
    const { solution, givens: first } = generateBoard(random, goal.givenRange[0]);
    let givens = first;
    let distance = distanceOf(givens, solution, goal);
    for (let idle = 0; distance > 0 && idle < PATIENCE; idle++) {
      const next = neighbourOf(givens, solution, random);
      const nextDistance = distanceOf(next, solution, goal);
      if (nextDistance > distance) continue;
      if (nextDistance < distance) idle = 0;
      [givens, distance] = [next, nextDistance];
    }
    if (distance === 0) return { givens: givens.join(''), solution: solution.join('') };
  }
  throw new Error(`No ${goal.technique} board meets the order.`);
}
