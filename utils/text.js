const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

// Upper case, because it joins Turkish dotted and dotless i where lower case does not.
const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\s\u0300-\u036f]/g, '')
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .toUpperCase();

/** Whatever the letter case and width, the accents, the spaces and the kind of Japanese kana. */
export const isSameWord = (typed, word) => fold(typed) === fold(word);

/** Whether typing on could still give the word. */
export const isStartOfWord = (typed, word) => fold(word).startsWith(fold(typed));

/** Keeps a figure such as 5 / 31 or +4 in its order among right-to-left text. */
export const leftToRight = (figure) => `\u2066${figure}\u2069`;
