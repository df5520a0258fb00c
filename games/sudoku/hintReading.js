// How far a player has read a Hint. Each step has two pages: its nudge, then its explanation.
const PAGES_PER_STEP = 2;

/** Two hints with one key tell the player the same. */
const keyOf = ({ steps }) =>
  steps.map(({ technique, cells, digits }) => `${technique} ${digits} in ${cells}`).join('; ');

const counted = (game) => ({ ...game, hintsUsed: game.hintsUsed + 1 });

export const lastPageOf = ({ steps }) => (steps ? steps.length * PAGES_PER_STEP - 1 : 0);

export const turnToPage = (game, hint, wanted) => {
  const page = Math.max(0, Math.min(wanted, lastPageOf(hint)));
  const read = hint.steps ? { ...game, lastHint: { key: keyOf(hint), page } } : game;
  return { game: read, hint: { ...hint, page } };
};

/**
 * Gives the `game` and the `hint` with its `page`. A hint is counted once, and opens again where it
 * was left. A wrong digit is marked on the grid already, so pointing at it is free.
 */
export const startReading = (game, hint) => {
  const { steps, struckCell } = hint;
  if (steps) {
    const isKnown = game.lastHint?.key === keyOf(hint);
    return isKnown
      ? turnToPage(game, hint, game.lastHint.page)
      : turnToPage(counted(game), hint, 0);
  }
  const isFree = struckCell === undefined || struckCell === game.hintedStrike;
  return turnToPage(isFree ? game : { ...counted(game), hintedStrike: struckCell }, hint, 0);
};

export const placeInHint = ({ page }) => ({
  stepIndex: Math.floor(page / PAGES_PER_STEP),
  isNudge: page % PAGES_PER_STEP === 0,
});

/** The steps that eliminate something, among those whose explanation has been reached. */
export const patternsShown = ({ steps = [], page }) =>
  steps.slice(0, Math.ceil(page / PAGES_PER_STEP)).filter(({ placement }) => !placement);
