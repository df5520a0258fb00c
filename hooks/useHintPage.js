import { useMemo } from 'react';
import { useSession } from '../contexts/ProgressContext.js';
import { hintPage } from '../games/lessons/hintPage.js';

/** What the open hint shows now, or null. */
const useHintPage = () => {
  const { hint, game } = useSession();
  const { cells, notes } = game;
  return useMemo(() => hint && hintPage(hint, { cells, notes }), [hint, cells, notes]);
};

export default useHintPage;
