// Drives the whole app through its screens, in a player's words.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App.js';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { Player } from '../../games/__tests__/support/player.js';
import { memoryDisk } from '../../services/storage/__tests__/support/disk.js';
import { entriesOf } from '../../services/storage/__tests__/support/launch.js';
import { range } from '../../utils/collections.js';
import { device } from './device.js';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Someone who has seen every lesson, so that none opens over a board. */
export const taughtPlayer = (options) =>
  new Player(options).does('changeSettings', { changes: { seenLessons: TECHNIQUE_IDS } });

/** Starts the app, with that player's progress on the phone if one is given. */
export const launch = async (player) => {
  if (player) device.disk = memoryDisk(entriesOf(player.saved));
  render(<App />);
  await wait();
};

/** Kills the app, so that it can write nothing more, and starts it again. */
export const relaunch = async () => {
  const { disk } = device;
  disk.failsWrite = () => true;
  screen.unmount();
  await wait();
  device.disk = memoryDisk(disk.texts);
  await launch();
};

export const setAppState = async (state) => {
  AppState.currentState = state;
  act(() => device.appStateListeners.forEach((listener) => listener(state)));
  await wait();
};

/** Leaves the app in the background until the device's clock reads `instant`. */
export const sleepUntil = async (instant) => {
  await setAppState('background');
  jest.setSystemTime(Date.parse(instant));
  await setAppState('active');
};

export const element = (testID) => screen.getByTestId(testID);

export const isShown = (testID) => screen.queryByTestId(testID) !== null;

export const tap = async (...testIDs) => {
  for (const testID of testIDs) {
    fireEvent.press(element(testID));
    await wait();
  }
};

export const board = () =>
  screen
    .getAllByTestId(/^cell-/)
    .map((cell) => within(cell).queryByTestId(/^value-/)?.props.children ?? 0)
    .join('');

export const emptyCells = () => {
  const digits = board();
  return range(81).filter((cell) => digits[cell] === '0');
};

export const enter = (cell, digit) => tap(`cell-${cell}`, `key-${digit}`);

export const makeMistakes = async ({ solution }, count) => {
  for (const cell of emptyCells().slice(0, count)) await enter(cell, (solution[cell] % 9) + 1);
};

/** Fills every empty cell, and waits for the result sheet. */
export const solve = async ({ solution }) => {
  for (const cell of emptyCells()) await enter(cell, solution[cell]);
  await wait(500);
  await wait(1000);
};
