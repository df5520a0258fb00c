// A lesson's cards. Its example is a real position, told with the same words as a hint.
import EXAMPLES from '../../data/lessons.json' with { type: 'json' };
import { UNITS_OF, unitKind } from '../../engine/units.js';
import { withPlacement } from '../sudoku/board.js';
import { explain } from './explanation.js';
import { nudgeFigure, patternFigure, plainFigure, resultFigure, unitFigure } from './figure.js';

export const RULES_LESSON = EXAMPLES[0].id;

const ruleCards = ({ boardState, deduction }) =>
  UNITS_OF[deduction.cells[0]].map((unit) => ({
    caption: { key: `lessons.rules.${unitKind(unit)}` },
    figure: unitFigure(boardState, unit),
  }));

const placedFigure = (board, placement) =>
  plainFigure(withPlacement(board, placement), { [placement.cell]: 'sameDigit' });

export const lessonCards = (technique) => {
  const example = EXAMPLES.find(({ id }) => id === technique);
  const { boardState, deduction } = example;
  const { pattern, result } = explain(deduction);
  return [
    ...(technique === RULES_LESSON ? ruleCards(example) : []),
    { caption: { key: `lessons.ideas.${technique}` }, figure: nudgeFigure(boardState, deduction) },
    { caption: pattern, figure: patternFigure(boardState, deduction) },
    {
      caption: result,
      figure: deduction.placement
        ? placedFigure(boardState, deduction.placement)
        : resultFigure(boardState, deduction),
    },
  ];
};
