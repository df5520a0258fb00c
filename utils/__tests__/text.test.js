import { clockText } from '../durations.js';
import { isSameWord, isStartOfWord } from '../text.js';

test.each([
  [' reset\n', 'RESET'],
  ['Re set', 'RESET'],
  ['ＲＥＳＥＴ', 'RESET'],
  ['sıfırla', 'SIFIRLA'],
  ['sil', 'SİL'],
  ['loschen', 'LÖSCHEN'],
  ['сброс', 'СБРОС'],
  ['りせっと', 'リセット'],
  ['ﾘｾｯﾄ\u3000', 'リセット'],
])('%j is the word %s', (typed, word) => {
  expect(isSameWord(typed, word)).toBe(true);
});

test.each(['', 'rese', 'resets'])('%j is not the word RESET', (typed) => {
  expect(isSameWord(typed, 'RESET')).toBe(false);
});

test('a word that is half typed is told from one that is mistyped', () => {
  const typings = ['', 'res', 'reset', 'rest', 'resets'];
  expect(typings.filter((typed) => isStartOfWord(typed, 'RESET'))).toEqual(['', 'res', 'reset']);
});

test('a time shows hours only once it has them', () => {
  expect([0, 252_999, 3_599_999, 3_852_000].map(clockText)).toEqual([
    '00:00',
    '04:12',
    '59:59',
    '1:04:12',
  ]);
});
