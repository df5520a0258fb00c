import { neededSteps } from '../walkthrough.js';
import { masksAfter } from './support/proofs.js';

// An easiest-first solve of this board tries an X-Wing, which leads nowhere.
const PUZZLE = {
  givens: '020900005004012000805030100509020670010000050086090302003060901000150200100009040',
  solution: '621948735374512896895637124539421678217386459486795312753264981948153267162879543',
  hardestTechnique: 'swordfish',
};

test('a board needs only the techniques that lead to a digit, its hardest among them', () => {
  const techniques = neededSteps(PUZZLE).map(({ technique }) => technique);
  expect(techniques).not.toContain('xWing');
  expect(techniques.at(-1)).toBe(PUZZLE.hardestTechnique);
});

test('each needed pattern holds at the position that comes with it', () => {
  for (const step of neededSteps(PUZZLE).filter(({ placement }) => !placement)) {
    expect(masksAfter(step.candidates, step)).not.toBeNull();
    expect(step.cells.map((cell) => step.board[cell])).toEqual(step.cells.map(() => '0'));
  }
});
