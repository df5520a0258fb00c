import { dayOfMonth, weekdayOf, yearOf } from '../utils/dates.js';

// These languages write the first of a month as an ordinal, and every other day as a plain number.
const FIRST_OF_MONTH = { fr: '1er', it: '1º', 'pt-BR': '1º' };

// English has one language file, which puts the day first. These regions put the month first.
const MONTH_FIRST_REGION = /[-_](US|CA|PH)\b/i;
const MONTH_FIRST = {
  dayAndMonth: ({ month, day, year }) => [`${month} ${day}`, year],
  full: ({ weekday, month, day, year }) => [weekday, `${month} ${day}`, year],
};

/**
 * Names of months and days come from the language file: Intl would change digits and calendar.
 * `deviceTag` is the device's first language, such as `en-US`.
 */
export const dateFormats = (t, language, deviceTag = '') => {
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGION.test(deviceTag);
  const monthName = (form, key) => t(`dates.${form}`)[Number(key.slice(5, 7)) - 1];
  const weekdayName = (date) => t('dates.weekdays')[weekdayOf(date)];

  const write = (form, date, { withYear = false } = {}) => {
    const weekday = weekdayName(date);
    const day = (dayOfMonth(date) === 1 && FIRST_OF_MONTH[language]) || dayOfMonth(date);
    const month = monthName('monthsInDate', date);
    const year = withYear && yearOf(date);
    return isMonthFirst
      ? MONTH_FIRST[form]({ weekday, day, month, year }).filter(Boolean).join(', ')
      : t(`dates.${form}`, {
          weekday,
          day,
          month: year ? t('dates.monthAndYear', { month, year }) : month,
        });
  };

  return {
    dayAndMonth: (date, options) => write('dayAndMonth', date, options),
    fullDate: (date, options) => write('full', date, options),
    monthAndYear: (month) =>
      t('dates.monthAndYear', { month: monthName('months', month), year: yearOf(month) }),
    weekdayName,
    shortWeekday: (weekday) => t('dates.shortWeekdays')[weekday],
    duration: (minutes) =>
      minutes < 60
        ? t('dates.minutes', { minutes })
        : t('dates.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 }),
  };
};
