import { createContext, useContext, useLayoutEffect, useMemo, useReducer, useState } from 'react';
import { NOTHING_SAVED } from '../games/progress/saved.js';
import { ACTION_TYPES, reduce } from '../games/reducer.js';
import { currentMoment } from '../services/clock.js';
import { keyedBy } from '../utils/collections.js';

const PARTS = Object.keys(NOTHING_SAVED);

// A context for each part, so that a move renders only what shows a game.
const PART_CONTEXTS = keyedBy(PARTS, () => createContext(null));
const SessionContext = createContext(null);
const ActionsContext = createContext(null);
const StoredContext = createContext(true);

/** One part of the saved progress, such as `settings` or `dailies`. */
export const useSaved = (part) => useContext(PART_CONTEXTS[part]);

/** The board that is open, or null. */
export const useSession = () => useContext(SessionContext);

/** A stable function for each of the reducer's actions. */
export const useActions = () => useContext(ActionsContext);

/** False while some progress is only in memory. */
export const useIsStored = () => useContext(StoredContext);

/** While `isFrozen`, its children keep the saved games as they were, so no move renders them. */
export const FrozenGames = ({ isFrozen, children }) => {
  const Games = PART_CONTEXTS.games;
  const games = useSaved('games');
  const [shown, setShown] = useState(games);
  if (!isFrozen && shown !== games) setShown(games);
  return <Games value={shown}>{children}</Games>;
};

export const ProgressProvider = ({ vault, children }) => {
  const [{ saved, session }, dispatch] = useReducer(reduce, {
    saved: vault.latest(),
    session: null,
  });
  const [isStored, setIsStored] = useState(true);

  // A layout effect, so that the write starts before the move is even drawn.
  useLayoutEffect(() => {
    vault.save(saved).then(setIsStored);
  }, [vault, saved]);

  const actions = useMemo(() => {
    const bound = keyedBy(
      ACTION_TYPES,
      (type) => (details) => dispatch({ ...details, type, moment: currentMoment() }),
    );
    const resetProgress = () => {
      vault.dropLeftovers();
      bound.resetProgress();
    };
    return { ...bound, resetProgress };
  }, [vault]);

  const withParts = PARTS.reduce((inner, part) => {
    const Part = PART_CONTEXTS[part];
    return <Part value={saved[part]}>{inner}</Part>;
  }, children);

  return (
    <ActionsContext value={actions}>
      <StoredContext value={isStored}>
        <SessionContext value={session}>{withParts}</SessionContext>
      </StoredContext>
    </ActionsContext>
  );
};
