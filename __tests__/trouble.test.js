import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import * as hints from '../engine/hints.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { memoryDisk } from '../services/storage/__tests__/support/disk.js';
import { entriesOf, seasonedPlayer } from '../services/storage/__tests__/support/launch.js';
import { withOneValueChanged } from '../services/storage/__tests__/support/oneValue.js';
import { datesEndingOn } from '../utils/dates.js';
import {
  board,
  element,
  emptyCells,
  enter,
  isShown,
  launch,
  relaunch,
  setAppState,
  solve,
  tap,
  taughtPlayer,
  wait,
} from './support/app.js';
import { device } from './support/device.js';

const { solution } = dailyPuzzle('2027-01-06');
const HEALTHY = entriesOf(seasonedPlayer().saved);

const enterOne = async () => {
  const [cell] = emptyCells();
  await enter(cell, solution[cell]);
};

test('the app opens with its streak whichever record is of the wrong shape', async () => {
  for (const [key] of HEALTHY) {
    device.disk = memoryDisk([...HEALTHY, [key, '{"version":1,"data":{"a":[7]}}']]);
    await launch();
    expect([key, element('home-streak').props.children]).toEqual([key, 5]);
    screen.unmount();
  }
});

test('the app opens with its streak whichever one value is changed', async () => {
  const changes = fc.sample(withOneValueChanged(HEALTHY), { seed: 6, numRuns: 40 });
  for (const { key, path, entries } of changes) {
    device.disk = memoryDisk(entries);
    await launch();
    expect([key, path, element('home-streak').props.children]).toEqual([key, path, 5]);
    screen.unmount();
  }
});

test('progress from a newer release is left alone, and the player is told to update', async () => {
  const newer = HEALTHY.map(([key, text]) => [key, text.replace('"version":1', '"version":2')]);
  device.disk = memoryDisk(newer);
  await launch();
  expect(screen.getByText('Update the app')).toBeOnTheScreen();

  await tap('read-play-on', 'home-daily');
  await solve({ solution });
  expect(device.announcements).toContain('Update the app to save all of your progress.');
  expect([...device.disk.texts]).toEqual(expect.arrayContaining(newer));
});

test('a failed read is told, writes nothing, and can be tried again', async () => {
  device.disk = memoryDisk(HEALTHY);
  device.disk.failsRead = () => true;
  await launch();
  expect(screen.getByText('Your progress could not be read')).toBeOnTheScreen();

  device.disk.failsRead = () => false;
  await tap('read-retry');
  expect(element('home-streak')).toHaveTextContent('5');
  expect(device.disk.writes).toEqual([]);
});

test('after a failed read the player can play on, and the saved progress is untouched', async () => {
  device.disk = memoryDisk(HEALTHY);
  device.disk.failsRead = () => true;
  await launch();
  await tap('read-play-on', 'home-daily');
  await enterOne();
  expect([isShown('unsaved-notice'), device.disk.writes]).toEqual([true, []]);
});

test('when a write fails, play goes on with a notice, and the next move saves both', async () => {
  await launch(taughtPlayer());
  await tap('home-daily');
  device.disk.failsWrite = () => true;
  await enterOne();
  expect(isShown('unsaved-notice')).toBe(true);

  device.disk.failsWrite = () => false;
  await enterOne();
  expect(isShown('unsaved-notice')).toBe(false);
  const played = board();
  await relaunch();
  await tap('home-daily');
  expect(board()).toBe(played);
});

test.each([
  ['within a minute', () => wait(60_000)],
  ['on going to the background', () => setAppState('background')],
  [
    'by Try again, above the result sheet',
    () => void fireEvent.press(screen.getAllByTestId('unsaved-retry').at(-1)),
  ],
])('a last digit that could not be saved is saved %s', async (_, retry) => {
  const player = taughtPlayer().solvesOn(...datesEndingOn('2027-01-05', 4));
  await launch(player.at('2027-01-06T12:00Z').opens().fillsAllBut(1));
  await tap('home-daily');
  device.disk.failsWrite = () => true;
  await solve({ solution });
  expect(device.announcements.filter((text) => text.includes('not saved'))).toHaveLength(1);

  device.disk.failsWrite = () => false;
  await retry();
  await wait();
  expect(isShown('unsaved-notice')).toBe(false);
  await relaunch();
  expect(element('home-streak')).toHaveTextContent('5');
});

test('a Reset that cannot write says so and keeps the progress, and works the next time', async () => {
  await launch(seasonedPlayer());
  await tap('home-settings', 'settings-reset');
  fireEvent.changeText(element('reset-word'), 'RESET');
  device.disk.failsWrite = () => true;
  await tap('reset-confirm');
  expect(element('reset-failed')).toHaveTextContent(/could not be erased/);
  expect(screen.getByTestId('home-streak', { includeHiddenElements: true })).toHaveTextContent('5');

  device.disk.failsWrite = () => false;
  await tap('reset-confirm');
  await relaunch();
  expect(element('home-streak')).toHaveTextContent('0');
});

test('a fault in the app leads back to Home, with the game as it was', async () => {
  await launch(taughtPlayer());
  await tap('home-daily');
  await enterOne();
  const played = board();

  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(hints, 'findHint').mockImplementation(() => {
    throw new Error('A fault');
  });
  await tap('tool-hint', 'crash-home', 'home-daily');
  expect(board()).toBe(played);
});
