import { screen } from '@testing-library/react-native';
import * as hints from '../engine/hints.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { memoryDisk } from '../services/storage/__tests__/support/disk.js';
import { entriesOf, seasonedPlayer } from '../services/storage/__tests__/support/launch.js';
import {
  board,
  element,
  emptyCells,
  enter,
  isShown,
  launch,
  relaunch,
  tap,
  taughtPlayer,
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
