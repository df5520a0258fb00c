import { screen } from '@testing-library/react-native';
import { LEVEL_REFS, levelPuzzle } from '../games/campaign/packs.js';
import { STORE_DEADLINE_MS } from '../services/purchases/deadline.js';
import { SIMULATION_KEY } from '../services/purchases/localStore.js';
import {
  board,
  element,
  isShown,
  launch,
  makeMistakes,
  relaunch,
  sleepUntil,
  tap,
  taughtPlayer,
  wait,
} from './support/app.js';
import { device } from './support/device.js';

const simulate = (what) => device.disk.setItem(SIMULATION_KEY, what);

const plansOnSale = () => screen.queryAllByText(/\$\d/).map(({ props }) => props.children);

/** Buys Monthly on 6 January by way of a locked theme, and goes back to Settings. */
const subscribeInTwilight = async (player) => {
  await launch(player);
  await tap('home-settings', 'theme-twilight', 'product-monthly', 'premium-buy', 'back');
};

describe('buying', () => {
  test('shows the store’s three prices, and that nothing is charged', async () => {
    await launch();
    await tap('home-settings', 'settings-premium');
    expect(plansOnSale()).toEqual(['Monthly · $1.99', 'Yearly · $11.99', 'Lifetime · $24.99']);
    expect(screen.getByText(/test store/)).toBeOnTheScreen();
  });

  test('shows the plan’s date, and leaves on sale only what would add to it', async () => {
    await launch();
    await tap('home-settings', 'settings-premium', 'product-yearly', 'premium-buy');
    expect(element('premium-active')).toHaveTextContent(/paid until 6 January 2028/);
    expect(plansOnSale()).toEqual(['Lifetime · $24.99']);
    expect(element('premium-buy')).toBeDisabled();
    await tap('product-lifetime', 'premium-buy');
    expect(plansOnSale()).toEqual([]);
  });

  test('applies the locked theme that led to it', async () => {
    await subscribeInTwilight();
    expect(element('theme-twilight')).toBeChecked();
  });

  test('later on leaves alone a locked theme that was only looked at', async () => {
    await launch();
    await tap('home-settings', 'theme-paper', 'theme-twilight', 'back');
    await tap('settings-premium', 'premium-buy', 'back');
    expect(element('theme-paper')).toBeChecked();
  });

  test('unlocks nothing if it is cancelled, nor does restoring no purchase', async () => {
    await launch();
    await simulate('cancel');
    await tap('home-settings', 'settings-premium', 'premium-buy');
    expect(element('store-status')).toHaveTextContent('The purchase was canceled.');
    await tap('premium-restore');
    expect(element('store-status')).toHaveTextContent('There is no purchase to restore.');
    expect(isShown('premium-active')).toBe(false);
  });

  test('leaves no word in Settings that there is nothing to restore', async () => {
    await launch();
    await tap('home-settings', 'settings-restore');
    expect(element('store-status')).toHaveTextContent('There is no purchase to restore.');
    await tap('settings-premium', 'premium-buy', 'back');
    expect(isShown('store-status')).toBe(false);
    expect(element('settings-premium')).toHaveTextContent(/Premium is active/);
  });
});

describe('a store that is down', () => {
  test.each(['timeout', 'error', 'refusal'])(
    'on a %s sells nothing, and what was bought holds',
    async (fault) => {
      await launch(taughtPlayer().buysPremium());
      await simulate(fault);
      await tap('home-settings', 'settings-premium');
      await wait(STORE_DEADLINE_MS);
      expect(element('store-status')).toHaveTextContent('Store unavailable, try later');
      expect(element('premium-buy')).toBeDisabled();
      expect(element('premium-restore')).toBeDisabled();
      expect(isShown('premium-active')).toBe(true);
    },
  );

  test.each([
    ['Try again', () => tap('premium-retry')],
    ['returning to the app', () => sleepUntil('2027-02-20T12:05Z')],
  ])('is asked afresh for its plans and for a renewal, on %s', async (_, askAgain) => {
    await subscribeInTwilight();
    await simulate('error');
    await sleepUntil('2027-02-20T12:00Z');
    await tap('settings-premium');
    expect(isShown('premium-active')).toBe(false);
    await simulate('renewal');
    await askAgain();
    expect([isShown('premium-active'), isShown('store-status')]).toEqual([true, false]);
    expect(element('premium-restore')).toBeEnabled();
  });

  test('is asked for a renewal on returning to any screen', async () => {
    await subscribeInTwilight();
    await simulate('error');
    await sleepUntil('2027-02-20T12:00Z');
    await simulate('renewal');
    await sleepUntil('2027-02-20T12:05Z');
    expect(element('theme-twilight')).toBeChecked();
  });
});

describe('a plan that runs out', () => {
  test('lasts through three days of grace, and then its theme falls back to warm light', async () => {
    await subscribeInTwilight();
    await simulate('error');
    await sleepUntil('2027-02-09T11:00Z');
    expect(element('theme-twilight')).toBeChecked();
    expect(element('settings-premium')).toHaveTextContent(/not confirmed.*stops on 9 February/);
    await sleepUntil('2027-02-09T13:00Z');
    expect(element('theme-warmLight')).toBeChecked();
  });

  test('says on Restore that it has ended and when access stops, and can be renewed', async () => {
    await subscribeInTwilight();
    await sleepUntil('2027-02-07T12:00Z');
    await tap('settings-restore');
    expect(element('store-status')).toHaveTextContent(/Your plan has ended/);
    await tap('settings-renew');
    expect(element('premium-ended')).toHaveTextContent(/has ended.*stops on 9 February 2027/);
    expect(element('premium-buy')).toHaveTextContent('Renew');
    await tap('premium-buy');
    expect(element('premium-active')).toHaveTextContent(/paid until 7 March 2027/);
  });

  test('stays lapsed when the clock is set back, once the store has said that it ended', async () => {
    await subscribeInTwilight();
    await sleepUntil('2027-02-20T12:00Z');
    await sleepUntil('2027-01-20T12:00Z');
    await relaunch();
    await tap('home-settings', 'settings-restore');
    expect(element('theme-warmLight')).toBeChecked();
    expect(element('settings-premium')).toHaveTextContent(/stopped on 9 February 2027/);
  });
});

describe('a lapse under a half-played level', () => {
  const LAPSE = '2027-01-06T12:00:30Z';
  const subscriber = () =>
    taughtPlayer().buysPremium({
      productId: 'monthly',
      expiresAt: '2027-01-03T12:00:30Z',
      lifetime: false,
    });

  test('in pack 5 is told, and the board is whole after renewing', async () => {
    const player = subscriber();
    for (const ref of LEVEL_REFS.slice(0, 60)) player.solvesQuickly(ref);
    await launch(player.opens('p5-l1').fillsAllBut(9).errs(5));
    await tap('home-continue');
    await sleepUntil(LAPSE);
    expect(element('lapse-sheet')).toHaveTextContent(/Premium has ended.*This board is saved/);
    await tap('lapse-close', 'home-continue', 'premium-buy', 'back', 'home-continue');
    expect([board(), isShown('lapse-sheet')]).toEqual([player.game.cells, false]);
  });

  test('lets no slip fail it until the player has been told', async () => {
    await launch(subscriber().opens('p1-l1').errs(5));
    await tap('home-continue');
    // The screen does not notice until the minute turns.
    jest.setSystemTime(Date.parse(LAPSE));
    await makeMistakes(levelPuzzle('p1-l1'), 1);
    expect(isShown('failure-sheet')).toBe(false);

    await wait(60_000);
    expect(element('lapse-sheet')).toHaveTextContent(/1 more mistake fails this level/);
    await tap('lapse-close');
    await makeMistakes(levelPuzzle('p1-l1'), 1);
    expect(isShown('failure-sheet')).toBe(true);
  });

  test('while the app is closed is told once, on the level and not on a daily', async () => {
    jest.setSystemTime(Date.parse(LAPSE));
    await launch(subscriber().opens('p1-l1').errs(1));
    await tap('home-daily');
    expect(isShown('lapse-sheet')).toBe(false);
    await tap('back', 'home-continue');
    expect(element('lapse-sheet')).toHaveTextContent(/2 more mistakes fail this level/);
    await tap('lapse-close');
    await relaunch();
    await tap('home-continue');
    expect(isShown('lapse-sheet')).toBe(false);
  });
});
