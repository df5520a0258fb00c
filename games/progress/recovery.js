// The log is a second copy of most progress, so a lost record can be made again from it.
import { keyedBy } from '../../utils/collections.js';
import { progressOf } from '../campaign/levels.js';
import { recordOf } from '../daily/records.js';
import { depthOf } from '../endless/stages.js';
import { loggedSolves } from '../stats/log.js';
import { advanceMode, replaySolves, withAwards } from './solves.js';

const REPLAYED_PARTS = ['levels', 'endless', 'totals', 'profile'];

export const isRebuiltFromLog = (part) => part === 'dailies' || REPLAYED_PARTS.includes(part);

const IS_CREDITED = {
  daily: ({ dailies }, ref) => recordOf(dailies, ref),
  campaign: ({ levels }, ref) => progressOf(levels, ref).solved,
  endless: ({ endless }, ref) => endless.bestDepth > depthOf(ref),
};

/** A solve made while its mode's record could not be read is in the log alone. */
const credit = (saved, solve) =>
  IS_CREDITED[solve.mode](saved, solve.ref) ? saved : advanceMode(saved, solve);

/** Returns the same progress when nothing is missing. */
export const recover = (saved, lostParts, at) => {
  const solves = loggedSolves(saved.log);
  const toReplay = REPLAYED_PARTS.filter((part) => lostParts.includes(part));
  const replayed = toReplay.length > 0 && replaySolves(solves, at);
  const rebuilt = replayed ? { ...saved, ...keyedBy(toReplay, (part) => replayed[part]) } : saved;
  const mended = solves.reduce(credit, rebuilt);

  const awarded = withAwards(mended, at);
  const isInStep =
    awarded.badges === saved.badges &&
    Object.entries(awarded.streak).every(([name, value]) => saved.streak[name] === value);
  return isInStep ? mended : awarded;
};
