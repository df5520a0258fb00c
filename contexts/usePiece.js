import { useEffect, useState } from 'react';

/** Fetches a piece if it has not arrived. `failure` is null, or `{ retry }` after a failed try. */
const usePiece = (piece) => {
  const value = piece.get();
  const [tries, setTries] = useState(1);
  const [{ failure }, setOutcome] = useState({ failure: null });

  useEffect(() => {
    if (value) return undefined;
    let isWanted = true;
    const settle = (outcome) => isWanted && setOutcome(outcome);
    piece.load().then(
      () => settle({ failure: null }),
      () => settle({ failure: { piece, retry: () => setTries(tries + 1) } }),
    );
    return () => {
      isWanted = false;
    };
  }, [piece, value, tries]);

  return { value, failure: !value && failure?.piece === piece ? failure : null };
};

export default usePiece;
