import { execFileSync } from 'node:child_process';
import {
  dateReaderFor,
  datesEndingOn,
  datesOfMonth,
  minutesLeftInDay,
  shiftMonth,
  weeksOfMonth,
} from '../dates.js';

const minutesLeft = (instant, zone) => minutesLeftInDay(Date.parse(instant), dateReaderFor(zone));

test('one instant is a different date in different zones', () => {
  const instant = Date.parse('2027-01-06T10:30Z');
  expect(dateReaderFor('Pacific/Kiritimati')(instant)).toBe('2027-01-07');
  expect(dateReaderFor('Europe/Berlin')(instant)).toBe('2027-01-06');
  expect(dateReaderFor('Pacific/Pago_Pago')(instant)).toBe('2027-01-05');
});

test.each(['Pacific/Pago_Pago', 'America/Santiago', 'UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'date arithmetic is the same on a device in %s',
  (zone) => {
    const script = `
      import * as dates from './utils/dates.js';
      console.log(JSON.stringify([
        dates.daysSinceEpoch('2027-01-06'),
        dates.weekdayOf('2027-01-06'),
        dates.datesEndingOn('2027-09-06', 3),
        dates.datesEndingOn('2027-04-05', 3),
      ]));`;
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { ...process.env, TZ: zone },
    });
    expect(JSON.parse(output)).toEqual([
      20824,
      3,
      ['2027-09-04', '2027-09-05', '2027-09-06'],
      ['2027-04-03', '2027-04-04', '2027-04-05'],
    ]);
  },
);

test('the minutes left in a day allow for a change of the clocks', () => {
  expect(minutesLeft('2027-01-06T23:59:30+01:00', 'Europe/Berlin')).toBe(1);
  expect(minutesLeft('2027-01-06T00:00+01:00', 'Europe/Berlin')).toBe(24 * 60);
  expect(minutesLeft('2027-03-28T00:00+01:00', 'Europe/Berlin')).toBe(23 * 60);
  expect(minutesLeft('2027-10-31T00:00+02:00', 'Europe/Berlin')).toBe(25 * 60);
});

test('dates cross months, years and leap days', () => {
  expect(datesEndingOn('2028-03-01', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(datesOfMonth('2027-02')).toHaveLength(28);
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('a month is laid out from any first weekday', () => {
  const leadOf = (firstWeekday) => weeksOfMonth('2027-01', firstWeekday)[0].indexOf('2027-01-01');
  expect([0, 1, 5, 6].map(leadOf)).toEqual([5, 4, 0, 6]);
  expect(weeksOfMonth('2027-01', 0).flat().filter(Boolean)).toEqual(datesOfMonth('2027-01'));
});
