import {
  NO_ENTITLEMENT,
  hasPremium,
  isDueVerification,
  isOnSale,
  planPhase,
  playsAsPremium,
  withLapseSettled,
  withLapseTold,
  withPurchases,
  withStoreList,
} from '../entitlement.js';

const NOW = Date.parse('2027-01-06T12:00Z');
const IN_GRACE = Date.parse('2027-02-07T12:00Z');
const AFTER_GRACE = Date.parse('2027-02-09T12:00Z');
const monthly = (expiresAt) => ({ productId: 'monthly', expiresAt, lifetime: false });
const YEARLY = { productId: 'yearly', expiresAt: '2028-01-06T12:00Z', lifetime: false };
const LIFETIME = { productId: 'lifetime', expiresAt: null, lifetime: true };
const holding = (purchase) => withPurchases(NO_ENTITLEMENT, NOW, [purchase]);
const subscribed = holding(monthly('2027-02-06T12:00Z'));
const ended = withStoreList(subscribed, IN_GRACE, []);

test('there is no Premium without a purchase', () => {
  expect(hasPremium(NO_ENTITLEMENT, NOW)).toBe(false);
  expect(withStoreList(NO_ENTITLEMENT, NOW, [])).toBe(NO_ENTITLEMENT);
});

test('a subscription holds until three days after it expires, even once it has ended', () => {
  for (const entitlement of [subscribed, ended]) {
    expect(hasPremium(entitlement, AFTER_GRACE - 1)).toBe(true);
    expect(hasPremium(entitlement, AFTER_GRACE)).toBe(false);
  }
});

test('a plan is called ended only when the store has said so', () => {
  expect([NOW, IN_GRACE, AFTER_GRACE].map((now) => planPhase(subscribed, now))).toEqual([
    'paid',
    'unconfirmed',
    'lapsed',
  ]);
  expect(planPhase(ended, IN_GRACE)).toBe('ended');
});

test('a confirmed renewal moves the end on', () => {
  const renewed = withStoreList(ended, IN_GRACE, [monthly('2027-03-06T12:00Z')]);
  expect(planPhase(renewed, AFTER_GRACE)).toBe('paid');
  expect(hasPremium(renewed, Date.parse('2027-03-08T12:00Z'))).toBe(true);
});

test('no answer from a store shortens access', () => {
  const forLife = withStoreList(subscribed, NOW, [LIFETIME, monthly('2027-03-06T12:00Z')]);
  expect(hasPremium(withStoreList(forLife, NOW, []), Date.parse('2127-01-01'))).toBe(true);
  expect(withStoreList(subscribed, NOW, [])).toBe(subscribed);
  expect(withStoreList(subscribed, NOW, [monthly('2027-01-07T12:00Z')])).toBe(subscribed);
});

test('a lapse that the store has confirmed outlasts a clock set back, but not a new purchase', () => {
  const lapsed = withLapseSettled(ended, AFTER_GRACE);
  expect([NOW, IN_GRACE].map((now) => hasPremium(lapsed, now))).toEqual([false, false]);
  expect(hasPremium(withPurchases(lapsed, NOW, [monthly('2027-02-01T12:00Z')]), NOW)).toBe(true);
});

test('a clock that runs ahead costs a paid plan nothing, whether or not the store answers', () => {
  const wrongTime = Date.parse('2030-01-01');
  const yearly = holding(YEARLY);
  for (const entitlement of [yearly, withStoreList(yearly, wrongTime, [YEARLY])]) {
    const afterwards = withLapseTold(withLapseSettled(entitlement, wrongTime), wrongTime);
    expect(planPhase(afterwards, NOW)).toBe('paid');
  }
});

test('the Board keeps Premium’s rules until the player is told of the lapse', () => {
  expect(playsAsPremium(ended, AFTER_GRACE)).toBe(true);
  expect(playsAsPremium(withLapseTold(ended, AFTER_GRACE), AFTER_GRACE)).toBe(false);
});

test.each([
  ['nothing', NO_ENTITLEMENT, ['monthly', 'yearly', 'lifetime']],
  ['Monthly', subscribed, ['yearly', 'lifetime']],
  ['Yearly', holding(YEARLY), ['lifetime']],
  ['Lifetime', holding(LIFETIME), []],
  ['an ended plan', ended, ['monthly', 'yearly', 'lifetime']],
])('with %s, only the plans that add something are on sale', (_, entitlement, expected) => {
  const plans = ['monthly', 'yearly', 'lifetime'];
  expect(plans.filter((plan) => isOnSale(plan, entitlement, NOW))).toEqual(expected);
});

test('only a subscription is verified, and at most hourly', () => {
  const later = NOW + 2 * 3_600_000;
  expect([NOW, later].map((now) => isDueVerification(subscribed, now))).toEqual([false, true]);
  expect(isDueVerification(holding(LIFETIME), later)).toBe(false);
  expect(isDueVerification(NO_ENTITLEMENT, later)).toBe(false);
});
