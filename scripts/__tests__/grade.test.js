import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import campaign from '../../data/campaign.json' with { type: 'json' };
import { typicalSeconds } from '../../engine/estimate.js';

const SCRIPT = require.resolve('../grade.js');
const [EASY, HARD] = [campaign[0], campaign.at(-1)];
const lineFor = ({ givens, hardestTechnique, rating }) =>
  `${givens} ${hardestTechnique} ${rating}\n`;

const folder = mkdtempSync(join(tmpdir(), 'grade-'));
afterAll(() => rmSync(folder, { recursive: true }));

function grade(args, input) {
  const options = { input, encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } };
  const { stdout, stderr, status } = spawnSync(process.execPath, [SCRIPT, ...args], options);
  return { stdout, stderr, status };
}

test('it grades a file named from the folder that npm was run in', () => {
  writeFileSync(join(folder, 'boards.txt'), `${EASY.givens}\n${HARD.givens}\n`);
  const stdout = lineFor(EASY) + lineFor(HARD);
  expect(grade(['boards.txt'])).toEqual({ stdout, stderr: '', status: 0 });
});

test('it takes dots, blank lines, CRLF, a BOM, stray spaces and no last newline', () => {
  const dotted = { ...HARD, givens: HARD.givens.replaceAll('0', '.') };
  const input = `\ufeff ${EASY.givens}\t\r\n\r\n  \r\n${dotted.givens.replace(/.{9}/g, '$& ')}`;
  const stdout = lineFor(EASY) + lineFor(dotted);
  expect(grade(['-'], input)).toEqual({ stdout, stderr: '', status: 0 });
});

test('it gives a verdict and no rating to a board that logic cannot finish', () => {
  const [empty, repeated] = ['0'.repeat(81), '11'.padEnd(81, '0')];
  const stdout = `${empty} manySolutions\n${repeated} noSolution\n`;
  expect(grade(['-'], `${empty}\n${repeated}\n`)).toEqual({ stdout, stderr: '', status: 0 });
});

test('it names each line that is no board, and still grades the rest', () => {
  expect(grade(['-'], `${EASY.givens}\n\n123\nq${EASY.givens.slice(1)}\n${HARD.givens}\n`)).toEqual(
    {
      stdout: lineFor(EASY) + lineFor(HARD),
      stderr:
        'Line 3: found 3 cells, but a row has 9 and a board has 81.\n' +
        'Line 4: "q" is not a digit or an empty cell.\n',
      status: 1,
    },
  );
});

test('it calls a finished grid already solved', () => {
  const stdout = `${EASY.solution} alreadySolved\n`;
  expect(grade(['-'], EASY.solution)).toEqual({ stdout, stderr: '', status: 0 });
});

test('--seconds adds a time to each rated board, and the output can be read back', () => {
  const timed = `${lineFor(HARD).trim()} ${typicalSeconds(HARD.givens)}\n`;
  const stdout = `${timed}${EASY.solution} alreadySolved\n`;
  for (const input of [`${HARD.givens}\n${EASY.solution}`, stdout]) {
    expect(grade(['--seconds', '-'], input)).toEqual({ stdout, stderr: '', status: 0 });
  }
});

test.each(['\r\n', '\r'])('it counts lines that end in %j, across chunks too', (end) => {
  writeFileSync(join(folder, 'ends.txt'), `#${end.repeat(100_000)}000${end}${EASY.givens}${end}`);
  const stderr = expect.stringMatching(/^Line 100001: found 3 cells/);
  expect(grade(['ends.txt'])).toEqual({ stdout: lineFor(EASY), stderr, status: 1 });
});

test.each(['', '\n\n', 'puzzle,solution\n'])('it says that %j holds no boards', (input) => {
  const stderr = 'No boards were found in the input.\n';
  expect(grade(['-'], input)).toEqual({ stdout: '', stderr, status: 1 });
});

test('it reads a line of the greatest length', () => {
  const input = `${EASY.givens.padStart(1_000_000)}\r\n`;
  expect(grade(['-'], input)).toEqual({ stdout: lineFor(EASY), stderr: '', status: 0 });
});

test('it refuses a longer line without waiting for its end', async () => {
  const child = spawn(process.execPath, [SCRIPT, '-']);
  child.stdin.write(`${EASY.givens}\n${'0'.repeat(1_000_002)}`);
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  expect({ stdout, status }).toEqual({ stdout: lineFor(EASY), status: 1 });
  expect(stderr).toMatch(/^Line 2: it is longer than the limit of 1,000,000 characters/);
});

test('it says once that a file is not UTF-8', () => {
  const input = Buffer.from(`\ufeff${EASY.givens}\n${HARD.givens}\n`, 'utf16le');
  const stderr = 'Line 1: it is not UTF-8 text. Nothing after it was read.\n';
  expect(grade(['-'], input)).toEqual({ stdout: '', stderr, status: 1 });
});

test.each([
  ['an unknown option', ['--second', '-'], /^Unknown option '--second'\.\nUsage/],
  ['no argument', [], /^Usage/],
  ['two files', ['a.txt', 'b.txt'], /^Usage/],
  ['a missing file', ['missing.txt'], /^Cannot read missing.txt: there is no such file/],
  ['a folder', ['.'], /it is a folder/],
])('it explains %s', (_, args, message) => {
  expect(grade(args)).toEqual({ stdout: '', stderr: expect.stringMatching(message), status: 1 });
});

test('it stops quietly when its reader does', async () => {
  const file = join(folder, 'many.txt');
  writeFileSync(file, `${EASY.givens}\n`.repeat(20_000));
  const child = spawn(process.execPath, [SCRIPT, file]);
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  child.stdout.once('data', () => child.stdout.destroy());
  const [status] = await once(child, 'close');
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});
