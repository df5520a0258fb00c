// The ways in which people and Sudoku programs save boards. The tests and the benchmark share them.
import { range } from '../../../../utils/collections.js';

const inGroupsOf = (size, cells) => cells.match(new RegExp(`.{${size}}`, 'g'));
const marked = (givens, mark = '.') => givens.replaceAll('0', mark);
const apart = (cells, separator = ' ') => [...cells].join(separator);
const eachRow = (cells, write = (row) => row) => inGroupsOf(9, cells).map(write).join('\n');

/** A grid with `bar` between its boxes, `rule` between its bands, and `edge` above and below. */
function drawn(cells, { space = ' ', bar, side = '', rule, edge = [] }) {
  const rows = inGroupsOf(9, cells).map((row) => {
    const boxes = inGroupsOf(3, row).map((box) => apart(box, space));
    return side + boxes.join(bar) + side;
  });
  return [edge, rows.slice(0, 3), rule, rows.slice(3, 6), rule, rows.slice(6), edge]
    .flat()
    .join('\n');
}

/** Each form writes one board, from its givens, its solution and its number in the file. */
export const FORMS = {
  'one line': (givens) => givens,
  'one line with dots': (givens) => marked(givens),
  'one line with dashes': (givens) => marked(givens, '-'),
  'one line with stars': (givens) => marked(givens, '*'),
  'one line with crosses': (givens) => marked(givens, 'x'),
  'one line in nine groups': (givens) => inGroupsOf(9, givens).join(' '),
  'one line under its number': (givens, _, number) => `${number}\n${givens}`,
  'one line in a numbered list': (givens, _, number) => `#${number} ${givens}`,
  'one line with ellipses': (givens) => marked(givens).replaceAll('...', '…'),
  "this command's output": (givens) => `${givens} xWing 70 812`,
  "Sudoku Exchange's bank": (givens) => `0000183b305c ${givens}  1.2`,
  "Sudoku Explainer's ratings": (givens) => `${marked(givens)} ED=7.1/1.2/1.2`,
  'a link': (givens) => `https://example.com/play?bd=${givens}&v=2`,
  'CSV with the solution': (givens, solution, number) => `${number},${givens},${solution},27,2.2`,
  'CSV with the solution first': (givens, solution) => `"${solution}";"${givens}";"2,2"`,
  'CSV with a column a cell': (givens, solution) => apart(givens + solution, ','),
  'CSV with a column a cell, left blank': (givens) => marked(apart(givens, ','), ''),
  'JSON lines': (givens, solution, number) => JSON.stringify({ number, givens, solution }),
  'nested arrays': (givens) =>
    JSON.stringify(inGroupsOf(9, givens).map((row) => [...row].map(Number))),
  "OpenSudoku's XML": (givens) => `<game created="1778054847256" data="${givens}" time="0" />`,
  'nine lines': (givens) => `${eachRow(givens)}\n`,
  'nine lines with nothing between boards': (givens) => eachRow(marked(givens)),
  'nine lines with dashes': (givens) => `${eachRow(marked(givens, '-'))}\n`,
  'nine lines between rules': (givens) => `---------\n${eachRow(givens)}\n---------`,
  'nine lines, double spaced': (givens) => eachRow(givens, (row) => `${row}\n`),
  'nine lines of underscores': (givens) => `${eachRow(marked(givens, '_'), (row) => apart(row))}\n`,
  "Project Euler's grids": (givens, _, number) => `Grid ${number}\n${eachRow(givens)}`,
  'a title that looks like a row': (givens) => `Puzzle 202701101\n${eachRow(givens)}`,
  'a date as a title': (givens) => `2027-01-10\n${eachRow(givens)}`,
  "SudoCue's .sdk": (givens) => `#AAnn\n#B03-08-2006\n[Puzzle]\n${eachRow(marked(givens))}`,
  'a spreadsheet': (givens) => `${eachRow(givens, (row) => marked(apart(row, ','), ''))}\n`,
  'a spreadsheet, pasted': (givens) =>
    `${eachRow(givens, (row) => marked(apart(row, '\t'), ''))}\n`,
  'a spreadsheet with decimals and a last comma': (givens) =>
    `Easy,,,,,,,,,\n${eachRow(givens, (row) => `${marked(apart(row, ','), '').replace(/\d/g, '$&.0')},`)}`,
  'CSV under column numbers': (givens) =>
    `${range(9)}\n${eachRow(givens, (row) => apart(row, ','))}`,
  'a Markdown table': (givens) =>
    `|${apart('ABCDEFGHI', '|')}|\n|${'---|'.repeat(9)}\n` +
    eachRow(marked(givens, ' '), (row) => `| ${apart(row, ' | ')} |`),
  'source code': (givens) => `board = [${eachRow(givens, (row) => `[${apart(row, ', ')}],`)}]`,
  'numbered rows and columns': (givens) =>
    `    ${range(9, 1).join(' ')}\n${eachRow(givens, (row, at) => `${at + 1} | ${apart(row)}`)}\n`,
  'lettered rows': (givens) => eachRow(givens, (row, at) => `${'ABCDEFGHI'[at]} ${apart(row)}`),
  'bands set apart by blank lines': (givens) => `${drawn(givens, { bar: '  ', rule: '' })}\n\n`,
  "qqwing's grids": (givens) =>
    `${drawn(marked(givens), { bar: ' | ', rule: '-------|-------|-------' })}\n\nTime: 7.4 ms`,
  "Simple Sudoku's .ss": (givens) =>
    drawn(marked(givens), {
      space: '',
      bar: '|',
      side: '|',
      rule: '|---+---+---|',
      edge: '*-----------*',
    }),
  "HoDoKu's grids": (givens) =>
    drawn(marked(givens), {
      bar: '|',
      side: '|',
      rule: ':-----+-----+-----:',
      edge: '.-----.-----.-----.',
    }),
  'rules of nine dashes': (givens) =>
    `${drawn(givens, { space: '', bar: '|', rule: '---|---|---' })}\n`,
  'box-drawing characters': (givens) =>
    drawn(marked(givens, '·'), { bar: '│', side: '║', rule: '╟─────┼─────┼─────╢', edge: '═══' }),
};

export const fileOf = (puzzles, form) =>
  puzzles
    .map(({ givens, solution }, index) => `${FORMS[form](givens, solution, index + 1)}\n`)
    .join('');
