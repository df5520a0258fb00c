import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { usePlanPhase } from '../contexts/PremiumContext.js';
import { useActions } from '../contexts/ProgressContext.js';
import { withDeadline } from '../services/purchases/deadline.js';
import { purchaseStore } from '../services/purchases/purchaseStore.js';

// A plan can end, or be renewed, while the words about it are still on the screen.
const statusDuring = (phase, status) => {
  if (phase === 'paid') return status === 'ended' ? null : status;
  if (status === 'nothing' && phase !== 'none') return 'ended';
  return ['bought', 'restored'].includes(status) ? null : status;
};

/**
 * Buying and restoring. `status` names the `premium.status` text that tells how the last went, until
 * the player leaves the screen.
 */
const usePurchases = () => {
  const { addPurchases, takeStoreList } = useActions();
  const phase = usePlanPhase();
  const [status, setStatus] = useState(null);
  if (statusDuring(phase, status) !== status) setStatus(statusDuring(phase, status));
  useFocusEffect(useCallback(() => setStatus(null), []));

  const report = async (request) => {
    setStatus('waiting');
    try {
      await request();
    } catch {
      setStatus('unavailable');
    }
  };

  // No deadline: the player may take minutes over the store's own payment sheet.
  const buy = (productId) =>
    report(async () => {
      const purchase = await purchaseStore.buy(productId);
      if (!purchase) return setStatus('cancelled');
      addPurchases({ purchases: [purchase] });
      setStatus(purchase.productId === productId ? 'bought' : 'restored');
    });

  const restore = () =>
    report(async () => {
      const purchases = await withDeadline(purchaseStore.restore());
      takeStoreList({ purchases });
      setStatus(purchases.length ? 'restored' : 'nothing');
    });

  return { status, isWaiting: status === 'waiting', buy, restore };
};

export default usePurchases;
