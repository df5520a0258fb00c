import * as fc from 'fast-check';
import campaign from '../../../data/campaign.json' with { type: 'json' };
import { createBoardReader } from '../boardReader.js';
import { fileOf, FORMS } from './support/forms.js';

const [FIRST, SECOND] = [campaign[40], campaign[200]];
const { givens: BOARD, solution: SOLUTION } = FIRST;
const ROWS = BOARD.match(/.{9}/g);

function read(...lines) {
  const result = { boards: [], faults: [], notes: [] };
  const reader = createBoardReader({
    onBoard: (givens) => result.boards.push(givens.replaceAll('.', '0')),
    onFault: (message) => result.faults.push(message),
    onNote: (message) => result.notes.push(message),
  });
  lines.flatMap((text) => text.split('\n')).forEach((line, index) => reader.read(line, index + 1));
  reader.end();
  return result;
}

const cleanly = (...boards) => ({ boards, faults: [], notes: [] });
const givensOf = (puzzles) => puzzles.map(({ givens }) => givens);
const withEmptyRow = (row) => ({ ...FIRST, givens: ROWS.with(row, '000000000').join('') });
const cellCount = (line, count) =>
  `Line ${line}: found ${count} cells, but a row has 9 and a board has 81.`;

describe.each(Object.keys(FORMS))('%s', (form) => {
  test('is read exactly, with empty rows too', () => {
    const puzzles = [...[0, 3, 8].map(withEmptyRow), ...campaign, withEmptyRow(0), withEmptyRow(8)];
    expect(read(fileOf(puzzles, form))).toEqual(cleanly(...givensOf(puzzles)));
  });

  test('is never misread or skipped in silence when a character or line is lost or doubled', () => {
    const puzzles = [FIRST, SECOND, campaign[299]];
    const boards = givensOf(puzzles);
    const text = fileOf(puzzles, form);
    const isOneLine = text.split('\n').length < 9;
    const property = fc.property(fc.boolean(), fc.nat(), fc.boolean(), (byLine, where, isLost) => {
      const parts = text.match(byLine && !isOneLine ? /.*\n/g : /./gs);
      const at = where % parts.length;
      // Where empty cells are left blank, losing a digit just makes another board.
      fc.pre(!(isLost && /^\d$/.test(parts[at]) && /spreadsheet|table|left blank/.test(form)));
      const result = read(parts.with(at, isLost ? '' : parts[at].repeat(2)).join(''));
      expect(boards).toEqual(expect.arrayContaining(result.boards));
      if (result.faults.length + result.notes.length === 0) expect(result.boards).toEqual(boards);
    });
    fc.assert(property, { seed: 1, numRuns: 200, unbiased: true });
  });
});

test.each([
  'quizzes,solutions',
  '# 2 boards',
  '// 123456789',
  '=== Sudoku 12 ===',
  '--- 12 ---',
  '12.',
  '10/01/2027',
  'Made on 2027-01-10 at 12:34:56 from seed 123456789',
  '1 puzzle generated in 0.008057 seconds.',
  '<folder name="Easy" created="1778054847256">',
  '第1問',
  'पहेली 1',
  '-'.repeat(81),
  ',,,,,,,,',
])('the line "%s" is passed over', (title) => {
  expect(read(title, BOARD, title, ...ROWS, title)).toEqual(cleanly(BOARD, BOARD));
});

test('a finished grid is a board, unless it solves the one beside it on its line', () => {
  expect(read(BOARD, SOLUTION)).toEqual(cleanly(BOARD, SOLUTION));
  expect(read(`${BOARD}:1:${SOLUTION}`)).toEqual(cleanly(BOARD));
  expect(read(`${BOARD},${SECOND.solution}`)).toEqual(cleanly(BOARD, SECOND.solution));
});

test('every board of a line is read', () => {
  expect(read(JSON.stringify(campaign))).toEqual(cleanly(...givensOf(campaign)));
});

test('a grid whose first row runs from 1 to 9 keeps that row', () => {
  const relabelled = SOLUTION.replace(/./g, (digit) => SOLUTION.indexOf(digit) + 1);
  const rows = relabelled.match(/.{9}/g);
  expect(read(...rows, '', ...rows)).toEqual(cleanly(relabelled, relabelled));
});

test.each([1, 2, 9, 200])("a spreadsheet's blank rows set %i boards apart", (count) => {
  const grid = `,,,,,,,,\n${fileOf([FIRST], 'a spreadsheet').trim()}`;
  expect(read(...Array(count).fill(grid))).toEqual(cleanly(...Array(count).fill(BOARD)));
});

test('a number at the top must be how many boards there are', () => {
  expect(read('2', BOARD, BOARD)).toEqual(cleanly(BOARD, BOARD));
  expect(read('12345', BOARD).faults).toEqual([
    'Line 1: 12345 is not a board, nor the number of boards (1).',
  ]);
});

test('a board that is commented out is left out, with a note', () => {
  const notes = ['Line 1: the board in this comment is not graded.'];
  expect(read(`# ${BOARD}`, SECOND.givens)).toEqual({ ...cleanly(SECOND.givens), notes });
});

test.each([
  [
    'a short board beside a one-digit rating',
    [`${BOARD.slice(1)} 3`],
    'Line 1: found groups of 80, 1 cells, but a board has 81 in equal groups.',
  ],
  ['a short board beside words', [`Monday's puzzle: ${BOARD.slice(40)}`], cellCount(1, 41)],
  ['a short board beside its solution', [`${BOARD.slice(2)},${SOLUTION}`], cellCount(1, 79)],
  ['a 4×4 board', ['1020201002400000'], cellCount(1, 16)],
  [
    'a letter for an empty cell',
    [BOARD.replaceAll('0', 'o')],
    'Line 1: "o" is not a digit or an empty cell.',
  ],
  [
    'a board that a spreadsheet took for a number',
    ['7,3.0206E+78,easy'],
    'Line 1: a spreadsheet has rounded the board to a number.',
  ],
  ['a short row', ROWS.with(3, '53..7...'), cellCount(4, 8)],
  ['a long row', ROWS.with(3, '5 3 . . 7 . . . . .'), cellCount(4, 10)],
  ['a letter in a row', ROWS.with(8, '53o.7....'), 'Line 9: "o" is not a digit or an empty cell.'],
  ['a word for a cell', ['NaN,4,9,0,0,0,2,0,1'], 'Line 1: "NaN" is not a digit or an empty cell.'],
  ['a lone row', [ROWS[0]], 'Line 1: found 1 row, but a board has 9.'],
  ['a lost row', ROWS.slice(1), 'Line 1: found 8 rows from here to line 8, but a board has 9.'],
  [
    'a lost row in grids that touch',
    [...ROWS.slice(1), ...ROWS],
    'Line 1: found 17 rows from here to line 17, but a board has 9.',
  ],
])('%s is named, and the next board is still read', (_, lines, fault) => {
  const next = fileOf([SECOND], 'nine lines');
  expect(read(...lines, '', next)).toEqual({ ...cleanly(SECOND.givens), faults: [fault] });
});

test.each([
  ['pencil marks', (row) => [...row].join(' ').replaceAll('0', '157')],
  ['a letter for empty cells', (row) => row.replaceAll('0', 'o')],
  ['two grids side by side', (row) => `${row}  ${row}`],
  ['spaces for empty cells', (row) => `|${row.replaceAll('0', ' ')}|`],
])('a grid with %s is refused', (_, write) => {
  const { boards, faults } = read(...ROWS.map(write));
  expect(boards).toEqual([]);
  expect(faults[0]).toMatch(/^Line 1: /);
});

describe('more grids that touch than can be held', () => {
  const boards = givensOf(campaign);
  const lines = fileOf(campaign, 'nine lines with nothing between boards').trim().split('\n');

  test('are read without waiting for the end', () => {
    const onBoard = jest.fn();
    const reader = createBoardReader({ onBoard });
    lines.forEach((line, index) => reader.read(line, index + 1));
    expect(onBoard.mock.calls.length).toBeGreaterThanOrEqual(200);
  });

  test('may have a board that repeats a digit among them', () => {
    const some = boards.map((board, index) => (index % 7 ? board : `11${board.slice(2)}`));
    expect(read(...some.join('').match(/.{9}/g))).toEqual(cleanly(...some));
  });

  test('are never misread when a row is lost or doubled', () => {
    const property = fc.property(fc.nat(lines.length - 1), fc.boolean(), (at, isLost) => {
      const result = read(...(isLost ? lines.toSpliced(at, 1) : lines.toSpliced(at, 0, lines[at])));
      expect(result.boards).toEqual(boards.slice(0, result.boards.length));
      expect(result.faults[0]).toMatch(new RegExp(`^Line ${9 * result.boards.length + 1}: `));
    });
    fc.assert(property, { seed: 1, numRuns: 200, unbiased: true });
  });
});
