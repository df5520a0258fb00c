// Plays the app's reducer in a player's words, with a clock and a zone that a test sets.
import { digitAt } from '../../../engine/candidates.js';
import { findHint } from '../../../engine/hints.js';
import { DIGITS } from '../../../engine/units.js';
import { dateReaderFor } from '../../../utils/dates.js';
import { currentStreak } from '../../daily/streak.js';
import { stageRef } from '../../endless/stages.js';
import { NOTHING_SAVED } from '../../progress/saved.js';
import { reduce } from '../../reducer.js';

const LIFETIME = { productId: 'lifetime', expiresAt: null, lifetime: true };

let actionCount = 0;

export class Player {
  elapsedMs = 0;

  constructor({ saved = NOTHING_SAVED, at = '2027-01-06T12:00Z', zone = 'UTC' } = {}) {
    this.state = { saved, session: null };
    this.at(at).flyTo(zone);
  }

  get saved() {
    return this.state.saved;
  }

  get session() {
    return this.state.session;
  }

  get game() {
    return this.session.game;
  }

  get today() {
    return this.readDate(this.now);
  }

  get streak() {
    return currentStreak(this.saved.dailies, this.today);
  }

  /** The cells that do not hold their answer yet. */
  get openCells() {
    const { solution } = this.session.puzzle;
    return [...solution].flatMap((digit, cell) => (this.game.cells[cell] === digit ? [] : [cell]));
  }

  answerAt(cell) {
    return digitAt(this.session.puzzle.solution, cell);
  }

  wrongDigitsAt(cell) {
    return DIGITS.filter((digit) => digit !== this.answerAt(cell));
  }

  at(instant) {
    this.now = new Date(instant).getTime();
    return this;
  }

  flyTo(zone) {
    this.readDate = dateReaderFor(zone);
    return this;
  }

  does(type, details) {
    const id = `00000000-0000-4000-a000-${String(++actionCount).padStart(12, '0')}`;
    const moment = { now: this.now, today: this.today, id };
    this.state = reduce(this.state, { elapsedMs: this.elapsedMs, ...details, type, moment });
    return this;
  }

  opens(ref = this.today, options) {
    this.does('openBoard', { ref, ...options });
    this.elapsedMs = this.session?.game.elapsedMs ?? 0;
    return this;
  }

  thinks(ms) {
    this.elapsedMs += ms;
    return this;
  }

  enters(cell, digit = this.answerAt(cell)) {
    if (this.session?.selected !== cell) this.does('selectCell', { cell });
    return this.does('pressDigit', { digit });
  }

  notes(cell, digit) {
    return this.does('switchNoting').enters(cell, digit).does('switchNoting');
  }

  errs(times = 1) {
    const [cell] = this.openCells;
    for (const digit of this.wrongDigitsAt(cell).slice(0, times)) this.enters(cell, digit);
    return this;
  }

  /** Places every digit that needs no pattern, up to where a solver would be stuck. */
  playsSingles() {
    for (;;) {
      const [{ placement }] = findHint(
        this.game.cells,
        this.session.puzzle,
        this.game.struck,
      ).steps;
      if (!placement) return this;
      this.enters(placement.cell);
    }
  }

  takesHint() {
    this.does('openHint');
    while (this.session.hint) this.does('advanceHint');
    return this;
  }

  fillsAllBut(count) {
    for (const cell of this.openCells.slice(count)) this.enters(cell);
    return this;
  }

  finishes(ms = 300_000) {
    return this.thinks(ms).fillsAllBut(0);
  }

  solves(ref, ms) {
    return this.opens(ref).finishes(ms);
  }

  /** The same as `solves` in a fraction of the time, for tests that play for years. */
  solvesQuickly(ref, ms = 300_000) {
    this.opens(ref);
    if (this.session?.game.state !== 'active') return this;
    const [cell] = this.openCells;
    const { solution } = this.session.puzzle;
    const cells = `${solution.slice(0, cell)}0${solution.slice(cell + 1)}`;
    this.state = { ...this.state, session: { ...this.session, game: { ...this.game, cells } } };
    return this.thinks(ms).enters(cell);
  }

  solvesOn(...dates) {
    for (const date of dates) this.at(`${date}T12:00Z`).solvesQuickly();
    return this;
  }

  passesStages(count) {
    this.does('startRun');
    for (let stage = 0; stage < count; stage++) {
      this.solvesQuickly(stageRef(this.saved.endless.currentDepth));
    }
    return this;
  }

  buysPremium(purchase = LIFETIME) {
    return this.does('addPurchases', { purchases: [purchase] });
  }
}
