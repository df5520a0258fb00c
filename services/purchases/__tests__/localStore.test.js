import { memoryDisk } from '../../storage/__tests__/support/disk.js';
import { STORE_DEADLINE_MS } from '../deadline.js';
import { LEDGER_KEY, SIMULATION_KEY, createLocalStore } from '../localStore.js';
import { CALLS, testStoreContract } from './support/contract.js';

let disk;
let store;

const simulate = (what) => disk.setItem(SIMULATION_KEY, what);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00Z') });
  disk = memoryDisk();
  store = createLocalStore({ disk });
});
afterEach(() => jest.useRealTimers());

testStoreContract(() => ({
  store,
  reinstall: () => createLocalStore({ disk }),
  passExpiry: ({ expiresAt }) => jest.setSystemTime(Date.parse(expiresAt)),
  setDeviceClock: (instant) => jest.setSystemTime(instant),
  allowRenewal: () => simulate('renewal'),
  cancelPayments: () => simulate('cancel'),
  disconnect: () => simulate('error'),
  reconnect: () => simulate(''),
}));

test('it sells the products that it is given', async () => {
  const products = [{ productId: 'yearly', price: '9,99 €', months: 12 }];
  expect(await createLocalStore({ disk, products }).getProducts()).toEqual([
    { productId: 'yearly', price: '9,99 €' },
  ]);
});

test('its plans last a calendar month and a calendar year', async () => {
  expect([await store.buy('monthly'), await store.buy('yearly')]).toMatchObject([
    { expiresAt: '2027-02-06T12:00:00.000Z' },
    { expiresAt: '2028-01-06T12:00:00.000Z' },
  ]);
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
