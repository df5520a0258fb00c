import * as pluralCategories from 'make-plural/pluralCategories';
import { LANGUAGES } from '../languages.js';
import { TEXTS } from '../texts.js';

const isPlural = (value) => typeof value === 'object' && 'other' in value;

/** Each text, list or set of plural forms, by its dotted key. */
const entriesOf = (tree, path = []) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value) || isPlural(value)
      ? [[[...path, name].join('.'), value]]
      : entriesOf(value, [...path, name]),
  );

const textsOf = (value) => (typeof value === 'string' ? [value] : Object.values(value));
const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const withoutCount = (placeholders) => placeholders.filter((name) => name !== '%{count}');

const english = new Map(entriesOf(TEXTS.en.get()));

describe.each(Object.keys(LANGUAGES))('the %s file', (language) => {
  const entries = () => entriesOf(TEXTS[language].get());

  test('has every key and no others', () => {
    expect([...new Map(entries()).keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('has the same placeholders as English', () => {
    for (const [key, value] of entries()) {
      const expected = placeholdersOf(textsOf(english.get(key)).at(-1));
      for (const [form, text] of isPlural(value)
        ? Object.entries(value)
        : [[null, String(value)]]) {
        // Arabic and Hebrew say these counts by the noun's form alone.
        const compared = ['zero', 'one', 'two'].includes(form) ? withoutCount : (names) => names;
        expect([key, compared(placeholdersOf(text))]).toEqual([key, compared(expected)]);
      }
    }
  });

  test('has exactly its language’s plural forms', () => {
    const forms = new Map(Object.entries(pluralCategories)).get(language.split('-')[0]).cardinal;
    for (const [key, value] of entries().filter(([each]) => isPlural(english.get(each)))) {
      expect([key, Object.keys(value).sort()]).toEqual([key, [...forms].sort()]);
    }
  });

  test('names twelve months and seven days, each differently', () => {
    for (const [key, names] of entries().filter(([each]) => Array.isArray(english.get(each)))) {
      expect([key, new Set(names).size]).toEqual([key, english.get(key).length]);
    }
  });

  test('has no empty text, and only Western digits', () => {
    const texts = entries().flatMap(([, value]) => textsOf(value));
    expect(texts.filter((text) => !text.trim() || /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});
