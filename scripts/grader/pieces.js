// Cuts a line into pieces at its spaces and punctuation. A drawn grid is mostly those, and cutting
// it with regular expressions took as long as grading it.
const CELL = 1;
const LETTER = 2;
const DIVIDER = 3;

function kindOf(character) {
  if (/[\d.·?xX_*-]/.test(character)) return CELL;
  return /[\p{L}\p{M}\p{N}]/u.test(character) ? LETTER : DIVIDER;
}

const KINDS_BY_CODE = new Uint8Array(2 ** 16);

function kindAt(text, index) {
  const code = text.charCodeAt(index);
  return (KINDS_BY_CODE[code] ||= kindOf(text[index]));
}

/** The first character that is neither a digit nor a mark for an empty cell; or null. */
export function firstNonCell(text) {
  for (let index = 0; index < text.length; index++) {
    if (kindAt(text, index) !== CELL) return text[index];
  }
  return null;
}

export const isCells = (text) => firstNonCell(text) === null;

/** The runs of cells and letters, as { pieces }, and the same run together, as { characters }. */
export function cutUp(text) {
  const pieces = [];
  let characters = '';
  let start = 0;
  for (let index = 0; index <= text.length; index++) {
    if (index < text.length && kindAt(text, index) !== DIVIDER) continue;
    if (index > start) {
      const piece = text.slice(start, index);
      pieces.push(piece);
      characters += piece;
    }
    start = index + 1;
  }
  return { pieces, characters };
}
