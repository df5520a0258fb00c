// A date is a Gregorian `YYYY-MM-DD` key and a month is `YYYY-MM`. Keys sort as text, and belong
// to no time zone: only `dateReaderFor` turns an instant into one.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

const localDateOf = (instant) => lightFormat(instant, 'yyyy-MM-dd');

export const yearOf = (date) => date.slice(0, 4);

export const monthOf = (date) => date.slice(0, 7);

export const dayOfMonth = (date) => Number(date.slice(8));

/** `Date` rolls 31 November over to 1 December. Only days after the 28th need that slower test. */
export const isDate = (text) =>
  typeof text === 'string' &&
  DATE_PATTERN.test(text) &&
  (text.slice(8) <= '28' || new Date(text).getUTCDate() === dayOfMonth(text));

/** A bare date parses as UTC midnight, so the count is the same in every zone. */
export const daysSinceEpoch = (date) => Date.parse(date) / millisecondsInDay;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

export const shiftDate = (date, days) => localDateOf(addDays(parseISO(date), days));

export const shiftMonth = (month, months) =>
  monthOf(localDateOf(addMonths(parseISO(month), months)));

export const datesEndingOn = (date, count) =>
  Array.from({ length: count }, (_, index) => shiftDate(date, index + 1 - count));

/** The middle of the month lies in that month in every zone. */
export const daysInMonth = (month) => getDaysInMonth(`${month}-15`);

export const datesOfMonth = (month) =>
  Array.from(
    { length: daysInMonth(month) },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );

/** The month as rows of seven, with null before the first date and after the last. */
export const weeksOfMonth = (month, firstWeekday) => {
  const dates = datesOfMonth(month);
  const lead = (weekdayOf(dates[0]) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => dates[week * 7 + day - lead] ?? null),
  );
};

/** A function from an instant to its date in `timeZone`, or in the runtime's zone without one. */
export const dateReaderFor = (timeZone) => {
  if (!timeZone) return localDateOf;
  const format = new Intl.DateTimeFormat('en-US-u-ca-gregory-nu-latn', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (instant) => {
    const [month, day, year] = format.format(instant).match(/\d+/g);
    return `${year}-${month}-${day}`;
  };
};

/** Searched for, not subtracted, because a day on which the clocks change is not 24 hours long. */
export const minutesLeftInDay = (instant, readDate) => {
  const minuteStart = instant - (instant % millisecondsInMinute);
  const today = readDate(instant);
  let stillToday = 0;
  let tomorrow = 2 * minutesInDay;
  while (tomorrow - stillToday > 1) {
    const middle = (stillToday + tomorrow) >> 1;
    if (readDate(minuteStart + middle * millisecondsInMinute) === today) stillToday = middle;
    else tomorrow = middle;
  }
  return tomorrow;
};
