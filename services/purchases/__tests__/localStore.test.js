import { memoryDisk } from '../../storage/__tests__/support/disk.js';
import { STORE_DEADLINE_MS } from '../deadline.js';
import { LEDGER_KEY, SIMULATION_KEY, createLocalStore } from '../localStore.js';

const CALLS = ['getProducts', 'buy', 'restore', 'verify'];

let disk;
let store;

const simulate = (what) => disk.setItem(SIMULATION_KEY, what);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00Z') });
  disk = memoryDisk();
  store = createLocalStore({ disk });
});
afterEach(() => jest.useRealTimers());

test('it sells three products, or those that it is given', async () => {
  const ids = (await store.getProducts()).map(({ productId }) => productId);
  expect(ids).toEqual(['monthly', 'yearly', 'lifetime']);
  const products = [{ productId: 'yearly', price: '9,99 €', months: 12 }];
  expect(await createLocalStore({ disk, products }).getProducts()).toEqual([
    { productId: 'yearly', price: '9,99 €' },
  ]);
});

test('purchases are restored for as long as they last', async () => {
  const monthly = await store.buy('monthly');
  const lifetime = await store.buy('lifetime');
  expect(monthly).toEqual({
    productId: 'monthly',
    expiresAt: '2027-02-06T12:00:00.000Z',
    lifetime: false,
  });
  expect(lifetime).toEqual({ productId: 'lifetime', expiresAt: null, lifetime: true });
  expect(await createLocalStore({ disk }).restore()).toEqual([monthly, lifetime]);
  jest.setSystemTime(Date.parse('2027-02-07'));
  expect(await store.restore()).toEqual([lifetime]);
});

test('a simulated renewal moves an expired subscription on', async () => {
  await store.buy('monthly');
  jest.setSystemTime(Date.parse('2027-02-07T12:00Z'));
  await simulate('renewal');
  expect(await store.verify()).toMatchObject([{ expiresAt: '2027-03-07T12:00:00.000Z' }]);
});

test('a cancelled purchase buys nothing', async () => {
  await simulate('cancel');
  expect([await store.buy('yearly'), await store.restore()]).toEqual([null, []]);
});

test.each([
  ['error', 'could not be reached'],
  ['refusal', 'refused'],
  ['timeout', 'did not answer'],
])('every call fails in a simulated %s', async (what, message) => {
  await simulate(what);
  const failures = CALLS.map((call) => expect(store[call]('yearly')).rejects.toThrow(message));
  await jest.advanceTimersByTimeAsync(STORE_DEADLINE_MS);
  await Promise.all(failures);
});

test('a damaged ledger does not stop the store selling', async () => {
  await disk.setItem(LEDGER_KEY, '[{');
  expect([await store.buy('lifetime')]).toEqual(await store.restore());
});
