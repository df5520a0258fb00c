import { bitOf, candidatesOf, digitAt, sizeOf } from '../../../engine/candidates.js';
import { CELLS, DIGITS } from '../../../engine/units.js';
import { sum } from '../../../utils/collections.js';
import { Player } from '../../__tests__/support/player.js';
import { highlightedDigit } from '../shading.js';

let player;
let cell;
let other;
let given;

const tapCell = (target, details) => player.does('selectCell', { cell: target, ...details });
const tapKey = (digit, details) => player.does('pressDigit', { digit, ...details });
const litDigit = () => highlightedDigit(player.session, player.saved.settings);

beforeEach(() => {
  player = new Player().opens();
  [cell, other] = player.openCells;
  given = player.game.cells.search(/[1-9]/);
});

describe('with digit first', () => {
  beforeEach(() => {
    player.does('changeSettings', { changes: { digitFirst: true, highlight: false } });
  });

  test('a key writes nothing, lights its digit, and goes into the cell that is tapped next', () => {
    const answer = player.answerAt(cell);
    tapCell(other);
    expect([tapKey(answer).game.history, litDigit()]).toEqual([[], answer]);
    expect(digitAt(tapCell(cell).game.cells, cell)).toBe(answer);
  });

  test('thirty pencil marks, a digit at a time, take at most 42 taps', () => {
    const candidates = candidatesOf(player.game.cells);
    const marks = DIGITS.flatMap((digit) =>
      CELLS.filter((each) => candidates[each] & bitOf(digit))
        .slice(0, 4)
        .map((each) => [digit, each]),
    ).slice(0, 30);
    const taps = jest.spyOn(player, 'does');

    player.does('switchNoting');
    for (const [digit, each] of marks) {
      if (litDigit() !== digit) tapKey(digit);
      tapCell(each);
    }
    expect(sum(player.game.notes.map(sizeOf))).toBe(30);
    expect(taps.mock.calls.length).toBeLessThanOrEqual(42);
  });

  test('tapping a given, a right digit or a wrong one only selects it', () => {
    tapKey(player.answerAt(cell));
    tapCell(cell);
    const { game } = tapCell(other);
    expect(game.mistakes).toBe(1);

    for (const digit of DIGITS) {
      tapKey(digit);
      for (const filled of [given, cell, other]) expect(tapCell(filled).game).toBe(game);
    }
    expect(digitAt(player.does('erase').game.cells, other)).toBe(0);
  });

  test('holding a cell writes a note', () => {
    tapKey(4);
    expect(tapCell(cell, { asNote: true }).game.notes[cell]).toBe(bitOf(4));
  });

  test('holding a key notes it in the selected cell, and leaves the choice as it was', () => {
    tapCell(cell);
    expect([tapKey(4, { asNote: true }).game.notes[cell], litDigit()]).toEqual([bitOf(4), 0]);
  });

  test('a key held with no cell selected is not chosen, so the next tap writes nothing', () => {
    tapKey(4);
    tapKey(5, { asNote: true });
    expect(tapCell(cell).game.history).toEqual([]);
  });

  test('a digit is let go once all nine of it are placed', () => {
    tapKey(5);
    for (const each of player.openCells) if (player.answerAt(each) === 5) tapCell(each);
    expect(tapCell(player.openCells[0]).game.mistakes).toBe(0);
  });

  test('choosing a digit keeps the place that the arrows had reached', () => {
    tapCell(other);
    expect(tapKey(4).session.selected).toBe(other);
  });

  test('the tap that leaves a hint writes nothing', () => {
    tapKey(4).does('openHint');
    expect(tapCell(cell).session).toMatchObject({ hint: null, game: { history: [] } });
  });
});

test('a held key writes a note, and the next press a digit', () => {
  const answer = player.answerAt(cell);
  tapCell(cell);
  expect(tapKey(answer, { asNote: true }).game.notes[cell]).toBe(bitOf(answer));
  expect(digitAt(tapKey(answer).game.cells, cell)).toBe(answer);
});

test('notes mode is kept when the board is left', () => {
  player.does('switchNoting').opens('2027-01-01').opens().enters(cell, 1);
  expect([player.game.notes[cell], player.game.mistakes]).toEqual([bitOf(1), 0]);
});

describe('the selection', () => {
  test('keeps a digit lit while empty cells are tapped and noted', () => {
    tapCell(given);
    player.notes(cell, player.wrongDigitsAt(given)[0]);
    expect(litDigit()).toBe(player.answerAt(given));
  });

  test('is cleared, with its digit, by tapping the cell again but not by a double tap', () => {
    tapCell(given).thinks(300);
    expect(tapCell(given).session.selected).toBe(given);
    player.thinks(500);
    expect([tapCell(given).session.selected, litDigit()]).toEqual([null, 0]);
  });

  test('stays when its cell is tapped again after a move, as to mend a slip', () => {
    expect(player.errs().thinks(2000).enters(cell).openCells).not.toContain(cell);
  });

  test('goes to the cell that undo or redo changed, and stays put for Fill notes', () => {
    player.does('fillNotes').enters(other).notes(cell, 2);
    tapCell(given);
    const selectedAfter = (input) => player.does(input).session.selected;
    const inputs = ['undo', 'undo', 'undo', 'redo', 'redo', 'redo'];
    expect(inputs.map(selectedAfter)).toEqual([cell, other, other, other, other, cell]);
  });
});
