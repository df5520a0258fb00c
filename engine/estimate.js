// How long people take over a board. They spend their time looking for the next move, and look
// longer when many cells are empty and few moves are open.
import { applyDeduction, gridOf } from './grid.js';
import { rankOf } from './ladder.js';
import { easiestDeductions } from './solver.js';
import { hiddenSingle, nakedSingle } from './techniques/singles.js';
import { FIRST_BOX } from './units.js';

const SECONDS_PER_CELL = 2;
const SECONDS_PER_LOOK = 0.33;

function visibilityOf({ technique, units }) {
  if (technique === 'hiddenSingle') return units[0] >= FIRST_BOX ? 1 : 0.5;
  return technique === 'nakedSingle' ? 0.2 : 0.3 / rankOf(technique);
}

/** The seconds that a typical player takes over a board that the ladder can solve. */
export function typicalSeconds(givens) {
  const grid = gridOf(givens);
  let seconds = grid.emptyCount * SECONDS_PER_CELL;
  while (grid.emptyCount > 0) {
    const singles = [...hiddenSingle.find(grid), ...nakedSingle.find(grid)];
    const moves = singles.length > 0 ? singles : easiestDeductions(grid);
    if (moves.length === 0) throw new Error('The ladder cannot solve this board.');
    const visibility = moves.reduce((total, move) => total + visibilityOf(move), 0);
    seconds += (SECONDS_PER_LOOK * grid.emptyCount) / visibility;
    for (const move of singles.length > 0 ? [singles[0]] : moves) applyDeduction(grid, move);
  }
  return Math.round(seconds);
}
