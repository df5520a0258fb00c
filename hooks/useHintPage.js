import { useMemo } from 'react';
import { useSession } from '../contexts/ProgressContext.js';
import { hintPage } from '../games/lessons/hintPage.js';

/** What the open hint shows now, or null. */
const useHintPage = () => {
  const { hint, game } = useSession();
  return useMemo(() => hint && hintPage(hint, game.cells), [hint, game.cells]);
};

export default useHintPage;
