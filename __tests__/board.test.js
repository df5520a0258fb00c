import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { CELLS, PEERS, columnOf, rowOf } from '../engine/units.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { positionOf } from '../games/sudoku/board.js';
import { PALETTES } from '../theme/palettes.js';
import {
  board,
  element,
  enter,
  isShown,
  launch,
  relaunch,
  tap,
  taughtPlayer,
  wait,
} from './support/app.js';

const puzzle = dailyPuzzle('2027-01-06');
const CELL = puzzle.givens.indexOf('0');
const ANSWER = puzzle.solution[CELL];
const WRONG = (ANSWER % 9) + 1;
const { row, column } = positionOf(CELL);
const PLACE = `Row ${row}, column ${column}`;

const openDaily = async (player = taughtPlayer()) => {
  await launch(player);
  await tap('home-daily');
};

/** The cells whose topmost tint is of that colour. */
const cellsIn = (shade) => {
  const styleOf = ({ props }) => StyleSheet.flatten(props.style);
  const size = styleOf(element('cell-0')).width;
  const tints = screen.queryAllByTestId('tint').map(styleOf);
  const colourAt = (x, y) =>
    tints.findLast(
      ({ start, top, width, height }) =>
        x > start && x < start + width && y > top && y < top + height,
    )?.backgroundColor;
  return CELLS.filter(
    (cell) =>
      colourAt((columnOf(cell) + 0.5) * size, (rowOf(cell) + 0.5) * size) ===
      PALETTES.warmLight[shade],
  );
};

test('three notes and nothing else are back after a kill, and can be undone', async () => {
  await openDaily();
  await tap('tool-notes', `cell-${CELL}`, 'key-1', 'key-5', 'key-9');
  await relaunch();
  await tap('home-daily');
  expect(element(`cell-${CELL}`)).toHaveAccessibleName(`${PLACE}, notes: 1, 5, 9`);
  await tap('tool-undo');
  expect(element(`cell-${CELL}`)).toHaveAccessibleName(`${PLACE}, notes: 1, 5`);
  await tap('tool-redo', `cell-${CELL}`, 'tool-erase');
  expect(element(`cell-${CELL}`)).toHaveAccessibleName(`${PLACE}, empty`);
});

test('a screen reader hears what a cell holds, and whether a move was right', async () => {
  await openDaily();
  const given = puzzle.givens.search(/[1-9]/);
  expect(element(`cell-${given}`)).toHaveAccessibleName(
    new RegExp(`, ${puzzle.givens[given]}, given$`),
  );

  await enter(CELL, WRONG);
  expect(element(`cell-${CELL}`)).toHaveAccessibleName(`${PLACE}, ${WRONG}, wrong`);
  expect(element(`cell-${CELL}`)).toBeSelected();
  expect(isShown('squiggle')).toBe(true);

  await enter(CELL, ANSWER);
  expect(element(`cell-${CELL}`)).toHaveAccessibleName(`${PLACE}, ${ANSWER}`);
  const left = 9 - board().split(ANSWER).length + 1;
  expect(element(`key-${ANSWER}`)).toHaveAccessibleName(`${ANSWER}, ${left} left`);
});

test('highlight and guided row can each be switched, and stay so', async () => {
  await openDaily();
  await tap(`cell-${CELL}`);
  expect(cellsIn('selected')).toEqual([CELL]);
  expect(new Set(cellsIn('peer'))).toEqual(new Set(PEERS[CELL]));
  expect(cellsIn('guide')).toHaveLength(0);
  await tap('tool-highlight');
  expect(cellsIn('peer')).toHaveLength(0);
  await tap('tool-guide');
  await relaunch();
  await tap('home-daily');
  expect(cellsIn('guide')).toHaveLength(9);
});

describe('the timer', () => {
  test('stops on pause, which hides the board, under a lesson, and off the screen', async () => {
    await openDaily();
    for (const [away, back] of [
      [['tool-pause'], ['board-resume']],
      [
        ['tool-hint', 'hint-lesson'],
        ['lesson-done', 'hint-close'],
      ],
      [['back'], ['home-daily']],
    ]) {
      await wait(2000);
      await tap(...away);
      expect(isShown('cell-0')).toBe(false);
      await wait(50_000);
      await tap(...back);
    }
    expect(element('board-timer')).toHaveTextContent('00:06');
  });

  test('stops under the Give up sheet', async () => {
    await launch(taughtPlayer());
    await tap('home-endless', 'endless-play');
    await wait(2000);
    await tap('tool-giveUp');
    await wait(50_000);
    await tap('give-up-cancel');
    expect(element('board-timer')).toHaveTextContent('00:02');
  });

  test('is saved during a long think, so a kill loses little of it', async () => {
    await openDaily();
    await enter(CELL, ANSWER);
    await wait(43_000);
    await relaunch();
    expect(element('home-daily')).toHaveTextContent(/00:40/);
  });
});

describe('hints', () => {
  test('point out a wrong digit first', async () => {
    await openDaily();
    await enter(CELL, WRONG);
    await tap('tool-hint');
    expect(element('hint-text')).toHaveTextContent(
      new RegExp(`^The ${WRONG} in row ${row}, column ${column}`),
    );
    await tap('hint-next');
    expect(board()).toBe(puzzle.givens);
  });

  test('can be turned back and kept, which marks the cells that changed and outlives a kill', async () => {
    await openDaily(taughtPlayer().opens().playsSingles());
    await tap('tool-hint');
    expect([isShown('hint-keep'), isShown('hint-back')]).toEqual([false, false]);
    await tap('hint-next', 'hint-next');
    expect(element('hint-text')).toHaveTextContent(/^Look at/);
    await tap('hint-back');
    expect(element('hint-text')).toHaveTextContent(/can only hold 1 and 5/);
    await tap('hint-keep');
    expect(cellsIn('sameDigit')).toEqual([20, 26]);

    await relaunch();
    await tap('home-daily');
    expect(element('cell-26')).toHaveAccessibleName('Row 3, column 9, notes: 8');
    await tap('tool-hint', 'hint-next');
    expect(element('hint-next')).toHaveTextContent('Place 8');
  });

  test('go from a nudge, through the reason, to a digit that can be undone', async () => {
    await openDaily();
    await tap('tool-hint');
    expect(element('hint-text')).toHaveTextContent(/^Look at/);
    await tap('hint-next');
    expect(element('hint-text')).toHaveTextContent(/^In box 3, only one cell can still take 7\./);
    expect(board()).toBe(puzzle.givens);
    while (isShown('hint-next')) await tap('hint-next');

    const placed = [...board()].flatMap((digit, cell) =>
      digit === puzzle.givens[cell] ? [] : [cell],
    );
    expect(placed).toHaveLength(1);
    expect(board()[placed[0]]).toBe(puzzle.solution[placed[0]]);
    await tap('tool-undo');
    expect(board()).toBe(puzzle.givens);
  });
});

describe('a new technique’s lesson', () => {
  test('is only offered on a daily, until it has been seen', async () => {
    await launch();
    await tap('home-daily');
    expect([isShown('cell-0'), isShown('lesson-done')]).toEqual([true, false]);
    await tap('lesson-offer', 'lesson-done');
    expect([isShown('cell-0'), isShown('lesson-offer')]).toEqual([true, false]);
    await tap('board-technique');
    expect(isShown('lesson-done')).toBe(true);
  });

  test('opens over a campaign level, and lets the player go back to the board', async () => {
    await launch();
    await tap('home-continue');
    expect(isShown('lesson-done')).toBe(true);
    await tap('back');
    expect([isShown('cell-0'), isShown('lesson-done')]).toEqual([true, false]);
  });
});
