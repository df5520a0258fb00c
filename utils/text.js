// Upper case, because it joins Turkish dotted and dotless i where lower case does not.
const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\s\u0300-\u036f]/g, '')
    .toUpperCase();

/** Whatever the letter case, accents and spaces. */
export const isSameWord = (typed, word) => fold(typed) === fold(word);
