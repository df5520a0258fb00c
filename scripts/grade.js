// Grades a file of boards, one a line: npm run -s grade -- FILE
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { gradeBoard } from '../engine/grading.js';
import { CELL_COUNT } from '../engine/units.js';

const USAGE = `Usage: npm run -s grade -- FILE
Grades one board a line: 81 cells, with 0 or . for an empty one. Give - to read standard input.`;

const BOARD = /^[0-9.]{81}$/;
const READ_FAILURES = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission was denied',
};

function complain(message) {
  console.error(message);
  process.exitCode = 1;
}

function faultOf(cells) {
  const stranger = cells.match(/[^0-9.]/u)?.[0];
  if (stranger === undefined) return `it has ${cells.length} cells instead of ${CELL_COUNT}`;
  if (stranger === '\0' || stranger === '\ufffd') return 'it is not UTF-8 text';
  return `${JSON.stringify(stranger)} is not a digit or a dot`;
}

/** The output for one line of input, which is nothing for a blank or faulty one. */
function gradeLine(line, lineNumber) {
  const givens = line.replace(/\s/g, '');
  if (givens === '') return '';
  if (!BOARD.test(givens)) {
    complain(`Line ${lineNumber} is not a board: ${faultOf(givens)}.`);
    return '';
  }
  const { grade, rating } = gradeBoard(givens);
  return rating === null ? `${givens} ${grade}\n` : `${givens} ${grade} ${rating}\n`;
}

/** Writes once for each chunk read: seldom for a file, and at once for a line that is typed. */
async function gradeStream(input) {
  let output = '';
  let lineNumber = 0;
  const flush = () => {
    process.stdout.write(output);
    output = '';
  };
  const lines = createInterface({ input, crlfDelay: Infinity });
  lines.on('line', (line) => {
    if (output === '') queueMicrotask(flush);
    output += gradeLine(line, ++lineNumber);
  });
  await once(lines, 'close');
}

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') complain(`Cannot write the grades: ${error.message}.`);
  process.exit();
});

const [file, ...extra] = process.argv.slice(2);
if (file === '--help' || file === '-h') {
  console.log(USAGE);
} else if (file === undefined || extra.length > 0) {
  complain(USAGE);
} else {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const input =
    file === '-' ? process.stdin : createReadStream(resolve(process.env.INIT_CWD ?? '', file));
  await gradeStream(input).catch((error) => {
    if (!error.syscall) throw error;
    complain(`Cannot read ${file}: ${READ_FAILURES[error.code] ?? error.message}.`);
  });
}
