import { fireEvent } from '@testing-library/react-native';
import { element, isShown, launch, relaunch, tap, taughtPlayer } from './support/app.js';
import { device } from './support/device.js';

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
