// The log is a second copy of most progress, so a lost record can be made again from it.
import { completeDate } from '../daily/records.js';
import { loggedSolves } from '../stats/log.js';
import { replaySolves, withAwards } from './solves.js';
import { keyedBy } from '../../utils/collections.js';

const REPLAYED_PARTS = ['levels', 'endless', 'totals', 'profile'];

export const needsWholeLog = (lostParts) =>
  lostParts.some((part) => part === 'dailies' || REPLAYED_PARTS.includes(part));

/** Returns the same progress when nothing is missing. */
export const recover = (saved, lostParts, at) => {
  const solves = loggedSolves(saved.log);
  const dailies = solves
    .filter(({ mode }) => mode === 'daily')
    .reduce((all, { ref, date, timeMs }) => completeDate(all, ref, date, timeMs), saved.dailies);

  const toReplay = REPLAYED_PARTS.filter((part) => lostParts.includes(part));
  const replayed = toReplay.length > 0 && replaySolves(solves, at);
  const mended = replayed ? { ...saved, ...keyedBy(toReplay, (part) => replayed[part]) } : saved;

  const awarded = withAwards({ ...mended, dailies }, at);
  const isInStep =
    dailies === saved.dailies &&
    awarded.badges === saved.badges &&
    Object.entries(awarded.streak).every(([name, value]) => saved.streak[name] === value);
  return isInStep ? mended : awarded;
};
