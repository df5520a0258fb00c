import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import arabic from '../locales/ar.json' with { type: 'json' };
import german from '../locales/de.json' with { type: 'json' };
import portuguese from '../locales/pt-BR.json' with { type: 'json' };
import { STORE_DEADLINE_MS } from '../services/purchases/deadline.js';
import { SIMULATION_KEY } from '../services/purchases/localStore.js';
import {
  element,
  isShown,
  launch,
  relaunch,
  sleepUntil,
  tap,
  taughtPlayer,
  wait,
} from './support/app.js';
import { device } from './support/device.js';

const simulate = (what) => device.disk.setItem(SIMULATION_KEY, what);

const directionAround = (node) =>
  (typeof node.type === 'string' && StyleSheet.flatten(node.props.style)?.direction) ||
  directionAround(node.parent);

describe('Premium', () => {
  const subscribeInTwilight = async () => {
    await launch();
    await tap(
      'home-settings',
      'theme-twilight',
      'product-monthly',
      'premium-buy',
      'back',
      'theme-twilight',
    );
  };

  test('shows the store’s three prices, and that nothing is charged', async () => {
    await launch();
    await tap('home-settings', 'settings-premium');
    const plans = screen.getAllByText(/\$\d/).map(({ props }) => props.children);
    expect(plans).toEqual(['Monthly · $1.99', 'Yearly · $11.99', 'Lifetime · $24.99']);
    expect(screen.getByText(/test store/)).toBeOnTheScreen();
  });

  test.each(['timeout', 'error', 'refusal'])(
    'is unavailable on a %s, and what was bought holds',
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

  test('is not unlocked by a cancelled purchase, or by restoring none', async () => {
    await launch();
    await simulate('cancel');
    await tap('home-settings', 'settings-premium', 'premium-buy');
    expect(element('store-status')).toHaveTextContent('The purchase was canceled.');
    await tap('premium-restore');
    expect(element('store-status')).toHaveTextContent('There is no purchase to restore.');
    expect(isShown('premium-active')).toBe(false);
  });

  test('lasts through three days of grace, and then its theme falls back to warm light', async () => {
    await subscribeInTwilight();
    await simulate('error');
    await sleepUntil('2027-02-09T11:00Z');
    expect(element('theme-twilight')).toBeChecked();
    await sleepUntil('2027-02-09T13:00Z');
    expect(element('theme-warmLight')).toBeChecked();
  });

  test('goes on when the store confirms a renewal', async () => {
    await subscribeInTwilight();
    await simulate('renewal');
    await sleepUntil('2027-02-20T12:00Z');
    expect(element('theme-twilight')).toBeChecked();
  });
});

test('Reset needs its word, in any case, and keeps only the endless depth and Premium', async () => {
  await launch(taughtPlayer().buysPremium().solves().solves('p1-l1').passesStages(4));
  await tap('home-settings', 'settings-reset');
  fireEvent.changeText(element('reset-word'), 'rese');
  expect(element('reset-confirm')).toBeDisabled();
  fireEvent.changeText(element('reset-word'), '  Reset ');
  await tap('reset-confirm');

  await relaunch();
  expect([...device.disk.texts.keys()].sort()).toEqual(['sudoku/endless', 'sudoku/entitlement']);
  expect(element('home-streak')).toHaveTextContent('0');
  expect(element('home-endless')).toHaveTextContent(/Best depth 5/);
});

describe('the language', () => {
  test('is the device’s, or the nearest to it', async () => {
    device.languageTag = 'pt-PT';
    await launch();
    expect(screen.getByText(portuguese.home.learn)).toBeOnTheScreen();
  });

  test('changes at once from Settings, and stays', async () => {
    await launch();
    await tap('home-settings', 'settings-language');
    expect(element('language-de')).toHaveTextContent(/Deutsch/);
    await tap('language-de');
    expect(screen.getByText(german.settings.title)).toBeOnTheScreen();
    await relaunch();
    expect(screen.getByText(german.home.learn)).toBeOnTheScreen();
  });

  test('in Arabic mirrors the chrome and the sheets, but not the grid or the pad', async () => {
    device.languageTag = 'ar-EG';
    await launch(taughtPlayer());
    await tap('home-endless', 'endless-play');
    const sides = ['back', 'cell-0', 'key-1'].map((id) => directionAround(element(id)));
    expect(sides).toEqual(['rtl', 'ltr', 'ltr']);
    await tap('tool-giveUp');
    expect(screen.getByText(arabic.endless.giveUpTitle)).toBeOnTheScreen();
    expect(directionAround(element('give-up-sheet'))).toBe('rtl');
  });
});
