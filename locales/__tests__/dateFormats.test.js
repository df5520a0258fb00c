import { I18n } from 'i18n-js';
import { dateFormats } from '../dateFormats.js';

const formatsOf = (language, deviceTag) => {
  const i18n = new I18n({ [language]: require(`../${language}.json`) }, { locale: language });
  return dateFormats((key, values) => i18n.t(key, values), language, deviceTag);
};

test.each([
  ['en', 'en-GB', 'Wednesday 6 January', 'Wednesday 6 January 2027'],
  ['en', 'en-US', 'Wednesday, January 6', 'Wednesday, January 6, 2027'],
  ['en', 'es-US', 'Wednesday, January 6', 'Wednesday, January 6, 2027'],
  ['en', 'ca-ES', 'Wednesday 6 January', 'Wednesday 6 January 2027'],
  ['es', 'es-US', 'Miércoles, 6 de enero', 'Miércoles, 6 de enero de 2027'],
  ['de', 'en-US', 'Mittwoch, 6. Januar', 'Mittwoch, 6. Januar 2027'],
  ['tr', 'tr-TR', '6 Ocak Çarşamba', '6 Ocak 2027 Çarşamba'],
  ['ja', 'ja-JP', '1月6日 水曜日', '2027年1月6日 水曜日'],
])('%s on a device in %s writes %s', (language, deviceTag, plain, withYear) => {
  const { fullDate } = formatsOf(language, deviceTag);
  expect(fullDate('2027-01-06')).toBe(plain);
  expect(fullDate('2027-01-06', { withYear: true })).toBe(withYear);
});

test('a date with no weekday follows the region too', () => {
  const { dayAndMonth } = formatsOf('en', 'en-US');
  expect(dayAndMonth('2027-01-06')).toBe('January 6');
  expect(dayAndMonth('2027-01-06', { withYear: true })).toBe('January 6, 2027');
});

test.each([
  ['fr', ['1er janvier', '2 janvier', '21 janvier']],
  ['it', ['1º gennaio', '2 gennaio', '21 gennaio']],
  ['de', ['1. Januar', '2. Januar', '21. Januar']],
])('%s writes the first of a month, and the other days, as %j', (language, expected) => {
  const { dayAndMonth } = formatsOf(language);
  expect(['01', '02', '21'].map((day) => dayAndMonth(`2027-01-${day}`))).toEqual(expected);
});
