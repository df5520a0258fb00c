import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { NOTHING_SAVED } from '../games/progress/saved.js';
import { ACTION_TYPES, reduce } from '../games/reducer.js';
import { currentMoment } from '../services/clock.js';
import { keyedBy } from '../utils/collections.js';

const RETRY_MS = 10_000;

const PARTS = Object.keys(NOTHING_SAVED);

// A context for each part, so that a move renders only what shows a game.
const PART_CONTEXTS = keyedBy(PARTS, () => createContext(null));
// Screens get the games from FrozenGames. It reads them from a context of its own, because React
// renders the readers of a changed context even where an inner provider holds it steady.
const ROOT_CONTEXTS = { ...PART_CONTEXTS, games: createContext(null) };
const SessionContext = createContext(null);
const ActionsContext = createContext(null);
const StoreContext = createContext(null);

/** One part of the saved progress, such as `settings` or `dailies`. */
export const useSaved = (part) => useContext(PART_CONTEXTS[part]);

/** The board that is open, or null. */
export const useSession = () => useContext(SessionContext);

/** A stable function for each of the reducer's actions. */
export const useActions = () => useContext(ActionsContext);

/** The ProgressStore: see services/storage/progressStore.js. */
export const useProgressStore = () => useContext(StoreContext);

/** The store's `isSaved` and `readProblem`, kept up to date. */
export const useSaveStatus = () => {
  const store = useProgressStore();
  return {
    isSaved: useSyncExternalStore(store.subscribe, store.isSaved),
    readProblem: useSyncExternalStore(store.subscribe, store.readProblem),
  };
};

/** While `isFrozen`, its children keep the saved games as they were, so no move renders them. */
export const FrozenGames = ({ isFrozen, children }) => {
  const Games = PART_CONTEXTS.games;
  const games = useContext(ROOT_CONTEXTS.games);
  const [shown, setShown] = useState(games);
  if (!isFrozen && shown !== games) setShown(games);
  return <Games value={shown}>{children}</Games>;
};

/** While something is unsaved, tries again on a timer and whenever the app leaves or returns. */
const useRetries = (store) => {
  const isSaved = useSyncExternalStore(store.subscribe, store.isSaved);
  useEffect(() => {
    if (isSaved) return undefined;
    const timer = setInterval(store.retry, RETRY_MS);
    const subscription = AppState.addEventListener('change', store.retry);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [store, isSaved]);
};

export const ProgressProvider = ({ store, children }) => {
  const [{ saved, session }, dispatch] = useReducer(reduce, {
    saved: store.latest(),
    session: null,
  });
  const actions = useMemo(
    () =>
      keyedBy(
        ACTION_TYPES,
        (type) => (details) => dispatch({ ...details, type, moment: currentMoment() }),
      ),
    [],
  );

  // The last progress that the reducer and the store both had. Whichever changes tells the other.
  const shared = useRef(saved);

  // A layout effect, so that the write starts before the move is even drawn.
  useLayoutEffect(() => {
    if (saved === shared.current) return;
    shared.current = saved;
    store.save(saved);
  }, [store, saved]);

  useLayoutEffect(
    () =>
      store.subscribe(() => {
        if (store.latest() === shared.current) return;
        shared.current = store.latest();
        actions.replaceSaved({ saved: store.latest() });
      }),
    [store, actions],
  );

  useRetries(store);

  const withParts = PARTS.reduce((inner, part) => {
    const Part = ROOT_CONTEXTS[part];
    return <Part value={saved[part]}>{inner}</Part>;
  }, children);

  return (
    <ActionsContext value={actions}>
      <StoreContext value={store}>
        <SessionContext value={session}>{withParts}</SessionContext>
      </StoreContext>
    </ActionsContext>
  );
};
