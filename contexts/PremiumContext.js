import { createContext, useContext, useEffect } from 'react';
import { isPremiumLocked } from '../games/modes.js';
import { hasPremium, isDueVerification } from '../games/premium/entitlement.js';
import { purchaseStore } from '../services/purchases/purchaseStore.js';
import { useClock } from './ClockContext.js';
import { useActions, useSaved } from './ProgressContext.js';

const PremiumContext = createContext(false);

export const useIsPremium = () => useContext(PremiumContext);

/** Whether only a purchase would open this board. With no board, nothing is locked. */
export const useIsPremiumLocked = (ref) => {
  const isPremium = useIsPremium();
  return Boolean(ref) && isPremiumLocked(ref, isPremium);
};

export const PremiumProvider = ({ children }) => {
  const { now, today } = useClock();
  const entitlement = useSaved('entitlement');
  const { addPurchases } = useActions();
  const isDue = isDueVerification(entitlement, now);

  // `today` repeats a check that failed. A store that fails leaves the cache in force.
  useEffect(() => {
    if (!isDue) return;
    purchaseStore.verify().then(
      (purchases) => addPurchases({ purchases }),
      () => {},
    );
  }, [isDue, today, addPurchases]);

  return <PremiumContext value={hasPremium(entitlement, now)}>{children}</PremiumContext>;
};
