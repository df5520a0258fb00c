// The shape of each set as players meet it. `npm run check:boards` checks the boards one by one.
import { readFileSync } from 'node:fs';
import { findHint } from '../../engine/hints.js';
import { boardOf, gridOf } from '../../engine/grid.js';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { firstSolutions } from '../../engine/search.js';
import { easiestDeductions } from '../../engine/solver.js';
import { changesToReleased, hashOf, RELEASED_HASHES } from '../../scripts/pipeline/released.js';
import { range } from '../../utils/collections.js';
import campaign from '../campaign.json' with { type: 'json' };
import daily from '../daily.json' with { type: 'json' };
import endless from '../endless.json' with { type: 'json' };
import lessons from '../lessons.json' with { type: 'json' };

const givenCountOf = ({ givens }) => givens.replaceAll('0', '').length;
const ratingsOf = (puzzles) => puzzles.map(({ rating }) => rating);
const techniquesOf = (puzzles) => [...new Set(puzzles.map((puzzle) => puzzle.hardestTechnique))];

describe('the released boards', () => {
  test.each(['daily', 'campaign', 'endless'])('never change in %s.json', (set) => {
    const text = readFileSync(require.resolve(`../${set}.json`), 'utf8').replaceAll('\r\n', '\n');
    expect(hashOf(text)).toBe(RELEASED_HASHES[set]);
  });

  test('are refused by the build even if two of the same rating only swap places', () => {
    expect(changesToReleased({ daily, campaign, endless })).toEqual([]);
    const swapped = [endless[1], endless[0], ...endless.slice(2)];
    expect(changesToReleased({ daily, campaign, endless: swapped })).toEqual([
      'endless differs from the released boards, which must never change',
    ]);
  });
});

describe('the daily pool', () => {
  const onSlot = (slot) => daily.filter((_, index) => index % 7 === slot);

  test.each([
    ['Monday', 1, ['nakedSingle']],
    ['Tuesday', 3, ['hiddenSingle']],
    ['Wednesday', 5, ['nakedPairs']],
    ['Thursday', 0, ['lockedCandidates']],
    ['Friday', 2, ['hiddenPairs', 'nakedTriples']],
    ['Saturday', 4, ['hiddenTriples', 'xWing']],
    ['Sunday', 6, ['swordfish', 'coloring', 'xyChain']],
  ])('has 522 boards for %s, with each of its techniques on a tenth or more', (_, slot, mix) => {
    const boards = onSlot(slot);
    expect(boards).toHaveLength(522);
    expect(new Set(techniquesOf(boards))).toEqual(new Set(mix));
    for (const technique of mix) {
      const share = boards.filter((board) => board.hardestTechnique === technique).length / 522;
      expect(share).toBeGreaterThanOrEqual(0.1);
    }
  });

  test('gives Monday 36 or more givens', () => {
    expect(Math.min(...onSlot(1).map(givenCountOf))).toBeGreaterThanOrEqual(36);
  });
});

describe('the campaign', () => {
  const packs = range(20).map((pack) => campaign.slice(pack * 15, pack * 15 + 15));

  test('is 20 packs of 15 levels, each pack on one technique', () => {
    const ids = range(20, 1).flatMap((pack) => range(15, 1).map((level) => `p${pack}-l${level}`));
    expect(campaign.map(({ id }) => id)).toEqual(ids);
    const ranks = [0, 1, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7, 7, 8, 8, 9, 9, 10, 10, 10];
    expect(packs.map(techniquesOf)).toEqual(ranks.map((rank) => [TECHNIQUE_IDS[rank]]));
  });

  test('climbs through every rating from 1 to 100 and never falls', () => {
    expect([...new Set(ratingsOf(campaign))]).toEqual(range(100, 1));
    expect(ratingsOf(campaign)).toEqual(ratingsOf(campaign).sort((a, b) => a - b));
  });

  test('ends each pack with a boss rated above its first level', () => {
    for (const pack of packs) expect(pack[14].rating).toBeGreaterThan(pack[0].rating);
  });

  test('starts with 45 or more givens', () => {
    expect(givenCountOf(campaign[0])).toBeGreaterThanOrEqual(45);
  });
});

test('endless has 5 boards for each stage rating, and 60 for the top one', () => {
  const belowTop = range(39).flatMap((stage) => Array(5).fill(22 + 2 * stage));
  expect(ratingsOf(endless)).toEqual([...belowTop, ...Array(60).fill(100)]);
});

test.each(TECHNIQUE_IDS)('the %s lesson shows the easiest step of its position', (technique) => {
  const { boardState, deduction } = lessons.find(({ id }) => id === technique);
  expect(deduction.technique).toBe(technique);
  expect(easiestDeductions(gridOf(boardState))).toContainEqual(deduction);

  const solutions = firstSolutions(gridOf(boardState), 2).map(boardOf);
  expect(solutions).toHaveLength(1);
  const { steps } = findHint(boardState, { solution: solutions[0], hardestTechnique: technique });
  expect(steps[0]).toMatchObject(deduction);
});
