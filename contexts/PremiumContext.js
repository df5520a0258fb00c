import { createContext, useCallback, useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { isPremiumLocked } from '../games/modes.js';
import { hasPremium, isDueVerification, planPhase } from '../games/premium/entitlement.js';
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

export const usePlanPhase = () => planPhase(useSaved('entitlement'), useClock().now);

/** Gives a function that asks the store about the subscription, if that is due. */
export const useVerifyPlan = () => {
  const isDue = isDueVerification(useSaved('entitlement'), useClock().now);
  const { takeStoreList } = useActions();

  return useCallback(async () => {
    if (!isDue) return;
    try {
      takeStoreList({ purchases: await purchaseStore.verify() });
    } catch {
      // The saved entitlement stays in force.
    }
  }, [isDue, takeStoreList]);
};

export const PremiumProvider = ({ children }) => {
  const { now, today } = useClock();
  const entitlement = useSaved('entitlement');
  const { settleLapse } = useActions();
  const phase = usePlanPhase();
  const verifyPlan = useVerifyPlan();

  // A check that failed is repeated each day, as the plan runs out, and whenever the app wakes.
  useEffect(() => {
    verifyPlan();
    const waking = AppState.addEventListener('change', (to) => to === 'active' && verifyPlan());
    return () => waking.remove();
  }, [verifyPlan, today, phase]);

  useEffect(() => {
    if (phase === 'lapsed') settleLapse();
  }, [phase, entitlement, settleLapse]);

  return <PremiumContext value={hasPremium(entitlement, now)}>{children}</PremiumContext>;
};
