import { digitAt } from '../../engine/candidates.js';
import { positionOf } from '../sudoku/board.js';
import { placeInHint } from '../sudoku/hintReading.js';
import { explain, nudge } from './explanation.js';
import { nudgeFigure, plainFigure, resultFigure } from './figure.js';

const slipPage = ({ cells, notes }, cell, { title, sentence, next }) => ({
  caption: { key: 'hint.title' },
  title: { key: title },
  sentences: [{ key: sentence, values: { a: digitAt(cells, cell), ...positionOf(cell) } }],
  next: { key: next },
  figure: plainFigure(cells, { [cell]: 'sameDigit' }, notes),
});

const WRONG_DIGIT = { title: 'hint.wrongTitle', sentence: 'hint.wrong', next: 'tools.erase' };
const STRUCK_ANSWER = { title: 'hint.struckTitle', sentence: 'hint.struck', next: 'hint.putBack' };

const nudgePage = ({ cells, notes }, step) => ({
  sentences: [nudge(step)],
  next: { key: 'hint.show' },
  figure: nudgeFigure(cells, step, notes),
});

const explanationPage = ({ cells }, step) => ({
  sentences: Object.values(explain(step)),
  next: step.placement
    ? { key: 'hint.place', values: { a: step.placement.digit } }
    : { key: 'common.next' },
  figure: resultFigure(cells, step),
});

/** The words and the figure of an open hint's page. Each text is `{ key, values }`. */
export const hintPage = (hint, game) => {
  const { wrongCell, struckCell, steps } = hint;
  if (wrongCell !== undefined) return slipPage(game, wrongCell, WRONG_DIGIT);
  if (!steps) return slipPage(game, struckCell, STRUCK_ANSWER);

  const { stepIndex, isNudge } = placeInHint(hint);
  const step = steps[stepIndex];
  return {
    technique: step.technique,
    title: { key: `techniques.${step.technique}` },
    caption:
      steps.length > 1
        ? { key: 'hint.step', values: { step: stepIndex + 1, total: steps.length } }
        : { key: 'hint.title' },
    ...(isNudge ? nudgePage : explanationPage)(game, step),
  };
};
