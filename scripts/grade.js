// Grades the boards in a text file: npm run -s grade -- [--seconds] FILE
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { typicalSeconds } from '../engine/estimate.js';
import { gradeBoard } from '../engine/grading.js';
import { createBoardReader } from './grader/boardReader.js';

const USAGE = `Usage: npm run -s grade -- [--seconds] FILE
Grades each board in FILE, or in standard input for -. A board is 81 cells on one line or on nine,
with 0 or . for an empty cell. Titles, comments, grid lines and other fields are passed over.
  --seconds   also print how long a typical player takes`;

const OPTIONS = { seconds: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };

// Larger chunks outlive the quick garbage collections, and pile up until a full one.
const CHUNKS = { highWaterMark: 16 * 1024 };
const LONGEST_LINE = 1_000_000;
// A CR at the end of a chunk waits for the next, which may start with its LF.
const LINE_END = /\r?\n|\r(?!$)/;

const READ_FAILURES = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission was denied',
};

function complain(message) {
  console.error(message);
  process.exitCode = 1;
}

function gradeLineOf(givens, { seconds }) {
  const { grade, rating } = gradeBoard(givens);
  if (rating === null) return `${givens} ${grade}\n`;
  return `${givens} ${grade} ${rating}${seconds ? ` ${typicalSeconds(givens)}` : ''}\n`;
}

/** The lines that each chunk completes. A line that grows too long is the last. */
async function* linesByChunk(input) {
  let unfinished = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = (unfinished + chunk).split(LINE_END);
    unfinished = lines.pop();
    yield lines;
    if (unfinished.length > LONGEST_LINE + '\r'.length) break;
  }
  yield [unfinished];
}

/** What shows that the input is no file of boards, so that reading on is pointless; or null. */
function reasonToStop(line) {
  if (line.length > LONGEST_LINE) {
    return `it is longer than the limit of ${LONGEST_LINE.toLocaleString('en')} characters`;
  }
  return line.includes('\0') ? 'it is not UTF-8 text' : null;
}

async function gradeStream(input, options) {
  // Output is written once a chunk: seldom for a file, and at once for a line that is typed.
  let output = '';
  let hasBoards = false;
  const reader = createBoardReader({
    onBoard(givens) {
      output += gradeLineOf(givens, options);
      hasBoards = true;
    },
    onFault: complain,
    onNote: console.error,
  });

  async function flush() {
    process.stdout.write(output);
    output = '';
    for (const stream of [process.stdout, process.stderr]) {
      if (stream.writableNeedDrain) await once(stream, 'drain');
    }
  }

  let lineNumber = 0;
  let reason = null;
  for await (const lines of linesByChunk(input)) {
    for (const line of lines) {
      lineNumber++;
      reason = reasonToStop(line);
      if (reason) break;
      reader.read(line, lineNumber);
    }
    if (reason) break;
    await flush();
  }
  reader.end();
  await flush();
  if (reason) complain(`Line ${lineNumber}: ${reason}. Nothing after it was read.`);
  else if (!hasBoards && !process.exitCode) complain('No boards were found in the input.');
}

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    complain(`${error.message.split('. ')[0]}.\n${USAGE}`);
    return process.exit();
  }
}

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') complain(`Cannot write the grades: ${error.message}.`);
  process.exit();
});

const { values: options, positionals: files } = readArguments();
if (options.help) {
  console.log(USAGE);
} else if (files.length !== 1) {
  complain(USAGE);
} else {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const [file] = files;
  const input =
    file === '-'
      ? process.stdin
      : createReadStream(resolve(process.env.INIT_CWD ?? '', file), CHUNKS);
  await gradeStream(input, options).catch((error) => {
    if (!error.syscall) throw error;
    complain(`Cannot read ${file}: ${READ_FAILURES[error.code] ?? error.message}.`);
  });
}
