// The campaign has boards of every technique, even those that random ones hardly ever need.
import * as fc from 'fast-check';
import { anyRandom, disguise, holdsFor, withDigit } from '../../engine/__tests__/support/boards.js';
import {
  isHiddenSingle,
  isNakedSingle,
  masksAfter,
} from '../../engine/__tests__/support/proofs.js';
import { bitOf, candidatesOf } from '../../engine/candidates.js';
import { gradeBoard } from '../../engine/grading.js';
import { findHint, struckAfter } from '../../engine/hints.js';
import { rankOf, TECHNIQUE_IDS } from '../../engine/ladder.js';
import { shuffled } from '../../engine/random.js';
import { CELLS, UNITS_OF } from '../../engine/units.js';
import campaign from '../campaign.json' with { type: 'json' };

/** The board after a player has filled in some cells, correctly but in no logical order. */
function afterLuckyDigits({ givens, solution }, count, random) {
  const empty = CELLS.filter((cell) => givens[cell] === '0');
  return shuffled(empty, random)
    .slice(0, count)
    .reduce((board, cell) => withDigit(board, cell, solution[cell]), givens);
}

function expectValid(start, steps) {
  let masks = start;
  for (const step of steps.slice(0, -1)) {
    expect(step).toMatchObject({ candidates: masks, placement: null });
    expect(step.eliminations).not.toEqual([]);
    const listed = [...masks];
    for (const { cell, digit } of step.eliminations) listed[cell] ^= bitOf(digit);
    masks = masksAfter(masks, step);
    expect(masks).toEqual(listed);
  }
  const { technique, placement, units, candidates } = steps.at(-1);
  const isSingle = technique === 'nakedSingle' ? isNakedSingle : isHiddenSingle;
  expect([`${candidates}`, isSingle(masks, placement, units[0])]).toEqual([`${masks}`, true]);
}

function expectNothingNeedless(start, steps) {
  const { placement } = steps.at(-1);
  const patterns = steps.slice(0, -1);
  for (const skipped of patterns) {
    const masks = patterns
      .filter((step) => step !== skipped)
      .reduce((before, step) => masksAfter(before, step) ?? before, start);
    expect(isNakedSingle(masks, placement)).toBe(false);
    expect(UNITS_OF[placement.cell].some((unit) => isHiddenSingle(masks, placement, unit))).toBe(
      false,
    );
  }
}

describe.each(TECHNIQUE_IDS)('on a board that needs %s', (technique) => {
  const anyPuzzle = fc.constantFrom(
    ...campaign.filter(({ hardestTechnique }) => hardestTechnique === technique),
  );

  test('hints from any true digits and strikes are valid, needed, within the grade, and finish it', () => {
    holdsFor(20, anyPuzzle, fc.nat(6), anyRandom, (puzzle, luckyCount, random) => {
      let board = afterLuckyDigits(puzzle, luckyCount, random);
      let struck = CELLS.map((cell) =>
        random(12) ? 0 : random(512) & ~bitOf(puzzle.solution[cell]),
      );
      while (board.includes('0')) {
        const { steps } = findHint(board, puzzle, struck);
        const masks = candidatesOf(board).map((mask, cell) => mask & ~struck[cell]);
        const hardest = Math.max(...steps.map((step) => rankOf(step.technique)));
        expect(hardest).toBeLessThanOrEqual(rankOf(technique));
        expectValid(masks, steps);
        expectNothingNeedless(masks, steps);
        struck = struckAfter(struck, steps);
        const { cell, digit } = steps.at(-1).placement;
        board = withDigit(board, cell, digit);
      }
      expect(board).toBe(puzzle.solution);
    });
  });

  test('a relabelled, shuffled or turned copy has the same grade and rating', () => {
    holdsFor(20, anyPuzzle, anyRandom, ({ givens, rating }, random) => {
      expect(gradeBoard(disguise(givens, random))).toEqual({ grade: technique, rating });
    });
  });
});
