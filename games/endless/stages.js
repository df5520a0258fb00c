import { puzzleAt, ratingsOf } from '../../data/boards.js';

export const NO_RUN = { currentDepth: 1, bestDepth: 0, runActive: false, runsStarted: 0 };

export const FREE_DEPTH = 1;

export const stageRef = (depth) => `depth-${depth}`;

export const depthOf = (ref) => Number(ref.replace('depth-', ''));

const ratingAt = (depth) => Math.min(100, 20 + 2 * depth);

// Coprime with each rating's count of boards, so that a new run meets other boards.
const RUN_STRIDE = 23;

export const stagePuzzle = (depth, { runsStarted }) => {
  const rating = ratingAt(depth);
  // The set is in order of rating.
  const first = ratingsOf('endless').indexOf(rating);
  const count = ratingsOf('endless').lastIndexOf(rating) - first + 1;
  const turn = (runsStarted * RUN_STRIDE + depth) % count;
  return puzzleAt('endless', first + turn, `e${rating}-${turn + 1}`);
};

export const startRun = (endless) =>
  endless.runActive
    ? endless
    : { ...endless, currentDepth: 1, runActive: true, runsStarted: endless.runsStarted + 1 };

export const endRun = (endless) => ({ ...endless, runActive: false });

export const passStage = (endless, depth) => ({
  ...endless,
  currentDepth: depth + 1,
  bestDepth: Math.max(endless.bestDepth, depth + 1),
});
