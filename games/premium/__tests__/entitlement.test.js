import { NO_ENTITLEMENT, hasPremium, isDueVerification, withPurchases } from '../entitlement.js';

const NOW = Date.parse('2027-01-06T12:00Z');
const monthly = (expiresAt) => ({ productId: 'monthly', expiresAt, lifetime: false });
const LIFETIME = { productId: 'lifetime', expiresAt: null, lifetime: true };
const subscribed = withPurchases(NO_ENTITLEMENT, [monthly('2027-02-06T12:00Z')], NOW);

test('there is no Premium without a purchase', () => {
  expect(hasPremium(NO_ENTITLEMENT, NOW)).toBe(false);
});

test('a subscription holds until three days after it expires', () => {
  expect(hasPremium(subscribed, Date.parse('2027-02-09T11:59Z'))).toBe(true);
  expect(hasPremium(subscribed, Date.parse('2027-02-09T12:00Z'))).toBe(false);
});

test('a confirmed renewal moves the end on', () => {
  const renewed = withPurchases(subscribed, [monthly('2027-03-06T12:00Z')], NOW);
  expect(hasPremium(renewed, Date.parse('2027-03-08T12:00Z'))).toBe(true);
});

test('no answer from a store shortens access', () => {
  const forLife = withPurchases(subscribed, [LIFETIME, monthly('2027-03-06T12:00Z')], NOW);
  expect(hasPremium(forLife, Date.parse('2127-01-01'))).toBe(true);
  expect(withPurchases(subscribed, [], NOW)).toBe(subscribed);
  expect(withPurchases(subscribed, [monthly('2027-01-07T12:00Z')], NOW)).toBe(subscribed);
});

test('only a subscription is verified, and at most hourly', () => {
  const later = NOW + 2 * 3_600_000;
  expect([NOW, later].map((now) => isDueVerification(subscribed, now))).toEqual([false, true]);
  expect(isDueVerification(withPurchases(NO_ENTITLEMENT, [LIFETIME], NOW), later)).toBe(false);
  expect(isDueVerification(NO_ENTITLEMENT, later)).toBe(false);
});
