import { readFileSync } from 'node:fs';
import LEVELS from '../../../data/campaign.json' with { type: 'json' };
import { bitOf } from '../../../engine/candidates.js';
import { TECHNIQUE_IDS } from '../../../engine/ladder.js';
import { UNITS, sees } from '../../../engine/units.js';
import { hintTrail } from '../../../engine/walkthrough.js';
import { range } from '../../../utils/collections.js';
import { lessonOf } from '../cards.js';
import { explain } from '../explanation.js';
import { hintPage } from '../hintPage.js';

const english = JSON.parse(readFileSync('locales/en.json', 'utf8'));

/** The English sentence, with `undefined` wherever a value is missing. */
const say = ({ key, values }) =>
  key
    .split('.')
    .reduce((texts, name) => texts[name], english)
    .replace(/%\{(\w+)\}/g, (_, name) => values[name]);

const sentencesOf = (deduction) => Object.values(explain(deduction)).map(say).join(' ');

test.each(TECHNIQUE_IDS)('the %s lesson has three to six whole cards', (technique) => {
  const captions = lessonOf(technique).cards.map(({ caption }) => say(caption));
  expect(captions.length).toBeGreaterThanOrEqual(3);
  expect(captions.length).toBeLessThanOrEqual(6);
  expect(captions.join()).not.toContain('undefined');
});

test('lesson 1 begins with the rules', () => {
  const captions = lessonOf('nakedSingle').cards.map(({ caption }) => say(caption));
  expect(captions.slice(0, 3)).toEqual(Object.values(english.lessons.rules));
});

test('each rule is shown on a unit that holds every digit', () => {
  for (const { figure } of lessonOf('nakedSingle').cards.slice(0, 3)) {
    const digits = Object.keys(figure.shades).map((cell) => figure.board[cell]);
    expect(digits.sort().join('')).toBe('123456789');
  }
});

test('a deduction is told in this board’s digits and units', () => {
  const locked = { technique: 'lockedCandidates', cells: [3, 5], digits: [7] };
  expect(sentencesOf({ ...locked, units: [19, 0] })).toBe(
    'In box 2, every place for 7 lies in row 1. So row 1 gets its 7 inside this box, and nowhere else.',
  );
  expect(sentencesOf({ ...locked, units: [0, 19] })).toMatch(
    /^In row 1, every place for 7 lies in box 2\./,
  );
  expect(
    sentencesOf({ technique: 'xWing', cells: [10], digits: [4], units: [10, 15, 1, 7] }),
  ).toMatch(/^In columns 2 and 7, the digit 4 fits only in rows 2 and 8\./);
});

test('a hint counts its steps only when it has several', () => {
  const trail = [...hintTrail(LEVELS.find((level) => level.hardestTechnique === 'nakedPairs'))];
  const captionOf = (stepCount) => {
    const { board, steps } = trail.find((hint) => hint.steps.length === stepCount);
    return say(hintPage({ steps, page: 1 }, { cells: board }).caption);
  };
  expect([captionOf(1), captionOf(2)]).toEqual(['Hint', 'Hint · step 1 of 2']);
});

test('every hint of the campaign has its words, strikes what it eliminates and circles only the possible', () => {
  const techniques = new Set();
  const asText = (marks) => marks.map(({ cell, digit }) => `${cell}:${digit}`).sort();

  for (const puzzle of LEVELS.filter((_, level) => level % 2)) {
    for (const { board, steps } of hintTrail(puzzle)) {
      const pages = range(steps.length * 2).map((page) =>
        hintPage({ steps, page }, { cells: board }),
      );
      const words = pages.flatMap((page) => [
        page.caption,
        page.title,
        page.next,
        ...page.sentences,
      ]);
      expect(words.map(say).join()).not.toContain('undefined');

      steps.forEach((step, at) => {
        const marked = (...looks) =>
          pages[at * 2 + 1].figure.marks.filter(({ look }) => looks.includes(look));
        expect(asText(marked('struck'))).toEqual(asText(step.eliminations));
        expect(marked('circle', 'square').filter(({ cell }) => !step.cells.includes(cell))).toEqual(
          [],
        );
        techniques.add(step.technique);
      });
    }
  }
  expect(techniques).toEqual(new Set(TECHNIQUE_IDS));
});

describe('a hint’s figures', () => {
  const pagesOf = (technique, page, notes) =>
    LEVELS.filter((_, level) => level % 15 === 0)
      .flatMap((puzzle) => [...hintTrail(puzzle)])
      .filter(({ steps }) => steps[Math.floor(page / 2)]?.technique === technique)
      .map((hint) => ({ ...hint, ...hintPage({ ...hint, page }, { cells: hint.board, notes }) }));

  test('keep the player’s own notes in view at the nudge for a single', () => {
    const [{ board, figure }] = pagesOf('nakedSingle', 0, Array(81).fill(bitOf(4)));
    const emptyCells = range(81).filter((cell) => board[cell] === '0');
    expect(figure.marks).toEqual(emptyCells.map((cell) => ({ cell, digit: 4, look: 'plain' })));
  });

  test('give a later step a nudge that marks nothing and leaves out what is struck', () => {
    const pages = pagesOf('lockedCandidates', 2);
    expect(pages.length).toBeGreaterThan(0);
    for (const { steps, sentences, figure } of pages) {
      const isLive = ({ cell, digit }) => steps[1].candidates[cell] & bitOf(digit);
      expect(sentences.map(say)).toEqual([expect.stringMatching(/^Look at/)]);
      expect(figure.marks.filter((mark) => mark.look !== 'plain' || !isLive(mark))).toEqual([]);
    }
  });

  test('light a digit for a hidden single only if it alone rules out a cell', () => {
    const pages = pagesOf('hiddenSingle', 1);
    expect(pages.length).toBeGreaterThan(100);
    for (const { board, steps, figure } of pages) {
      const lit = range(81).filter((cell) => figure.shades[cell] === 'selected');
      const emptyCells = UNITS[steps[0].units[0]].filter((cell) => board[cell] === '0');
      const blockers = emptyCells.map((cell) => lit.filter((copy) => sees(copy, cell)));
      expect(new Set(blockers.filter(({ length }) => length === 1).flat())).toEqual(new Set(lit));

      const marked = figure.marks.map(({ cell }) => cell);
      expect(emptyCells.filter((_, at) => blockers[at].length === 0)).toEqual(marked);
    }
  });
});
