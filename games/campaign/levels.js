// `levels` holds a LevelProgress by ref, for each level with a finished attempt.
import { LEVELS_PER_PACK, LEVEL_REFS, levelBefore, packOf, parseLevelRef } from './packs.js';

export const FREE_MISTAKE_LIMIT = 3;

const UNTRIED = { solved: false, bestTimeMs: null, attempts: 0 };

export const isBoss = (ref) => parseLevelRef(ref).level === LEVELS_PER_PACK;

export const progressOf = (levels, ref) => levels[ref] ?? UNTRIED;

export const solvedCount = (levels, refs) => refs.filter((ref) => levels[ref]?.solved).length;

export const isReached = (levels, ref) => {
  const before = levelBefore(ref);
  return !before || progressOf(levels, before).solved;
};

/** Undefined once the campaign is complete. */
export const firstUnsolved = (levels) => LEVEL_REFS.find((ref) => !levels[ref]?.solved);

/** The pack that the player has reached, or the last once all are solved. */
export const currentPack = (levels) => packOf(firstUnsolved(levels) ?? LEVEL_REFS.at(-1));

export const countAttempt = (levels, ref, changes) => {
  const progress = progressOf(levels, ref);
  return { ...levels, [ref]: { ...progress, ...changes, attempts: progress.attempts + 1 } };
};
