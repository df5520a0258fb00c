import { screen } from '@testing-library/react-native';
import { typicalSeconds } from '../engine/estimate.js';
import * as records from '../games/daily/records.js';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { datesEndingOn } from '../utils/dates.js';
import { board, element, isShown, launch, tap, taughtPlayer, wait } from './support/app.js';

const secondsFor = (date) => typicalSeconds(dailyPuzzle(date).givens);

const itIsSunday = () => jest.setSystemTime(Date.parse('2027-01-10T12:00Z'));

test('the daily card says how hard the board is and how long it takes, and leads to its lesson', async () => {
  await launch();
  await wait(1);
  expect(element('daily-difficulty')).toHaveTextContent('Medium');
  expect(element('daily-estimate')).toHaveTextContent(
    `About ${Math.round(secondsFor('2027-01-06') / 60)} min`,
  );
  await tap('daily-technique');
  expect(screen.getByRole('heading')).toHaveTextContent('Naked pairs');
  expect(isShown('lesson-done')).toBe(true);
});

test('after three solves in half the typical time, the estimate is halved', async () => {
  const player = taughtPlayer();
  for (const date of datesEndingOn('2027-01-05', 3)) player.solves(date, 500 * secondsFor(date));
  await launch(player);
  await wait(1);
  expect(element('daily-estimate')).toHaveTextContent(
    `About ${Math.round(secondsFor('2027-01-06') / 120)} min for you`,
  );
});

test('on a Sunday a newcomer is pointed to Monday’s board, and Play still opens today’s', async () => {
  itIsSunday();
  await launch();
  await tap('home-monday');
  expect(board()).toBe(dailyPuzzle('2027-01-04').givens);
  await tap('back', 'home-daily');
  expect(board()).toBe(dailyPuzzle('2027-01-10').givens);
});

test('someone who has solved any board is not pointed to Monday', async () => {
  itIsSunday();
  await launch(taughtPlayer().solves('p1-l1'));
  expect(isShown('home-monday')).toBe(false);
});

test('Learn the rules stays on Home after Back on its first card, and goes after Done', async () => {
  await launch();
  await tap('home-learn', 'back');
  expect(isShown('home-learn')).toBe(true);
  await tap('home-learn', 'lesson-done');
  expect(isShown('home-learn')).toBe(false);
});

test('Home and the Calendar do no work for a move, and catch up once they are uncovered', async () => {
  await launch();
  await tap('home-calendar', 'day-2027-01-05');
  const dayStatus = jest.spyOn(records, 'dayStatus');
  await tap('tool-fill');
  expect(dayStatus).toHaveBeenCalledTimes(0);

  await tap('back');
  expect(dayStatus).toHaveBeenCalled();
  expect(element('day-2027-01-05')).toHaveAccessibleName(/In progress/);
  await tap('back');
  expect(element('week-2027-01-05')).toHaveAccessibleName(/In progress/);
  dayStatus.mockRestore();
});
