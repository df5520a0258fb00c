import { digitAt } from '../../engine/candidates.js';
import { positionOf } from '../sudoku/board.js';
import { explain, nudge } from './explanation.js';
import { nudgeFigure, plainFigure, resultFigure } from './figure.js';

/** What an open hint shows now: a wrong digit, the nudge, or one of its steps. */
export const hintPage = ({ wrongCell, steps, shown }, board) => {
  if (!steps) {
    const values = { a: digitAt(board, wrongCell), ...positionOf(wrongCell) };
    return {
      caption: { key: 'hint.title' },
      title: { key: 'hint.wrongTitle' },
      sentences: [{ key: 'hint.wrong', values }],
      next: { key: 'tools.erase' },
      figure: plainFigure(board, { [wrongCell]: 'sameDigit' }),
    };
  }

  const step = steps[Math.max(0, shown - 1)];
  const page = { technique: step.technique, title: { key: `techniques.${step.technique}` } };
  if (!shown) {
    return {
      ...page,
      caption: { key: 'hint.title' },
      sentences: [nudge(step)],
      next: { key: 'hint.show' },
      figure: nudgeFigure(board, step),
    };
  }

  const { pattern, result } = explain(step);
  return {
    ...page,
    caption:
      steps.length > 1
        ? { key: 'hint.step', values: { step: shown, total: steps.length } }
        : { key: 'hint.title' },
    sentences: [pattern, result],
    next: step.placement
      ? { key: 'hint.place', values: { a: step.placement.digit } }
      : { key: 'common.next' },
    figure: resultFigure(board, step),
  };
};
