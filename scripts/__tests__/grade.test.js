import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import campaign from '../../data/campaign.json' with { type: 'json' };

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
  expect(grade(['-'], `${EASY.givens}\n\n123\nx${EASY.givens.slice(1)}\n${HARD.givens}\n`)).toEqual(
    {
      stdout: lineFor(EASY) + lineFor(HARD),
      stderr:
        'Line 3 is not a board: it has 3 cells instead of 81.\n' +
        'Line 4 is not a board: "x" is not a digit or a dot.\n',
      status: 1,
    },
  );
});

test.each([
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
  child.stderr.on('data', (text) => (stderr += text));
  child.stdout.once('data', () => child.stdout.destroy());
  const [status] = await once(child, 'close');
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});
