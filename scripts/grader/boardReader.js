// Turns lines of text into boards. Most of the work is to find where a grid of nine rows ends, so
// that one which has lost a row never borrows one from the next.
//
// A row is:
//   cells       its cells as written
//   mayBeTitle  whether it is just a number beside words, as in "Puzzle 202701101"
//   lineNumber  where it stands
//   gap         how far it is set apart from the row above, by GAP_WIDTHS
import { gridOf } from '../../engine/grid.js';
import { isCells, withDots } from './pieces.js';
import { faultOf, readLine, ROW_LENGTH } from './readLine.js';

const ROW_COUNT = 9;
const GAP_WIDTHS = { rule: 1, blank: 3, comment: 3 };

// Rows wait until they can be counted, but memory must not grow with the file.
const MOST_ROWS_HELD = 100 * ROW_COUNT;
// This many grids must look right before those above them are read uncounted.
const GRIDS_AS_PROOF = 9;

// The labels of nine rows or columns, in order.
const NUMBERING = /^(123456789|012345678|ABCDEFGH[IJ])$/i;
// Only dashes, underscores or stars: either a rule or an empty row.
const STROKES = /^(?:-+|_+|\*+)$/;

const givensOf = (rows) => withDots(rows.map(({ cells }) => cells).join(''));
const isStrokes = ({ cells }) => STROKES.test(cells);
const repeatsDigit = (rows) => gridOf(givensOf(rows)) === null;
const areMiscounted = (grids) => grids.filter(repeatsDigit).length > grids.length / 2;
const isFaulty = ({ cells }) => cells.length !== ROW_LENGTH || !isCells(cells);

/** `---------` is an empty row only beside a row that also marks its empty cells with dashes. */
const isRuleBeside = (row, other) => isStrokes(row) && !other.cells.includes(row.cells[0]);

/** A first row of 1 to 9 may be a real one, if it makes nine rows and clashes with none of them. */
const hasColumnNumbers = (rows) =>
  NUMBERING.test(rows[0].cells) &&
  (rows.length === ROW_COUNT + 1 || (rows.length === ROW_COUNT && repeatsDigit(rows)));

/** Takes off column numbers, row labels, and the blank column that a last comma makes. */
function withoutMargins(grid) {
  const rows = hasColumnNumbers(grid) ? grid.slice(1) : grid;
  if (!rows.every(({ cells }) => cells.length === ROW_LENGTH + 1)) return rows;
  const column = (index) => rows.map(({ cells }) => cells[index]).join('');
  const cut = (from, to) => rows.map((row) => ({ ...row, cells: row.cells.slice(from, to) }));
  if (NUMBERING.test(column(0))) return cut(1);
  return STROKES.test(column(ROW_LENGTH)) ? cut(0, ROW_LENGTH) : rows;
}

/** A table's blank row, or a row of 1 to 9, may belong to a board or stand between two. */
const mayBeSpacer = (row) => isStrokes(row) || NUMBERING.test(row.cells);

function withSpacersAsGaps(rows) {
  const isBelowSpacer = (index) => index > 0 && mayBeSpacer(rows[index - 1]);
  return rows
    .map((row, index) => (isBelowSpacer(index) ? { ...row, gap: row.gap + GAP_WIDTHS.rule } : row))
    .filter((row) => !mayBeSpacer(row));
}

function splitBefore(items, isStart) {
  const parts = [];
  items.forEach((item, index) => {
    if (index === 0 || isStart(item, index)) parts.push([item]);
    else parts.at(-1).push(item);
  });
  return parts;
}

/**
 * Divides rows into grids at their widest gaps. Where no gap sets a whole grid apart, the rows are
 * counted off in nines. Rows that fit neither way stay together, as one faulty grid.
 */
function gridsIn(rows) {
  if (rows.length <= ROW_COUNT || hasColumnNumbers(rows) || rows.every(mayBeSpacer)) return [rows];
  const widest = Math.max(...rows.slice(1).map(({ gap }) => gap));
  const parts = splitBefore(rows, ({ gap }) => gap === widest);
  const isLong = (part) => part.length >= ROW_COUNT;
  if (parts.some(isLong)) {
    const groups = splitBefore(parts, (part, index) => isLong(part) || isLong(parts[index - 1]));
    return groups.flatMap((group) => gridsIn(group.flat()));
  }
  const nines = splitBefore(rows, (_, index) => index % ROW_COUNT === 0);
  const fits = (grid, index) => isLong(grid) && (index === 0 || grid[0].gap === widest);
  if (!rows.some(mayBeSpacer)) return nines.every(fits) ? nines : [rows];

  // With spacers counted as rows the count may fit by chance, but then the grids repeat digits.
  return nines.every(fits) && !areMiscounted(nines) ? nines : gridsIn(withSpacersAsGaps(rows));
}

function faultsOfGrid(rows) {
  const faults = rows
    .filter(isFaulty)
    .map((row) => `Line ${row.lineNumber}: ${faultOf(row.cells)}.`);
  if (rows.length === ROW_COUNT || faults.length === rows.length) return faults;

  const [first, last] = [rows[0], rows.at(-1)];
  const count =
    first === last ? '1 row' : `${rows.length} rows from here to line ${last.lineNumber}`;
  return [`Line ${first.lineNumber}: found ${count}, but a board has ${ROW_COUNT}.`, ...faults];
}

/**
 * Returns { read(text, lineNumber), end() }. It calls `onBoard(givens)` for each board in turn,
 * `onFault(message)` for what is broken or ambiguous, and `onNote(message)` for a board that was
 * commented out.
 */
export function createBoardReader({ onBoard, onFault, onNote }) {
  let held = [];
  let gap = 0;
  let boardCount = 0;
  let statedCount = null;
  let lastNumber = 0;

  function acceptBoard(givens) {
    boardCount++;
    onBoard(givens);
  }

  function readGrid(grid) {
    if (grid.every(isStrokes) || (grid.length < 3 && grid[0].mayBeTitle)) return;
    const rows = withoutMargins(grid);
    const faults = faultsOfGrid(rows);
    if (faults.length === 0) acceptBoard(givensOf(rows));
    for (const fault of faults) onFault(fault);
  }

  function readHeldRows() {
    if (held.length === 0) return;
    gridsIn(held).forEach(readGrid);
    held = [];
  }

  /** Below a lost row, every nine rows mix two boards, and so nearly always repeat a digit. */
  function makeRoom() {
    const from = held[0].lineNumber;
    const grids = gridsIn(held);
    const proof = grids.splice(Math.max(1, grids.length - GRIDS_AS_PROOF));
    held = proof.flat();
    if (areMiscounted(proof.map(withoutMargins))) {
      const to = held[0].lineNumber;
      onFault(`Line ${from}: a row seems lost or doubled, so nothing up to line ${to} is graded.`);
    } else {
      grids.forEach(readGrid);
    }
  }

  function addRow({ cells, mayBeTitle }, lineNumber) {
    const row = { cells, mayBeTitle, lineNumber, gap };
    if (held.at(-1)?.mayBeTitle !== mayBeTitle) readHeldRows();
    if (held.length > 0 && isRuleBeside(row, held.at(-1))) {
      gap += GAP_WIDTHS.rule;
      return;
    }
    while (held.length > 0 && isRuleBeside(held.at(-1), row)) held.pop();
    if (held.length === MOST_ROWS_HELD) makeRoom();
    held.push(row);
    gap = 0;
  }

  function addGap(width) {
    gap += width;
    // A blank line after nine rows ends them, so a grid that is typed in is answered at once.
    const isNarrower = (row, index) => index === 0 || row.gap < gap;
    if (held.length === ROW_COUNT && held.every(isNarrower)) readHeldRows();
  }

  /** Numbers on their own may count the boards off from 1, or the top line may give their total. */
  function checkNumber(digits, lineNumber) {
    const isNext = Number(digits) === lastNumber + 1 || digits === '1';
    lastNumber = Number(digits);
    if (isNext) return;
    if (lineNumber === 1) statedCount = lastNumber;
    else onFault(`Line ${lineNumber}: ${faultOf(digits)}.`);
  }

  function read(text, lineNumber) {
    const line = readLine(text);
    if (line.kind === 'row') addRow(line, lineNumber);
    else if (line.kind in GAP_WIDTHS) addGap(GAP_WIDTHS[line.kind]);
    else readHeldRows();

    if (line.kind === 'boards') line.boards.map(withDots).forEach(acceptBoard);
    else if (line.kind === 'number') checkNumber(line.digits, lineNumber);
    else if (line.kind === 'broken') onFault(`Line ${lineNumber}: ${line.cause}.`);
    else if (line.hidesBoard)
      onNote(`Line ${lineNumber}: the board in this comment is not graded.`);
  }

  function end() {
    readHeldRows();
    if (statedCount !== null && statedCount !== boardCount) {
      onFault(`Line 1: ${statedCount} is not a board, nor the number of boards (${boardCount}).`);
    }
  }

  return { read, end };
}
