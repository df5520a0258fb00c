import { useEffect, useState } from 'react';
import { useVerifyPlan } from '../contexts/PremiumContext.js';
import { withDeadline } from '../services/purchases/deadline.js';
import { purchaseStore } from '../services/purchases/purchaseStore.js';
import useIsForeground from './useIsForeground.js';

const WAITING = { products: [], status: 'waiting' };

/**
 * The store's products, or a `premium.status` that says why there are none. It asks again when the
 * app returns to the foreground, and on `tryAgain`.
 */
const useProducts = () => {
  const [offer, setOffer] = useState(WAITING);
  const [tries, setTries] = useState(0);
  const isForeground = useIsForeground();
  const verifyPlan = useVerifyPlan();

  useEffect(() => {
    if (!isForeground) return undefined;
    let isLatest = true;
    withDeadline(purchaseStore.getProducts())
      .catch(() => [])
      .then((products) => {
        if (isLatest) setOffer({ products, status: products.length ? null : 'unavailable' });
      });
    return () => {
      isLatest = false;
    };
  }, [isForeground, tries]);

  // A store that answers may have a renewal to tell of, which must not be sold again.
  const isStoreUp = offer.products.length > 0;
  useEffect(() => {
    if (isStoreUp) verifyPlan();
  }, [isStoreUp, verifyPlan]);

  const tryAgain = () => {
    setOffer(WAITING);
    setTries(tries + 1);
  };

  return { ...offer, tryAgain };
};

export default useProducts;
