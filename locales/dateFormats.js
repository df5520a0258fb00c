import { dayOfMonth, weekdayOf } from '../utils/dates.js';

/** Names of months and days come from the language file: Intl would change digits and calendar. */
export const dateFormats = (t) => {
  const monthName = (form, key) => t(`dates.${form}`)[Number(key.slice(5, 7)) - 1];
  const dayValues = (date) => ({ day: dayOfMonth(date), month: monthName('monthsInDate', date) });
  return {
    dayAndMonth: (date) => t('dates.dayAndMonth', dayValues(date)),
    fullDate: (date) =>
      t('dates.full', { ...dayValues(date), weekday: t('dates.weekdays')[weekdayOf(date)] }),
    monthAndYear: (month) =>
      t('dates.monthAndYear', { month: monthName('months', month), year: month.slice(0, 4) }),
    shortWeekday: (weekday) => t('dates.shortWeekdays')[weekday],
    duration: (minutes) =>
      minutes < 60
        ? t('dates.minutes', { minutes })
        : t('dates.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 }),
  };
};
