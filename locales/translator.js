import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { dayOfMonth, weekdayOf } from '../utils/dates.js';
import { LANGUAGES } from './languages.js';

/** Names of months and days come from the language file: Intl would change digits and calendar. */
const dateFormats = (t) => {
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

export const createTranslator = (language) => {
  const { load, pluralizer, direction = 'ltr', usesSystemFont = false } = LANGUAGES[language];
  const i18n = new I18n({ [language]: load() }, { locale: language, defaultLocale: language });
  i18n.pluralization.register(language, pluralRule({ pluralizer, includeZero: false }));

  const t = (key, values) => i18n.t(key, values);
  return { language, direction, usesSystemFont, t, ...dateFormats(t) };
};
