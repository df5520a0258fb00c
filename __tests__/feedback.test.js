import { act } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { board, enter, launch, makeMistakes, solve, tap, taughtPlayer } from './support/app.js';
import { device } from './support/device.js';

const puzzle = dailyPuzzle('2027-01-06');
const CELL = puzzle.givens.indexOf('0');
const ANSWER = puzzle.solution[CELL];
const WRONG = (ANSWER % 9) + 1;

const PULSES = Platform.select({
  ios: { place: 'light', unit: 'medium', mistake: 'error', solved: 'success' },
  android: {
    place: 'context-click',
    unit: 'virtual-key',
    mistake: 'long-press',
    solved: 'virtual-key',
  },
});

const openDaily = async (changes = {}) => {
  await launch(taughtPlayer().does('changeSettings', { changes }));
  await tap('home-daily');
};

const sounds = () => device.playSound.mock.calls.flat();
const pulses = () => device.vibrate.mock.calls.flat();

test('a wrong digit and a right one each have their own sound, pulse and words', async () => {
  await openDaily();
  await enter(CELL, WRONG);
  await enter(CELL, ANSWER);
  expect(sounds()).toEqual(['mistake', 'place']);
  expect(pulses()).toEqual([PULSES.mistake, PULSES.place]);
  expect(device.announcements).toEqual([`${WRONG} is wrong`, `${ANSWER} placed`]);
});

test('a completed unit chimes, and only the last digit plays the solved sound', async () => {
  await openDaily();
  await solve(puzzle);
  expect(new Set(sounds().slice(0, -1))).toEqual(new Set(['place', 'unit']));
  expect(sounds().at(-1)).toBe('solved');
  expect(pulses()).toEqual(sounds().map((name) => PULSES[name]));
  expect(device.announcements).toContain('Puzzle solved');
});

test('keeping what a hint crossed out is heard, with how many candidates went', async () => {
  await launch(taughtPlayer().opens().playsSingles());
  await tap('home-daily', 'tool-hint', 'hint-next', 'hint-keep');
  expect(sounds()).toEqual(['erase']);
  expect(device.announcements.at(-1)).toMatch(/^[1-9]\d* candidates? crossed out$/);
});

test('a move is answered once, and a restored game replays none', async () => {
  await openDaily();
  await enter(CELL, WRONG);
  await tap(`key-${WRONG}`, 'back', 'home-daily');
  expect([sounds(), pulses()]).toEqual([['mistake'], [PULSES.mistake]]);
});

test.each([
  ['Sound', { sound: false }, [], [PULSES.place]],
  ['Haptics', { haptics: false }, ['place'], []],
])('the %s switch turns off its own kind and leaves the other', async (_, changes, heard, felt) => {
  await openDaily(changes);
  await enter(CELL, ANSWER);
  expect([sounds(), pulses()]).toEqual([heard, felt]);
});

test('a sound or a pulse that fails never blocks a move', async () => {
  device.playSound.mockImplementation(() => {
    throw new Error('No audio session');
  });
  device.vibrate.mockRejectedValue(new Error('No motor'));
  await openDaily();
  await enter(CELL, ANSWER);
  expect([sounds(), board()[CELL]]).toEqual([['place'], ANSWER]);
});

test('a mistake shakes the grid, unless motion is reduced', async () => {
  await openDaily();
  const [, setReduced] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([event]) => event === 'reduceMotionChanged',
  );
  const timing = jest.spyOn(Animated, 'timing');
  await makeMistakes(puzzle, 1);
  expect(timing).toHaveBeenCalledTimes(1);

  act(() => setReduced(true));
  await makeMistakes(puzzle, 1);
  expect(timing).toHaveBeenCalledTimes(1);
  act(() => setReduced(false));
});
