// The log is a second copy of most progress, so a lost record can be made again from it.
import { keyedBy } from '../../utils/collections.js';
import { progressOf } from '../campaign/levels.js';
import { recordOf } from '../daily/records.js';
import { depthOf } from '../endless/stages.js';
import { loggedSolves } from '../stats/log.js';
import { bestTimeAfter } from '../stats/totals.js';
import { NOTHING_SAVED } from './saved.js';
import { TALLIED_PARTS, advanceMode, tallySolve, withAwards } from './solves.js';

const REPLAYED_PARTS = ['levels', 'endless'];

export const isRebuiltFromLog = (part) =>
  ['dailies', ...REPLAYED_PARTS, ...TALLIED_PARTS].includes(part);

const IS_CREDITED = {
  daily: ({ dailies }, { ref }) => recordOf(dailies, ref),
  campaign: ({ levels }, solve) => {
    const { solved, bestTimeMs } = progressOf(levels, solve.ref);
    return solved && bestTimeAfter(bestTimeMs, solve) === bestTimeMs;
  },
  endless: ({ endless }, { ref }) => endless.bestDepth > depthOf(ref),
};

/** A solve made while a record could not be read is in the log, but not in that record. */
const credit = (saved, solve, at) =>
  tallySolve(IS_CREDITED[solve.mode](saved, solve) ? saved : advanceMode(saved, solve), solve, at);

/** Returns the same progress when nothing is missing. */
export const recover = (saved, lostParts, at) => {
  const solves = loggedSolves(saved.log);
  const toReplay = REPLAYED_PARTS.filter((part) => lostParts.includes(part));
  const replayed = toReplay.length > 0 && solves.reduce(advanceMode, NOTHING_SAVED);
  const rebuilt = replayed ? { ...saved, ...keyedBy(toReplay, (part) => replayed[part]) } : saved;
  const mended = solves.reduce((credited, solve) => credit(credited, solve, at), rebuilt);

  const awarded = withAwards(mended, at);
  const isInStep =
    awarded.badges === saved.badges &&
    Object.entries(awarded.streak).every(([name, value]) => saved.streak[name] === value);
  return isInStep ? mended : awarded;
};
