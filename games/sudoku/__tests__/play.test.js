import { bitOf, candidatesOf, digitAt, sizeOf } from '../../../engine/candidates.js';
import { PEERS, UNITS } from '../../../engine/units.js';
import { sum } from '../../../utils/collections.js';
import { Player } from '../../__tests__/support/player.js';
import { digitsLeft } from '../board.js';
import { MAX_HISTORY_MOVES } from '../game.js';

let player;
let cell;
let answer;

const openPeersOf = (target) => PEERS[target].filter((peer) => player.openCells.includes(peer));

beforeEach(() => {
  player = new Player().opens();
  [cell] = player.openCells;
  answer = player.answerAt(cell);
});

describe('digits', () => {
  test('a wrong digit stays in its cell and counts once, however often it is pressed', () => {
    const [wrong] = player.wrongDigitsAt(cell);
    player.enters(cell, wrong).enters(cell, wrong);
    expect(digitAt(player.game.cells, cell)).toBe(wrong);
    expect(player.game.mistakes).toBe(1);
  });

  test('undo refunds no mistake, and redo charges none', () => {
    expect(player.errs().does('undo').game.mistakes).toBe(1);
    expect(player.does('redo').game.mistakes).toBe(1);
  });

  test('a new move leaves nothing to redo', () => {
    const { game } = player.errs().does('undo').enters(cell);
    expect(player.does('redo').game).toBe(game);
  });

  test('the pad cannot overwrite a correct digit, but erase can', () => {
    player.enters(cell).enters(cell, player.wrongDigitsAt(cell)[0]);
    expect([digitAt(player.game.cells, cell), player.game.mistakes]).toEqual([answer, 0]);
    expect(digitAt(player.does('erase').game.cells, cell)).toBe(0);
  });

  test('nothing changes a given', () => {
    const given = player.session.puzzle.givens.search(/[1-9]/);
    const { game } = player;
    player.enters(given, player.wrongDigitsAt(given)[0]).does('erase');
    player.does('pressDigit', { digit: 1, asNote: true });
    expect(player.game).toBe(game);
  });

  test('only a correct digit lowers its count on the pad', () => {
    const left = () => digitsLeft(player.game.cells, player.session.puzzle);
    const before = left();
    player.errs();
    expect(left()).toEqual(before);
    player.enters(cell);
    expect(left()).toEqual(before.with(answer - 1, before[answer - 1] - 1));
  });

  test('completing a unit is an event that names it', () => {
    for (const each of UNITS[0].filter((at) => player.openCells.includes(at))) player.enters(each);
    expect(player.session.event.kind).toBe('unit');
    expect(player.session.event.units).toContain(0);
  });

  test('nothing can be played while paused, or once solved', () => {
    const paused = player.does('selectCell', { cell }).does('setPaused', { isPaused: true }).state;
    expect(player.enters(cell).does('fillNotes').does('openHint').state).toBe(paused);
    const solved = player.does('setPaused', { isPaused: false }).finishes().state;
    expect(player.does('undo').does('erase').state).toBe(solved);
  });
});

describe('notes', () => {
  test('a wrong digit removes no notes; a right one does, and its undo brings them back', () => {
    const peers = openPeersOf(cell).slice(0, 3);
    const [wrong] = player.wrongDigitsAt(cell);
    for (const peer of peers) player.notes(peer, answer).notes(peer, wrong);
    const { notes } = player.game;

    expect(player.enters(cell, wrong).game.notes).toEqual(notes);
    player.enters(cell);
    expect(peers.map((peer) => player.game.notes[peer])).toEqual(peers.map(() => bitOf(wrong)));
    expect(player.does('undo').game.notes).toEqual(notes);
  });

  test('notes stay where automatic removal is off', () => {
    const [peer] = openPeersOf(cell);
    player.does('changeSettings', { changes: { autoRemoveNotes: false } });
    expect(player.notes(peer, answer).enters(cell).game.notes[peer]).toBe(bitOf(answer));
  });

  test('erase takes a wrong digit first, and then the notes under it', () => {
    expect(player.notes(cell, 3).errs().does('erase').game.notes[cell]).toBe(bitOf(3));
    expect(player.does('erase').game.notes[cell]).toBe(0);
  });

  test('Fill notes writes every candidate, and one undo puts the notes back as they were', () => {
    const { notes } = player.notes(cell, answer).game;
    const candidates = candidatesOf(player.game.cells);
    expect(player.does('fillNotes').game.notes).toEqual(candidates);
    expect(player.game.notesUsed).toBe(sum(candidates.map(sizeOf)));
    expect(player.does('undo').game.notes).toEqual(notes);
  });

  test('only a note that is written counts as used, not one that is removed', () => {
    player.notes(cell, 1).notes(cell, 2).notes(cell, 1).enters(cell);
    expect(player.game.notesUsed).toBe(2);
  });

  test('Fill notes is not misled by a wrong digit', () => {
    const [peer] = openPeersOf(cell);
    player.enters(cell, player.answerAt(peer)).does('fillNotes');
    expect(player.game.notes).toEqual(candidatesOf(player.session.puzzle.givens));
  });

  test('only the oldest moves are dropped from a history that reaches its limit', () => {
    player.does('selectCell', { cell }).does('switchNoting');
    for (let press = 0; press <= MAX_HISTORY_MOVES; press++)
      player.does('pressDigit', { digit: 1 });
    expect(player.game.history.flat()).toHaveLength(MAX_HISTORY_MOVES);
    expect(player.does('undo').game.notes[cell]).toBe(0);
  });
});
