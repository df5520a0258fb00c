import { useEffect, useState } from 'react';
import { withDeadline } from '../services/purchases/deadline.js';
import { purchaseStore } from '../services/purchases/purchaseStore.js';

/** The store's products, or a `premium.status` that says why there are none. */
const useProducts = () => {
  const [offer, setOffer] = useState({ products: [], status: 'waiting' });

  useEffect(() => {
    withDeadline(purchaseStore.getProducts())
      .catch(() => [])
      .then((products) => setOffer({ products, status: products.length ? null : 'unavailable' }));
  }, []);

  return offer;
};

export default useProducts;
