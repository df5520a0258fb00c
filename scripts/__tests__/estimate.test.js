import { typicalSeconds, workOf } from '../../engine/estimate.js';
import daily from '../../data/daily.json' with { type: 'json' };

const SLOTS_FROM_MONDAY = [1, 3, 5, 0, 2, 4, 6];
const SAMPLE = daily.slice(0, 7 * 150);
const [{ solution }] = daily;

const boardsOn = (slot) => SAMPLE.filter((_, index) => index % 7 === slot);
const ascending = (numbers) => [...numbers].sort((a, b) => a - b);
const medianMinutesOn = (slot) =>
  ascending(boardsOn(slot).map(({ givens }) => typicalSeconds(givens) / 60))[75];

test('the typical daily takes longer each day, from 3 minutes on Monday to 15 on Sunday', () => {
  const minutes = SLOTS_FROM_MONDAY.map(medianMinutesOn);
  expect(minutes).toEqual(ascending(minutes));
  expect([minutes[0], minutes[6]].map(Math.floor)).toEqual([3, 15]);
});

test('every empty cell is entered once, and only boards beyond singles pay for patterns', () => {
  for (const { givens, hardestTechnique } of SAMPLE) {
    const { digits, patterns } = workOf(givens);
    expect(digits).toBe(givens.match(/0/g).length);
    expect(patterns > 0).toBe(!hardestTechnique.endsWith('Single'));
  }
});

test('the last empty cell takes one scan, and a finished board takes no time', () => {
  const work = workOf(`${solution.slice(0, 80)}0`);
  expect(work).toEqual({ digits: 1, scans: 1, nakedSingles: 0, patterns: 0 });
  expect(typicalSeconds(solution)).toBe(0);
});

test('dots and zeros give the same time', () => {
  const [{ givens }] = daily;
  expect(typicalSeconds(givens.replaceAll('0', '.'))).toBe(typicalSeconds(givens));
});

test('a board that the ladder cannot solve has no time', () => {
  expect(() => typicalSeconds('0'.repeat(81))).toThrow('The ladder cannot solve this board.');
});
