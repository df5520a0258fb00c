import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { taughtPlayer, test } from './support/app.js';

const puzzle = dailyPuzzle('2027-01-06');
const CELL = puzzle.givens.indexOf('0');

test('a keyboard can select, enter, erase, note, undo and redo', async ({ app, page }) => {
  await app.launch({ player: taughtPlayer() });
  await app.tap('home-daily', `cell-${CELL + 9}`);
  const cell = app.element(`cell-${CELL}`);
  const answer = puzzle.solution[CELL];
  for (const [keys, text] of [
    [['ArrowUp', answer], answer],
    [['Backspace'], ''],
    [['Shift+Digit2'], '2'],
    [['N', '7'], '27'],
    [['Control+z'], '2'],
    [['Control+Shift+z'], '27'],
  ]) {
    for (const key of keys) await page.keyboard.press(key);
    await expect(cell).toHaveText(text);
  }
  await expect(cell).toBeFocused();
});

test('digits and shortcuts work on French, Russian and Persian keyboards', async ({
  app,
  page,
}) => {
  await app.launch({ player: taughtPlayer() });
  await app.tap('home-daily', `cell-${CELL}`);
  for (const [key, spoken] of [
    [{ key: '2', code: 'Digit2', shiftKey: true }, /notes: 2$/],
    [{ key: '_', code: 'Digit8' }, /, 8$/],
    [{ key: 'z', code: 'KeyW', ctrlKey: true }, /notes: 2$/],
    [{ key: 'т', code: 'KeyN' }, /notes: 2$/],
    [{ key: '۷', code: 'Digit7' }, /notes: 2, 7$/],
    [{ key: 'я', code: 'KeyZ', ctrlKey: true }, /notes: 2$/],
  ]) {
    await page.dispatchEvent('body', 'keydown', key);
    await expect(app.element(`cell-${CELL}`)).toHaveAccessibleName(spoken);
  }
});

test('a keyboard can press a button, a switch and a radio', async ({ app }) => {
  await app.launch();
  await app.element('home-settings').press('Enter');
  await app.element('setting-sound').press('Space');
  await expect(app.element('setting-sound')).not.toBeChecked();
  await app.element('theme-calmDark').press('Enter');
  await expect(app.element('theme-calmDark')).toBeChecked();
});

test('Shift with a click writes a note of the chosen digit', async ({ app }) => {
  await app.launch({ player: taughtPlayer({ digitFirst: true }) });
  await app.tap('home-daily', 'key-7');
  await app.element(`cell-${CELL}`).click({ modifiers: ['Shift'] });
  await expect(app.element(`cell-${CELL}`)).toHaveAccessibleName(/notes: 7$/);
});

test('a hint takes the focus from the tool that it replaces', async ({ app }) => {
  await app.launch();
  await app.tap('home-daily');
  await app.element('tool-hint').press('Enter');
  await expect(app.element('hint-next')).toBeFocused();
});
