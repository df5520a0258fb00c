import { expect } from '@playwright/test';
import { dailyPuzzle } from '../games/daily/schedule.js';
import { test } from './support/app.js';

test('a first week: the rules, a late finish, a missed day and the archive', async ({
  app,
  page,
}) => {
  const comeBack = async (at, streak) => {
    await page.clock.setSystemTime(at);
    await page.reload();
    await expect(app.element('home-streak')).toHaveText(String(streak));
  };
  const solve = async (date, from = 'home-daily') => {
    await app.tap(from);
    await app.solve(dailyPuzzle(date));
    await expect(app.element('result-sheet')).toBeVisible();
  };

  await app.launch({ at: '2027-01-04T08:00Z' });
  await app.tap('home-learn', ...Array(5).fill('lesson-next'), 'lesson-done', 'home-daily');
  await app.solve(dailyPuzzle('2027-01-04'));

  await comeBack('2027-01-05T08:00Z', 1);
  await solve('2027-01-05');

  await comeBack('2027-01-06T23:50Z', 2);
  await app.tap('home-daily', 'tool-fill');
  await page.clock.setSystemTime('2027-01-07T00:05Z');
  await app.solve(dailyPuzzle('2027-01-06'));
  await expect(app.element('result-verdict')).toHaveText(/The day ended before you finished/);

  await comeBack('2027-01-08T08:00Z', 0);
  await solve('2027-01-08');

  await comeBack('2027-01-09T08:00Z', 1);
  await solve('2027-01-09');

  await comeBack('2027-01-10T08:00Z', 2);
  await app.tap('home-calendar');
  await solve('2027-01-07', 'day-2027-01-07');
  await app.tap('result-continue');
  await expect(app.element('calendar-streak')).toHaveText('2');
  await expect(app.element('calendar-count')).toHaveText('6 / 31');
  const marks = await page
    .getByTestId(/^day-2027-01-(0[4-9]|10)$/)
    .evaluateAll((days) => days.map((day) => day.ariaLabel.split(', ')[1]));
  const [counted, late] = ['Completed', 'Completed late'];
  expect(marks).toEqual([counted, counted, late, late, counted, counted, 'Today']);
});
