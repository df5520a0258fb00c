import STAGE_POOL from '../../data/endless.json' with { type: 'json' };

export const NO_RUN = { currentDepth: 1, bestDepth: 0, runActive: false, runsStarted: 0 };

export const FREE_DEPTH = 1;

export const stageRef = (depth) => `depth-${depth}`;

export const depthOf = (ref) => Number(ref.replace('depth-', ''));

const ratingAt = (depth) => Math.min(100, 20 + 2 * depth);

// Coprime with each rating's count of boards, so that a new run meets other boards.
const RUN_STRIDE = 23;

export const stagePuzzle = (depth, { runsStarted }) => {
  const boards = STAGE_POOL.filter(({ rating }) => rating === ratingAt(depth));
  return boards[(runsStarted * RUN_STRIDE + depth) % boards.length];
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
