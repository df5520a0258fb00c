import { chooseLanguage } from '../languages.js';
import { createTranslator } from '../translator.js';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh'], 'zh-Hans'],
  [['iw-IL'], 'he'],
  [['in_ID'], 'id'],
  [['sv-SE'], 'en'],
  [['ca-ES', 'es-ES'], 'es'],
  [[], 'en'],
])('a device in %j finds %s', (tags, language) => {
  expect(chooseLanguage(null, tags)).toBe(language);
});

test('the player’s choice comes before the device’s, if we have it', () => {
  expect(chooseLanguage('ja', ['de'])).toBe('ja');
  expect(chooseLanguage('xx', ['de'])).toBe('de');
});

test('only the language in use is evaluated', () => {
  jest.isolateModules(() => {
    const evaluated = jest.fn(() => ({}));
    jest.doMock('../de.json', evaluated);
    const translator = require('../translator.js');
    translator.createTranslator('fr');
    expect(evaluated).not.toHaveBeenCalled();
    translator.createTranslator('de');
    expect(evaluated).toHaveBeenCalledTimes(1);
    jest.dontMock('../de.json');
  });
});

test('a count takes its language’s plural form', () => {
  const { t } = createTranslator('ru');
  const { one, few, many } = t('home').badges;
  const expected = (form, count) => form.replace('%{count}', count);
  expect([21, 22, 25, 0].map((count) => t('home.badges', { count }))).toEqual([
    expected(one, 21),
    expected(few, 22),
    expected(many, 25),
    expected(many, 0),
  ]);
});

test('dates are Gregorian, in Western digits, with the month in its right case', () => {
  expect(createTranslator('en').fullDate('2027-01-06')).toBe('Wednesday 6 January');
  expect(createTranslator('ru').dayAndMonth('2027-01-06')).toBe('6 января');
  expect(createTranslator('fa').monthAndYear('2027-01')).toContain('2027');
  expect([14, 560].map(createTranslator('en').duration)).toEqual(['14 min', '9 h 20 min']);
});
