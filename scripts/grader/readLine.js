// Says what one line of text holds. There is one rule for every file format: spaces and punctuation
// only cut a line into pieces, and pieces of equal length that make 81 cells are a board. Nine
// cells are a row of one. Words are passed over, unless they stand beside the remains of a board.
import { CELL_COUNT } from '../../engine/units.js';
import {
  cellsOfPlainRow,
  cellsOfTable,
  charactersOf,
  fieldsOf,
  firstNonCell,
  isCells,
} from './pieces.js';

export const ROW_LENGTH = 9;

// More cells than any number, date or id has, so they were meant as a board.
const FEWEST_REMAINS = 24;

// Dashes, underscores and stars mark empty cells, but with no digit among them they draw a rule.
const RULE = /^(\.*[-_*][-_*.]*)?$/;
const RULE_CROSSING = /- ?\+/;
const ROW_LABEL = /^\s*[\dA-J][\s|│┃║:;,)]/i;
const DIGITS_AS_DECIMALS = /^[\s,;"[]*(\d\.0([\s,;"[\]]+|$)){1,81}$/;

// Two different letters, since one letter over and over may stand for empty cells.
const WORD = /(\p{L})(?!\1)[\p{L}\p{M}]/iu;
const DATE = /\b((19|20)\d\d([-./]\d\d?){2}|(\d\d?[-./]){2}(19|20)\d\d)(?!\d)/;
const BARE_NUMBER = /^\d{1,6}$/;
const NUMBER_AS_TITLE = /^(\p{L}|[#[(]|[-=*]+ )?\d{1,6}(\p{L}|[.:)\]]| [-=*]+)?$/u;
const COMMENT = /^\s*(#(?!\d{1,6}[\s:,])|\/\/)/;
const COMMENT_AT_END = /\s(#|\/\/).*/;
const ROUNDED_BOARD = /\b\d([.,]\d+)?e\+[5-8]\d\b/i;
const NON_ASCII = /[^\0-\x7f]/;

const isNearlyRow = ({ length }) => Math.abs(length - ROW_LENGTH) <= 2;
const isFilled = (cells) => !/[^1-9]/.test(cells);

/** Why some characters are neither a row nor a board. */
export function faultOf(characters) {
  const nonCell = firstNonCell(characters);
  if (nonCell) return `"${nonCell}" is not a digit or an empty cell`;
  const count = characters.length === 1 ? '1 cell' : `${characters.length} cells`;
  return `found ${count}, but a row has ${ROW_LENGTH} and a board has ${CELL_COUNT}`;
}

// Unequal pieces stay apart, or a board that lost a cell would take one from the rating beside it.
const areEvenParts = (length, other) =>
  length === other && (length === 1 || length === 3 || length === 9 || length === 27);
const always = () => true;
const never = () => false;

/** With a column for each cell, a board and its solution run together into one field. */
function boardsIn(field) {
  const count = field.length / CELL_COUNT;
  if ((count !== 1 && count !== 2) || !isCells(field) || RULE.test(field)) return [];
  return count === 1 ? [field] : [field.slice(0, CELL_COUNT), field.slice(CELL_COUNT)];
}

function isBrokenBoard(field) {
  if (field.length < FEWEST_REMAINS || field.replace(/\D/g, '').length < 5) return false;
  return isCells(field) || Math.abs(field.length - CELL_COUNT) <= ROW_LENGTH;
}

function solves(solution, board) {
  if (board === undefined || !isFilled(solution)) return false;
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const digit = board.charCodeAt(cell) - '0'.charCodeAt(0);
    if (digit >= 1 && digit <= 9 && board[cell] !== solution[cell]) return false;
  }
  return true;
}

const withoutSolutions = (boards) =>
  boards.filter((board, index) => {
    const [before, after] = [boards[index - 1], boards[index + 1]];
    return !solves(board, before) && (board === after || !solves(board, after));
  });

const broken = (cause) => ({ kind: 'broken', cause });
const row = (cells, mayBeTitle = false) => ({ kind: 'row', cells, mayBeTitle });

/** A line with no board and no plain row: a title, a row among words, or something broken. */
function readOtherLine(line) {
  const text = line.replace(COMMENT_AT_END, '').trim();
  if (!/[\d.·_]/.test(text)) return { kind: 'title' };
  if (ROUNDED_BOARD.test(text)) return broken('a spreadsheet has rounded the board to a number');
  if (BARE_NUMBER.test(text)) return { kind: 'number', digits: text };

  const [pieces, fields] = [fieldsOf(text, never), fieldsOf(text, always)];
  if (fields.some((field) => boardsIn(field).length > 0)) {
    const sizes = pieces.filter(isCells).map(({ length }) => length);
    return broken(`found groups of ${sizes.join(', ')} cells, but a board has 81 in equal groups`);
  }
  const remains = pieces.find(isBrokenBoard) ?? fields.find(isBrokenBoard);
  if (remains) return broken(faultOf(remains));
  if (DATE.test(text) || NUMBER_AS_TITLE.test(text)) return { kind: 'title' };

  const cellPieces = pieces.filter(isCells);
  const cells = fields.find(isCells) ?? '';
  const isNumbered = cells.length === ROW_LENGTH + 1 && cellPieces[0].length === 1;
  if ((cells.length === ROW_LENGTH || isNumbered) && cells === cellPieces.join('')) {
    return row(cells, cellPieces.length < 3 && WORD.test(text));
  }
  if (pieces.length === ROW_LENGTH && cellPieces.length === ROW_LENGTH - 1 && WORD.test(text)) {
    return broken(`"${pieces.find((piece) => !isCells(piece))}" is not a digit or an empty cell`);
  }
  if (WORD.test(text)) return { kind: 'title' };

  // A row with a slip in it keeps its place, so that the rows around it are not miscounted.
  const characters = pieces.join('');
  return isNearlyRow(characters) ? row(characters) : broken(faultOf(characters));
}

function readBoards(text) {
  const [boards, otherFields] = [[], []];
  for (const field of fieldsOf(text, areEvenParts)) {
    const found = boardsIn(field);
    if (found.length > 0) boards.push(...found);
    else otherFields.push(field);
  }
  if (boards.length === 0) return null;

  // A solution must not pass for the line's board when its puzzle lies beside it in pieces.
  // Beside an unfinished board, short fields are just numbers, however many there are.
  const suspects = boards.every(isFilled)
    ? otherFields.concat(fieldsOf(otherFields.join(' '), always))
    : otherFields.filter(({ length }) => length > CELL_COUNT / 2);
  const remains = suspects.find(isBrokenBoard);
  return remains ? broken(faultOf(remains)) : { kind: 'boards', boards: withoutSolutions(boards) };
}

function readContent(text) {
  const boards = text.length >= CELL_COUNT && readBoards(text);
  if (boards) return boards;

  const table = cellsOfTable(text);
  if (table?.length === ROW_LENGTH) return row(table);

  const characters = charactersOf(text);
  const labelLength = characters.length - ROW_LENGTH;
  if (labelLength === 0 || (labelLength === 1 && ROW_LABEL.test(text))) {
    if (isCells(characters.slice(labelLength)) && !RULE_CROSSING.test(text)) return row(characters);
  }

  if (table && isNearlyRow(table)) return row(table);
  if (RULE.test(characters)) return { kind: text.trim() === '' ? 'blank' : 'rule' };
  if (table?.length === CELL_COUNT) return { kind: 'boards', boards: [table] };
  return readOtherLine(text);
}

/**
 * What a line holds, by `kind`:
 *   boards   `boards`, of 81 cells each; a solution beside its own puzzle is left out
 *   row      `cells`, which may be faulty or start with the row's label; and `mayBeTitle`
 *   number   `digits`, which stand alone
 *   comment  `hidesBoard` if a board has been commented out
 *   broken   `cause`, in words
 *   blank, rule, title
 */
export function readLine(line) {
  if (DIGITS_AS_DECIMALS.test(line)) return readLine(line.replaceAll('.0', ''));
  const cells = cellsOfPlainRow(line);
  if (cells) return row(cells);

  // This turns full-width digits into plain ones, and an editor's ellipsis back into three dots.
  const text = NON_ASCII.test(line) ? line.normalize('NFKC') : line;
  if (!COMMENT.test(text)) return readContent(text);
  const isBoard = (field) => field.length >= CELL_COUNT && isCells(field) && /\d/.test(field);
  return { kind: 'comment', hidesBoard: fieldsOf(text, always).some(isBoard) };
}
