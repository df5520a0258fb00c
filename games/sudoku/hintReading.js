// How far a player has read a Hint. Each step has two pages: its nudge, then its explanation.
const PAGES_PER_STEP = 2;

// More than any board takes to solve by hints, and few enough to keep a saved game small.
const MOST_HINTS_KEPT = 100;

/** Two hints with one key tell the player the same. */
const keyOf = ({ steps, struckCell }) =>
  steps?.map(({ technique, cells, digits }) => `${technique} ${digits} in ${cells}`).join('; ') ??
  `struck in ${struckCell}`;

export const lastPageOf = ({ steps }) => (steps ? steps.length * PAGES_PER_STEP - 1 : 0);

/** Gives the `game` and the `hint` with its `page`. A hint is counted when it is first read. */
export const turnToPage = (game, hint, wanted) => {
  const page = Math.max(0, Math.min(wanted, lastPageOf(hint)));
  const key = keyOf(hint);
  const others = game.hintsRead.filter((read) => read.key !== key);
  const isNew = others.length === game.hintsRead.length;
  return {
    game: {
      ...game,
      hintsRead: [...others, { key, page }].slice(-MOST_HINTS_KEPT),
      hintsUsed: game.hintsUsed + (isNew ? 1 : 0),
    },
    hint: { ...hint, page },
  };
};

/** Opens a hint where it was left. A wrong digit is marked already, so pointing at it is free. */
export const startReading = (game, hint) => {
  if (hint.wrongCell !== undefined) return { game, hint: { ...hint, page: 0 } };
  const key = keyOf(hint);
  return turnToPage(game, hint, game.hintsRead.find((read) => read.key === key)?.page ?? 0);
};

export const placeInHint = ({ page }) => ({
  stepIndex: Math.floor(page / PAGES_PER_STEP),
  isNudge: page % PAGES_PER_STEP === 0,
});

/** The steps that eliminate something, among those whose explanation has been reached. */
export const patternsShown = ({ steps = [], page }) =>
  steps.slice(0, Math.ceil(page / PAGES_PER_STEP)).filter(({ placement }) => !placement);
