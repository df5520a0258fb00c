// How far a player has read a Hint. Each step has two pages: its nudge, then its explanation.
const PAGES_PER_STEP = 2;

/** Two hints with one key tell the player the same. */
const keyOf = ({ struckCell, steps }) =>
  steps?.map(({ technique, cells, digits }) => `${technique} ${digits} in ${cells}`).join('; ') ??
  `struck in ${struckCell}`;

/**
 * Gives the `game` and the `hint` with its `page`. A hint is counted once, and opens again where it
 * was left. A wrong digit is marked on the grid already, so pointing at it is free.
 */
export const startReading = (game, found) => {
  if (found.wrongCell !== undefined) return { game, hint: { ...found, page: 0 } };
  const key = keyOf(found);
  if (game.lastHint?.key === key) return turnToPage(game, found, game.lastHint.page);
  return turnToPage({ ...game, hintsUsed: game.hintsUsed + 1 }, found, 0);
};

export const lastPageOf = ({ steps }) => (steps ? steps.length * PAGES_PER_STEP - 1 : 0);

export const turnToPage = (game, hint, wanted) => {
  const page = Math.max(0, Math.min(wanted, lastPageOf(hint)));
  return { game: { ...game, lastHint: { key: keyOf(hint), page } }, hint: { ...hint, page } };
};

export const placeInHint = ({ page }) => ({
  stepIndex: Math.floor(page / PAGES_PER_STEP),
  isNudge: page % PAGES_PER_STEP === 0,
});

/** The steps that eliminate something, among those whose explanation has been reached. */
export const patternsShown = ({ steps = [], page }) =>
  steps.slice(0, Math.ceil(page / PAGES_PER_STEP)).filter(({ placement }) => !placement);
