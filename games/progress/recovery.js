// The log is a second copy of most progress, so a lost record can be made again from it.
import { keyedBy } from '../../utils/collections.js';
import { MODE_RULES } from '../modes.js';
import { loggedSolves } from '../stats/log.js';
import { NOTHING_SAVED } from './saved.js';
import { TALLIED_PARTS, advanceMode, tallySolve, withAwards } from './solves.js';

const REPLAYED_PARTS = ['levels', 'endless'];

export const isRebuiltFromLog = (part) =>
  ['dailies', ...REPLAYED_PARTS, ...TALLIED_PARTS].includes(part);

/** A solve made while a record could not be read is in the log, but not in that record. */
const credit = (saved, solve, at) =>
  tallySolve(
    MODE_RULES[solve.mode].hasCredited(saved, solve) ? saved : advanceMode(saved, solve),
    solve,
    at,
  );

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
