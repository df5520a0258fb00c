import { FREE_DEPTH, depthOf, passStage, stagePuzzle, stageRef } from './stages.js';

/** A Mode: see ../modes.js. */
export const ENDLESS = {
  refPattern: /^depth-[1-9]\d*$/,
  puzzle: (ref, { endless }) => stagePuzzle(depthOf(ref), endless),
  isReached: (ref, { endless }) => endless.runActive && depthOf(ref) === endless.currentDepth,
  needsPremium: (ref) => depthOf(ref) > FREE_DEPTH,
  next: (ref) => stageRef(depthOf(ref) + 1),
  hasHints: false,
  canReplay: false,
  bestTime: ({ totals }, { hardestTechnique }) => totals.techniques[hardestTechnique].bestTimeMs,
  afterSolve: ({ endless }, { ref }) => ({ endless: passStage(endless, depthOf(ref)) }),
  hasCredited: ({ endless }, { ref }) => endless.bestDepth > depthOf(ref),
};
