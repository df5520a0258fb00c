import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const GRACE_MS = 3 * millisecondsInDay;

/** `premium` says only that something was once bought. `hasPremium` says whether it holds now. */
export const NO_ENTITLEMENT = {
  premium: false,
  productId: null,
  expiresAt: null,
  lifetime: false,
  lastVerifiedAt: null,
};

const endOf = ({ lifetime, expiresAt }) => {
  if (lifetime) return Infinity;
  return expiresAt ? Date.parse(expiresAt) : -Infinity;
};

export const hasPremium = (entitlement, now) => now < endOf(entitlement) + GRACE_MS;

/** Takes the purchase that lasts longest. No answer from a store can shorten access. */
export const withPurchases = (entitlement, purchases, now) =>
  purchases.reduce(
    (held, { productId, expiresAt, lifetime }) =>
      endOf({ lifetime, expiresAt }) < endOf(held)
        ? held
        : {
            premium: true,
            productId,
            expiresAt,
            lifetime,
            lastVerifiedAt: new Date(now).toISOString(),
          },
    entitlement,
  );

export const isDueVerification = ({ expiresAt, lastVerifiedAt }, now) =>
  expiresAt !== null && Math.abs(now - Date.parse(lastVerifiedAt)) > millisecondsInHour;
