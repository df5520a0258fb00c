// A browser's address lists the screens over Home, in order: `?calendar=2027-01&board=2027-01-03`.
// It is all in the query, so any static server answers every address with the same page.
import { Platform } from 'react-native';
import { TECHNIQUE_IDS } from '../engine/ladder.js';
import { isPlayableDate } from '../games/daily/schedule.js';
import { modeOf } from '../games/modes.js';
import { readClock } from '../services/clock.js';
import { isDate } from '../utils/dates.js';

const isRef = (text) => (modeOf(text) === 'daily' ? isDate(text) : Boolean(modeOf(text)));

const hasDailies = (month) =>
  isDate(`${month}-01`) && isPlayableDate(`${month}-01`, readClock().today);

// The route that each key opens, given its value. A value that names nothing opens none.
const ROUTES = {
  board: (ref) => isRef(ref) && { name: 'Board', params: { ref, isFromAddress: true } },
  calendar: (month) => ({ name: 'Calendar', params: hasDailies(month) ? { month } : undefined }),
  campaign: () => ({ name: 'Campaign' }),
  endless: () => ({ name: 'Endless' }),
  lesson: (technique) =>
    TECHNIQUE_IDS.includes(technique) && { name: 'Lesson', params: { technique } },
  premium: () => ({ name: 'Premium' }),
  settings: () => ({ name: 'Settings' }),
  stats: () => ({ name: 'Stats' }),
};

const stateAt = (address) => {
  const entries = new Map(new URL(address, window.location.origin).searchParams);
  const routes = [...entries].map(
    ([key, value]) => Object.hasOwn(ROUTES, key) && ROUTES[key](value),
  );
  return { routes: [{ name: 'Home' }, ...routes.filter(Boolean)] };
};

const addressOf = ({ routes }) => {
  const entries = routes.slice(1).map(({ name, params = {} }) => {
    const value = params.ref ?? params.month ?? params.technique;
    return name.toLowerCase() + (value ? `=${value}` : '');
  });
  return window.location.pathname + (entries.length ? `?${entries.join('&')}` : '');
};

/** No link opens the phone app, and waiting for one would delay its start. */
export const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: stateAt,
  getPathFromState: addressOf,
  // With no action to take, the navigator resets to the address's whole stack.
  getActionFromState: () => undefined,
};
