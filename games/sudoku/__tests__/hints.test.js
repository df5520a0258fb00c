import { bitOf, candidatesOf, digitsOf } from '../../../engine/candidates.js';
import { Player } from '../../__tests__/support/player.js';

const cellAt = (row, column) => (row - 1) * 9 + column - 1;
const techniquesOf = ({ session }) => session.hint.steps.map(({ technique }) => technique);

// On 6 January 2027 the singles stall at a naked pair, which strikes these.
const PAIR_STRIKES = [
  [cellAt(3, 3), 5],
  [cellAt(3, 9), 1],
  [cellAt(3, 9), 5],
];
const SINGLE = expect.stringMatching(/Single$/);

let player;

beforeEach(() => {
  player = new Player().opens();
});

describe('a hint goes on from the player’s work', () => {
  test('once the pair’s notes are removed by hand, it is a single and not the pair again', () => {
    player.playsSingles().does('fillNotes');
    expect(techniquesOf(player.does('openHint'))).toEqual(['nakedPairs', SINGLE]);
    player.does('dismiss');
    for (const [cell, digit] of PAIR_STRIKES) player.notes(cell, digit);
    expect(techniquesOf(player.does('openHint'))).toEqual([SINGLE]);
  });

  test('sparse notes, even without the answer among them, make no difference', () => {
    const { hint } = player.does('openHint').session;
    player.does('dismiss');
    for (const cell of player.openCells) player.notes(cell, player.wrongDigitsAt(cell)[0]);
    expect(player.does('openHint').session.hint).toEqual(hint);
  });

  test('a struck answer is pointed out first, and a tap puts it back', () => {
    player.does('fillNotes').notes(0, 8).does('openHint');
    expect([player.session.hint.struckCell, player.game.hintsUsed]).toEqual([0, 1]);
    expect(digitsOf(player.does('advanceHint').game.notes[0])).toEqual([2, 6, 8]);
    expect(techniquesOf(player.does('openHint'))).toEqual([SINGLE]);
  });

  test('a struck answer counts once, and the hint that it interrupted is not counted again', () => {
    player.does('fillNotes').does('openHint').does('dismiss').notes(0, 8);
    player.does('openHint').does('dismiss').takesHint();
    expect(player.does('openHint').game.hintsUsed).toBe(2);
  });

  test.each([
    ['writing the note again', () => player.notes(0, 8)],
    ['erasing the cell’s notes', () => player.does('erase')],
    ['undo', () => player.does('undo')],
    ['placing the digit and erasing it', () => player.enters(0).does('erase')],
  ])('%s clears a strike', (_, clear) => {
    player.does('fillNotes').notes(0, 8);
    clear();
    expect(techniquesOf(player.does('openHint'))).toEqual([SINGLE]);
  });

  test('a second Fill notes keeps what was struck', () => {
    player.does('fillNotes').notes(0, 2).does('fillNotes');
    expect(digitsOf(player.game.notes[0])).toEqual([6, 8]);
  });
});

describe('keeping a hint’s eliminations', () => {
  const showPair = () => player.does('openHint').does('advanceHint');

  beforeEach(() => {
    player.playsSingles();
  });

  test('crosses out its notes and returns to the board, as one action that undo takes back', () => {
    const { notes, struck, cells } = player.does('fillNotes').game;
    const expected = [...notes];
    for (const [cell, digit] of PAIR_STRIKES) expected[cell] ^= bitOf(digit);

    showPair().does('keepHint');
    expect(player.session).toMatchObject({ hint: null, game: { cells, notes: expected } });
    expect(player.saved.games[player.today]).toBe(player.game);
    expect(techniquesOf(player.does('openHint'))).toEqual([SINGLE]);
    expect(player.does('dismiss').does('undo').game).toMatchObject({ notes, struck });
  });

  test('shows what is left in a cell where the player wrote no notes', () => {
    const [[cell, digit]] = PAIR_STRIKES;
    const { notes, cells } = showPair().does('keepHint').game;
    expect(notes[cell]).toBe(candidatesOf(cells)[cell] ^ bitOf(digit));
    expect(notes.filter(Boolean)).toHaveLength(2);
  });

  test('does nothing after only a nudge', () => {
    const { state } = player.does('openHint');
    expect(player.does('keepHint').state).toBe(state);
  });

  test('comes with placing the digit too, and one undo takes back both', () => {
    const { cells, notes, struck } = player.does('fillNotes').game;
    player.takesHint();
    for (const [cell, digit] of PAIR_STRIKES) {
      expect(player.does('fillNotes').game.notes[cell] & bitOf(digit)).toBe(0);
    }
    expect(player.game.cells).not.toBe(cells);
    expect(player.does('undo').game).toMatchObject({ cells, notes, struck });
  });
});

describe('a long hint', () => {
  beforeEach(() => {
    player.at('2027-01-10T12:00Z').opens();
    while (player.playsSingles().does('openHint').session.hint.steps.length < 3) player.takesHint();
  });

  test('keeps only the steps that it has explained, not the one that it has nudged', () => {
    const [first, second] = player.session.hint.steps;
    player.does('advanceHint').does('advanceHint').does('keepHint');
    const isStruck = ({ cell, digit }) => Boolean(player.game.struck[cell] & bitOf(digit));
    expect(first.eliminations.every(isStruck)).toBe(true);
    expect(second.eliminations.some(isStruck)).toBe(false);
  });

  test('turns back, as far as its first page', () => {
    const pageAfter = (input) => player.does(input).session.hint.page;
    const inputs = ['advanceHint', 'advanceHint', 'turnHintBack', 'turnHintBack', 'turnHintBack'];
    expect(inputs.map(pageAfter)).toEqual([1, 2, 1, 0, 0]);
  });

  test.each([
    ['touching the grid', () => player.does('selectCell', { cell: 0 })],
    ['filling in the notes', () => player.does('dismiss').does('fillNotes')],
    ['a mistake that was erased', () => player.does('dismiss').errs().takesHint()],
    ['leaving the board', () => player.opens('2027-01-01').opens()],
  ])('opens at the same page after %s, and is not counted again', (_, leave) => {
    const { hintsUsed } = player.does('advanceHint').does('advanceHint').game;
    expect(leave().session.hint).toBeNull();
    expect(player.does('openHint').session).toMatchObject({
      hint: { page: 2 },
      game: { hintsUsed },
    });
  });
});

test('a wrong digit is pointed out first, for free, and the hint erases it', () => {
  const [cell] = player.openCells;
  expect(player.errs().does('openHint').session.hint.wrongCell).toBe(cell);
  const { givens } = player.session.puzzle;
  expect(player.does('advanceHint').game).toMatchObject({ cells: givens, hintsUsed: 0 });
});

test('each hint places one correct digit and is counted', () => {
  const open = player.openCells.length;
  expect(player.takesHint().takesHint().game).toMatchObject({ mistakes: 0, hintsUsed: 2 });
  expect(player.openCells).toHaveLength(open - 2);
});

test('hints that undo brings back are not counted again, and open where they were left', () => {
  player.takesHint().takesHint().does('undo').does('undo');
  expect(player.does('openHint').session.hint.page).toBe(1);
  expect(player.does('dismiss').takesHint().takesHint().game.hintsUsed).toBe(2);
  expect(player.takesHint().game.hintsUsed).toBe(3);
});

test('two struck answers count once each, however often undo strikes them again', () => {
  player.does('fillNotes');
  for (const cell of player.openCells.slice(0, 2)) player.notes(cell, player.answerAt(cell));
  player.takesHint().takesHint().does('undo').does('undo');
  expect(player.takesHint().takesHint().game.hintsUsed).toBe(2);
});

test('a hinted solve counts for the streak, is logged so, and sets no best time', () => {
  player.takesHint().finishes();
  expect(player.streak).toBe(1);
  expect(player.saved.log['2027-01'][0].hintsUsed).toBe(1);
  expect(player.saved.totals.modes.daily.bestTimeMs).toBeNull();
});

test('endless has none', () => {
  expect(player.does('startRun').opens('depth-1').does('openHint').session.hint).toBeNull();
});
