import { execFileSync, spawnSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';
import daily from '../../../data/daily.json' with { type: 'json' };
import { disguise, withDigit } from '../../../engine/__tests__/support/boards.js';
import { generateBoard } from '../../../engine/generation.js';
import { gradeBoard } from '../../../engine/grading.js';
import { createRandom } from '../../../engine/random.js';
import { hintTrail } from '../../../engine/walkthrough.js';
import { faultOfPuzzle, findCopies } from '../audit.js';
import { isFair } from '../fairness.js';
import { PLAN } from '../plan.js';

/** The first generated board that passes a check, as a Puzzle. */
function firstBoard(isWanted) {
  const random = createRandom('pipeline test');
  for (;;) {
    const board = generateBoard(random);
    const [givens, solution] = [board.givens.join(''), board.solution.join('')];
    const { grade, rating } = gradeBoard(givens);
    const puzzle = { id: daily[0].id, givens, solution, hardestTechnique: grade, rating };
    if (isWanted(puzzle)) return puzzle;
  }
}

test.each([1, 3])('%i threads rebuild the first week exactly as it ships', (threadCount) => {
  const jobs = PLAN.daily.slice(0, 7).map((order) => ({ set: 'daily', order }));
  const program = `import('${pathToFileURL(require.resolve('../workers.js'))}')
    .then(({ runJobs }) => runJobs(${JSON.stringify(jobs)}, ${threadCount}))
    .then((results) => console.log(JSON.stringify(results)))`;
  expect(JSON.parse(execFileSync(process.execPath, ['-e', program]))).toEqual(daily.slice(0, 7));
});

test.each([[['weekly']], [['--threads', '0']]])('the command refuses %j', (args) => {
  const script = require.resolve('../../puzzles.js');
  const { status, stderr } = spawnSync(process.execPath, [script, ...args], { encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining('Usage') });
});

describe('the audit', () => {
  const [puzzle, order] = [daily[0], PLAN.daily[0]];
  const faultWith = (changes) => faultOfPuzzle({ ...puzzle, ...changes }, order);

  test('passes a shipped board', () => {
    expect(faultWith({})).toBeNull();
  });

  test('rejects a board with a second solution', () => {
    expect(faultWith({ givens: puzzle.givens.slice(0, 54).padEnd(81, '0') })).toMatch(/second/);
  });

  test('rejects a board that needs guessing', () => {
    const { givens, solution } = firstBoard((board) => board.hardestTechnique === 'beyondLadder');
    expect(faultWith({ givens, solution })).toBe('needs guessing');
  });

  test('rejects a board that is easier than its label', () => {
    expect(faultWith({ givens: withDigit(puzzle.solution, 40, 0) })).toMatch(/as nakedSingle/);
  });

  test("rejects another weekday's board", () => {
    expect(faultWith({ ...daily[1], id: puzzle.id })).toMatch(/where lockedCandidates \d+ belongs/);
  });

  test('finds a relabelled and shuffled copy', () => {
    const copy = { id: 'copy', solution: disguise(puzzle.solution, createRandom('copy')) };
    expect(findCopies([...daily.slice(0, 50), copy])).toEqual([`copy is a copy of ${puzzle.id}`]);
  });
});

test('a board that needs a hint of more than eight steps is unfair', () => {
  const puzzle = firstBoard(
    (board) =>
      board.hardestTechnique === 'xyChain' &&
      [...hintTrail(board, { keepsStrikes: false })].some(({ steps }) => steps.length > 8),
  );
  expect(isFair(puzzle)).toBe(false);
});
