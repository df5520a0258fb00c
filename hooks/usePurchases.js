import { useState } from 'react';
import { useActions } from '../contexts/ProgressContext.js';
import { withDeadline } from '../services/purchases/deadline.js';
import { purchaseStore } from '../services/purchases/purchaseStore.js';

/** Buying and restoring. `status` names the `premium.status` text that tells how the last went. */
const usePurchases = () => {
  const { addPurchases } = useActions();
  const [status, setStatus] = useState(null);

  const ask = async (request, { some, none }) => {
    setStatus('waiting');
    try {
      const purchases = await request();
      addPurchases({ purchases });
      setStatus(purchases.length ? some : none);
    } catch {
      setStatus('unavailable');
    }
  };

  return {
    status,
    isWaiting: status === 'waiting',
    // No deadline: the player may take minutes over the store's own payment sheet.
    buy: (productId) =>
      ask(async () => [await purchaseStore.buy(productId)].filter(Boolean), {
        some: 'bought',
        none: 'cancelled',
      }),
    restore: () =>
      ask(() => withDeadline(purchaseStore.restore()), { some: 'restored', none: 'nothing' }),
  };
};

export default usePurchases;
