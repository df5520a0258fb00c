import { readFileSync } from 'node:fs';
import LEVELS from '../../../data/campaign.json' with { type: 'json' };
import { TECHNIQUE_IDS } from '../../../engine/ladder.js';
import { hintTrail } from '../../../scripts/pipeline/hintTrail.js';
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
    return say(hintPage({ steps, shown: 1 }, board).caption);
  };
  expect([captionOf(1), captionOf(2)]).toEqual(['Hint', 'Hint · step 1 of 2']);
});

test('every hint of the campaign has its words, strikes what it eliminates and circles only the possible', () => {
  const techniques = new Set();
  const asText = (marks) => marks.map(({ cell, digit }) => `${cell}:${digit}`).sort();

  for (const puzzle of LEVELS.filter((_, level) => level % 2)) {
    for (const { board, steps } of hintTrail(puzzle)) {
      const pages = range(steps.length + 1).map((shown) => hintPage({ steps, shown }, board));
      const words = pages.flatMap((page) => [
        page.caption,
        page.title,
        page.next,
        ...page.sentences,
      ]);
      expect(words.map(say).join()).not.toContain('undefined');

      steps.forEach((step, at) => {
        const marked = (...looks) =>
          pages[at + 1].figure.marks.filter(({ look }) => looks.includes(look));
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
