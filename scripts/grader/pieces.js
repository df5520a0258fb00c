// Cuts a line into pieces at its spaces and punctuation. A drawn grid is mostly those, and can take
// as long to read as to grade, so this is written for speed.
import { CELL_COUNT } from '../../engine/units.js';
import { range } from '../../utils/collections.js';

const CELL = 1;
const LETTER = 2;
// This kind and the next divide pieces.
const DIVIDER = 3;
const COLUMN_END = 4;

function kindOf(character) {
  if (/[\d.·?xX_*-]/.test(character)) return CELL;
  if (/[,;\t|│┃║]/.test(character)) return COLUMN_END;
  return /[\p{L}\p{M}\p{N}]/u.test(character) ? LETTER : DIVIDER;
}

const [SPACE_CODE, ONE_CODE, NINE_CODE] = Buffer.from(' 19');
const KINDS_BY_CODE = new Uint8Array(2 ** 16);

const kindOfCode = (code) => (KINDS_BY_CODE[code] ||= kindOf(String.fromCharCode(code)));
const kindAt = (text, index) => kindOfCode(text.charCodeAt(index));

/** The first character that is neither a digit nor a mark for an empty cell; or null. */
export function firstNonCell(text) {
  for (let index = 0; index < text.length; index++) {
    if (kindAt(text, index) !== CELL) return text[index];
  }
  return null;
}

export const isCells = (text) => firstNonCell(text) === null;

const ROW_CODES = range(9);

/** A short cut for most lines of a grid: nine cells with only spaces, bars or commas. Else null. */
export function cellsOfPlainRow(text) {
  let count = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === SPACE_CODE || kindOfCode(code) === COLUMN_END) continue;
    if (kindOfCode(code) !== CELL || count === ROW_CODES.length) return null;
    ROW_CODES[count++] = code;
  }
  return count === ROW_CODES.length ? String.fromCharCode(...ROW_CODES) : null;
}

/** The text without its spaces and punctuation. */
export function charactersOf(text) {
  let characters = '';
  let start = 0;
  for (let index = 0; index < text.length; index++) {
    if (kindAt(text, index) < DIVIDER) continue;
    if (index > start) characters += index === start + 1 ? text[start] : text.slice(start, index);
    start = index + 1;
  }
  return characters + text.slice(start);
}

/**
 * The pieces of the text. Neighbours that are all cells are joined into one field, where
 * `belongTogether` says so of their lengths.
 */
export function fieldsOf(text, belongTogether) {
  const fields = [];
  let field = '';
  let cellsBefore = 0;
  for (let start = 0, end = 0; start < text.length; start = ++end) {
    let hasLetter = false;
    for (let kind; end < text.length && (kind = kindAt(text, end)) < DIVIDER; end++) {
      hasLetter ||= kind === LETTER;
    }
    if (end === start) continue;
    const cellCount = hasLetter ? 0 : end - start;
    const isJoined = cellCount > 0 && cellsBefore > 0 && belongTogether(cellCount, cellsBefore);
    if (!isJoined && field !== '') {
      fields.push(field);
      field = '';
    }
    field += end === start + 1 ? text[start] : text.slice(start, end);
    cellsBefore = cellCount;
  }
  return field === '' ? fields : [...fields, field];
}

/** The cells of a line such as `5,3,,,7`, with `_` for a blank; null for any other kind. */
export function cellsOfTable(text) {
  let cells = '';
  let cell = null;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const kind = kindOfCode(code);
    if (kind === COLUMN_END) {
      cells += cell ?? '_';
      cell = null;
    } else if (kind !== DIVIDER) {
      if (cell !== null || code < ONE_CODE || code > NINE_CODE) return null;
      cell = text[index];
    }
  }
  const isBetweenBars = /^\s*[|│┃║].*[|│┃║]\s*$/.test(text);
  return isBetweenBars ? cells.slice(1) : cells + (cell ?? '_');
}

const BOARD_BYTES = Buffer.alloc(CELL_COUNT);
const BYTES_BY_CELL = Buffer.alloc(256, '.');
BYTES_BY_CELL.write('0123456789', '0'.charCodeAt(0));

/** The 81 cells of a board, with a dot in place of every other mark for an empty cell. */
export function withDots(cells) {
  const length = BOARD_BYTES.write(cells, 'latin1');
  for (let at = 0; at < length; at++) BOARD_BYTES[at] = BYTES_BY_CELL[BOARD_BYTES[at]];
  return BOARD_BYTES.toString('latin1', 0, length);
}
