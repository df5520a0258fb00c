import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import arabic from '../locales/ar.json' with { type: 'json' };
import german from '../locales/de.json' with { type: 'json' };
import portuguese from '../locales/pt-BR.json' with { type: 'json' };
import { element, isShown, launch, relaunch, tap, taughtPlayer } from './support/app.js';
import { device } from './support/device.js';

const directionAround = (node) =>
  (typeof node.type === 'string' && StyleSheet.flatten(node.props.style)?.direction) ||
  directionAround(node.parent);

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

test('Reset in Japanese takes either kana or RESET, and says when the word is wrong', async () => {
  device.languageTag = 'ja-JP';
  await launch();
  await tap('home-settings', 'settings-reset');
  for (const typed of ['リセット', 'りせっと', 'RESET', 'ｒｅｓｅｔ']) {
    fireEvent.changeText(element('reset-word'), typed);
    expect(element('reset-confirm')).toBeEnabled();
    expect(isShown('reset-mismatch')).toBe(false);
  }
  fireEvent.changeText(element('reset-word'), 'けす');
  expect(element('reset-confirm')).toBeDisabled();
  expect(element('reset-mismatch')).toHaveTextContent(/リセット/);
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
