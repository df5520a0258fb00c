// All-time sums, kept in step with the log so that no screen has to read years of it.
import { millisecondsInMinute } from 'date-fns/constants';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { keyedBy, sum } from '../../utils/collections.js';
import { TIERS } from '../campaign/packs.js';
import { MODES, MODE_RULES } from '../modes.js';
import { bestTimeAfter, betterTime } from './log.js';

/** Where each band of the time distribution starts, in minutes. */
export const TIME_BANDS = [0, 5, 10, 20];

export const NO_TOTALS = {
  modes: keyedBy(MODES, () => ({ solved: 0, timeMs: 0, bestTimeMs: null, mistakes: 0 })),
  techniques: keyedBy(TECHNIQUE_IDS, () => ({
    solved: 0,
    failed: 0,
    abandoned: 0,
    bestTimeMs: null,
  })),
  tiers: keyedBy(TIERS, () => TIME_BANDS.map(() => 0)),
  lastSerial: 0,
};

/** `ending` is a finished game's state: failed or abandoned. */
export const countEnding = (totals, technique, ending) => {
  const endings = totals.techniques[technique];
  return {
    ...totals,
    techniques: {
      ...totals.techniques,
      [technique]: { ...endings, [ending]: endings[ending] + 1 },
    },
  };
};

export const countSolve = (totals, solve) => {
  const { solved, timeMs, bestTimeMs, mistakes } = totals.modes[solve.mode];
  const tier = MODE_RULES[solve.mode].tier(solve);
  const band = TIME_BANDS.filter((from) => solve.timeMs >= from * millisecondsInMinute).length - 1;
  const technique = totals.techniques[solve.hardestTechnique];
  return {
    ...totals,
    techniques: {
      ...totals.techniques,
      [solve.hardestTechnique]: {
        ...technique,
        solved: technique.solved + 1,
        bestTimeMs: bestTimeAfter(technique.bestTimeMs, solve),
      },
    },
    modes: {
      ...totals.modes,
      [solve.mode]: {
        solved: solved + 1,
        timeMs: timeMs + solve.timeMs,
        bestTimeMs: bestTimeAfter(bestTimeMs, solve),
        mistakes: mistakes + solve.mistakes,
      },
    },
    tiers: {
      ...totals.tiers,
      [tier]: totals.tiers[tier].map((count, index) => (index === band ? count + 1 : count)),
    },
  };
};

/** The number of solves according to each of the three tables. */
export const solveCounts = ({ modes, techniques, tiers }) => ({
  modes: sum(MODES.map((mode) => modes[mode].solved)),
  techniques: sum(TECHNIQUE_IDS.map((technique) => techniques[technique].solved)),
  tiers: sum(TIERS.flatMap((tier) => tiers[tier])),
});

const mergeSolved = (a, b) => ({
  ...(b.solved > a.solved ? b : a),
  bestTimeMs: betterTime(a.bestTimeMs, b.bestTimeMs),
});

const mergeEndings = (a, b) => ({
  ...mergeSolved(a, b),
  failed: Math.max(a.failed, b.failed),
  abandoned: Math.max(a.abandoned, b.abandoned),
});

/** The two may have counted the same games, so they are never added: the fuller count wins. */
export const mergeTotals = (a, b) => ({
  ...a,
  modes: keyedBy(MODES, (mode) => mergeSolved(a.modes[mode], b.modes[mode])),
  techniques: keyedBy(TECHNIQUE_IDS, (id) => mergeEndings(a.techniques[id], b.techniques[id])),
  tiers: keyedBy(TIERS, (tier) => (sum(b.tiers[tier]) > sum(a.tiers[tier]) ? b : a).tiers[tier]),
});

/** From 0 to 1, for each technique that the player has met. */
export const successRates = ({ techniques }) =>
  TECHNIQUE_IDS.flatMap((technique) => {
    const { solved, failed, abandoned } = techniques[technique];
    const ended = solved + failed + abandoned;
    return ended ? [{ technique, rate: solved / ended }] : [];
  });

/** Mistakes per solve, for each mode that has a solve. */
export const mistakeRates = ({ modes }) =>
  MODES.filter((mode) => modes[mode].solved).map((mode) => ({
    mode,
    rate: modes[mode].mistakes / modes[mode].solved,
  }));
