// An Entitlement is what the app remembers of the player's best purchase:
//   premium         true from a purchase until the player has been told that it lapsed
//   productId       the plan, or null if none was ever bought
//   expiresAt       the ISO time to which a subscription is paid, or null
//   lifetime        whether the plan never ends
//   lastVerifiedAt  the ISO time at which the store last listed the plan
//   standing        `held` until the store says that the plan is over, then `ended`, and `lapsed`
//                   once the grace has run out too
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const GRACE_MS = 3 * millisecondsInDay;

// Each plan gives all that those before it do.
const PLANS = ['monthly', 'yearly', 'lifetime'];

export const NO_ENTITLEMENT = {
  premium: false,
  productId: null,
  expiresAt: null,
  lifetime: false,
  lastVerifiedAt: null,
  standing: 'held',
};

/** Of a purchase or an entitlement, in milliseconds since 1970. */
export const paidUntil = ({ lifetime, expiresAt }) => {
  if (lifetime) return Infinity;
  return expiresAt ? Date.parse(expiresAt) : -Infinity;
};

export const accessUntil = (entitlement) => paidUntil(entitlement) + GRACE_MS;

export const hasPremium = (entitlement, now) =>
  entitlement.standing !== 'lapsed' && now < accessUntil(entitlement);

/** Premium's rules stay on the Board until the player is told of a lapse, so it costs no game. */
export const playsAsPremium = (entitlement, now) =>
  entitlement.premium || hasPremium(entitlement, now);

/**
 * One of:
 *   none         nothing was ever bought
 *   paid         the plan is running
 *   unconfirmed  in the grace, with no word from the store
 *   ended        in the grace, and the store has said that the plan is over
 *   lapsed       access has stopped
 */
export const planPhase = (entitlement, now) => {
  if (!entitlement.productId) return 'none';
  if (!hasPremium(entitlement, now)) return 'lapsed';
  if (entitlement.standing === 'ended') return 'ended';
  return now < paidUntil(entitlement) ? 'paid' : 'unconfirmed';
};

export const planCovers = (heldId, productId) => PLANS.indexOf(heldId) >= PLANS.indexOf(productId);

/** A plan that would add nothing to the running one is not on sale. */
export const isOnSale = (productId, entitlement, now) =>
  planPhase(entitlement, now) !== 'paid' || !planCovers(entitlement.productId, productId);

/** Takes the purchase that lasts longest. No answer from a store can shorten access. */
export const withPurchases = (entitlement, now, purchases) =>
  purchases.reduce((held, purchase) => {
    if (held.standing === 'held' && paidUntil(purchase) < paidUntil(held)) return held;
    const { productId, expiresAt, lifetime } = purchase;
    const lastVerifiedAt = new Date(now).toISOString();
    return { premium: true, productId, expiresAt, lifetime, lastVerifiedAt, standing: 'held' };
  }, entitlement);

/** `purchases` are all that the store holds, so an expired plan that they do not renew is over. */
export const withStoreList = (entitlement, now, purchases) => {
  const { standing, expiresAt } = entitlement;
  const hasExpired = standing === 'held' && expiresAt !== null && now >= Date.parse(expiresAt);
  const unlisted = hasExpired ? { ...entitlement, standing: 'ended' } : entitlement;
  return withPurchases(unlisted, now, purchases);
};

/** Makes an ended plan's lapse final, so that setting the clock back does not undo it. */
export const withLapseSettled = (entitlement, now) =>
  entitlement.standing === 'ended' && !hasPremium(entitlement, now)
    ? { ...entitlement, standing: 'lapsed' }
    : entitlement;

export const withLapseTold = (entitlement, now) =>
  hasPremium(entitlement, now) ? entitlement : { ...entitlement, premium: false };

export const isDueVerification = ({ expiresAt, lastVerifiedAt }, now) =>
  expiresAt !== null && Math.abs(now - Date.parse(lastVerifiedAt)) > millisecondsInHour;
