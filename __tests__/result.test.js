import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { datesEndingOn } from '../utils/dates.js';
import {
  element,
  isShown,
  launch,
  relaunch,
  solve,
  tap,
  taughtPlayer,
  wait,
} from './support/app.js';

const SUNDAY = '2027-01-10';

/** Someone with one cell left of Sunday's board, after solving on the `days` before it. */
const nearlyDone = (days, play = (player) => player) => {
  jest.setSystemTime(Date.parse(`${SUNDAY}T12:00Z`));
  const player = taughtPlayer().solvesOn(...datesEndingOn('2027-01-09', days));
  return play(player.at(`${SUNDAY}T11:00Z`).opens())
    .thinks(252_000)
    .fillsAllBut(1);
};

const finish = async () => {
  await tap('home-daily');
  await solve(dailyPuzzle(SUNDAY));
};

test('the result sets the time against the estimate that Home gave', async () => {
  await launch(nearlyDone(4));
  await wait(1);
  const minutes = Number(element('daily-estimate').props.children.match(/\d+/)[0]);
  await finish();
  expect(element('result-time')).toHaveTextContent('04:12');
  expect(element('result-estimate')).toHaveTextContent(`Estimate: ${minutes} min`);
  expect(element('result-streak')).toHaveTextContent('5');
  expect(element('result-goal')).toHaveTextContent('Next goal: 7');
  expect(element('result-tomorrow')).toHaveTextContent('Tomorrow: Easy · Naked single');
  expect([isShown('result-milestone'), isShown('result-best')]).toEqual([false, false]);
});

test('the seventh day is a milestone', async () => {
  await launch(nearlyDone(6));
  await finish();
  expect(element('result-milestone')).toHaveTextContent('Milestone: 7 days in a row!');
});

test('a faster Sunday than the last is the best Sunday', async () => {
  await launch(nearlyDone(7));
  await finish();
  expect(element('result-sheet')).toHaveTextContent(/Best time: SundayBeats 05:00/);
});

test('one hint is “1 hint”, and two mistakes are “2 mistakes”', async () => {
  await launch(nearlyDone(0, (player) => player.takesHint().errs(2)));
  await tap('home-daily');
  const cell = dailyPuzzle(SUNDAY).givens.indexOf('0');
  await tap(`cell-${cell}`, 'tool-erase');
  await solve(dailyPuzzle(SUNDAY));
  expect(element('result-hints')).toHaveTextContent('1 hint');
  expect(element('result-mistakes')).toHaveTextContent('2 mistakes');
  expect(element('result-pace')).toHaveTextContent(/^\d+ min faster$/);
});

test('only needed techniques are listed, and each shows its step and leads to its lesson', async () => {
  await launch(nearlyDone(0));
  await finish();
  expect([isShown('step-swordfish'), isShown('step-xWing')]).toEqual([true, false]);

  await tap('step-swordfish');
  expect(element('needed-step-text')).toHaveTextContent(/rows 3, 6 and 7, the digit 7/);
  await tap('result-back');
  expect(element('result-streak')).toHaveTextContent('1');

  await tap('step-lockedCandidates', 'result-lesson');
  expect(screen.getByRole('heading')).toHaveTextContent('Locked candidates');
  expect(isShown('result-sheet')).toBe(false);
});

test('Share hands the system one line, and shows that line if the system refuses', async () => {
  const message = 'Sudoku Logic · 10 January 2027 · Swordfish · 04:12 · 5-day streak';
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await launch(nearlyDone(4));
  await finish();
  await tap('result-share');
  expect(share.mock.calls).toEqual([[{ message }]]);
  expect(isShown('share-status')).toBe(false);

  share.mockRejectedValueOnce(new Error('No activity'));
  await tap('result-share');
  expect(element('share-status')).toHaveTextContent(message, { exact: false });
});

test('a date solved half a year ago shows its result again', async () => {
  await launch(nearlyDone(4));
  await finish();
  jest.setSystemTime(Date.parse('2027-07-10T12:00Z'));
  await relaunch();
  await tap('home-calendar', ...Array(6).fill('month-prev'), `day-${SUNDAY}`, 'board-result');
  expect(element('result-sheet')).toHaveTextContent(/5day streak04:12.*No mistakesNo hints/);
  expect([isShown('step-swordfish'), isShown('result-share')]).toEqual([true, true]);
});
