// A lesson's cards. Its example is a real position, told with the same words as a hint.
import EXAMPLES from '../../data/lessons.json' with { type: 'json' };
import { boardOf, gridOf } from '../../engine/grid.js';
import { firstSolutions } from '../../engine/search.js';
import { CELLS, UNITS, UNITS_OF, unitKind } from '../../engine/units.js';
import { withPlacement } from '../sudoku/board.js';
import { explain } from './explanation.js';
import { nudgeFigure, patternFigure, plainFigure, resultFigure, unitFigure } from './figure.js';

export const RULES_LESSON = EXAMPLES[0].id;

/** A row, a column and a box, each filled in to show its nine digits. */
const ruleCards = ({ givens, solution }, cell) =>
  UNITS_OF[cell].map((unit) => {
    const filled = CELLS.map((each) => (UNITS[unit].includes(each) ? solution : givens)[each]);
    return {
      caption: { key: `lessons.rules.${unitKind(unit)}` },
      figure: unitFigure(filled.join(''), unit),
    };
  });

const placedFigure = (board, placement) =>
  plainFigure(withPlacement(board, placement), { [placement.cell]: 'sameDigit' });

/** Gives the example's `puzzle` and the `cards`, each a caption and a figure. */
export const lessonOf = (technique) => {
  const { boardState, deduction } = EXAMPLES.find(({ id }) => id === technique);
  const [solution] = firstSolutions(gridOf(boardState), 1).map(boardOf);
  const puzzle = { givens: boardState, solution };
  const { pattern, result } = explain(deduction);
  const isRules = technique === RULES_LESSON;
  const shown = patternFigure(boardState, deduction);

  const cards = [
    ...(isRules ? ruleCards(puzzle, deduction.cells[0]) : []),
    {
      caption: { key: `lessons.ideas.${technique}` },
      // This card tells what a cell sees, so it shades that.
      figure: isRules ? { ...shown, marks: [] } : nudgeFigure(boardState, deduction),
    },
    { caption: pattern, figure: shown },
    {
      caption: result,
      figure: deduction.placement
        ? placedFigure(boardState, deduction.placement)
        : resultFigure(boardState, deduction),
    },
  ];
  return { puzzle, cards };
};
