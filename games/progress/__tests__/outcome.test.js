import { range } from '../../../utils/collections.js';
import { datesEndingOn } from '../../../utils/dates.js';
import { Player } from '../../__tests__/support/player.js';
import { isMilestone, nextMilestone } from '../../daily/streak.js';
import { recordedOutcome } from '../endings.js';
import { recover } from '../recovery.js';

const [MONDAY, NEXT_MONDAY, THIRD_MONDAY] = ['2026-12-07', '2026-12-14', '2026-12-21'];

const winsTrophy = (player, ref, ms) => player.solves(ref, ms).session.outcome.isBestTime;

/** As format 1 saved them. */
const withBareRecords = (saved) => ({
  ...saved,
  dailies: JSON.parse(JSON.stringify(saved.dailies), (name, value) =>
    ['mistakes', 'hintsUsed'].includes(name) ? undefined : value,
  ),
});

describe('a best time', () => {
  test('must beat an earlier one: a first solve and a tie win nothing', () => {
    const player = new Player();
    expect(winsTrophy(player, MONDAY, 200_000)).toBe(false);
    expect(winsTrophy(player, NEXT_MONDAY, 200_000)).toBe(false);
    expect(winsTrophy(player, THIRD_MONDAY, 190_000)).toBe(true);
    expect(player.session.outcome.bestBeforeMs).toBe(200_000);
  });

  test('on a Sunday is set against Sundays, however fast a Monday was', () => {
    const player = new Player().solves(MONDAY, 60_000).solves('2026-11-29', 900_000);
    expect(winsTrophy(player, '2026-12-13', 800_000)).toBe(true);
    expect(winsTrophy(player, NEXT_MONDAY, 70_000)).toBe(false);
  });

  test('on a level is set against that level, not against the rest of the campaign', () => {
    const player = new Player().solves('p1-l1', 60_000).solves('p1-l2', 300_000);
    expect(winsTrophy(player, 'p1-l2', 200_000)).toBe(true);
    expect(winsTrophy(player, 'p1-l3', 30_000)).toBe(false);
    expect(player.saved.levels['p1-l2'].bestTimeMs).toBe(200_000);
  });

  test('is neither won nor held by a hinted solve', () => {
    const player = new Player().solves(MONDAY, 300_000);
    player.opens(NEXT_MONDAY).does('openHint').does('dismiss').finishes(50_000);
    expect(player.session.outcome).toMatchObject({ hintsUsed: 1, isBestTime: false });

    const upgradedLongAgo = { ...recover(withBareRecords(player.saved)), log: {} };
    for (const saved of [player.saved, upgradedLongAgo]) {
      expect(winsTrophy(new Player({ saved }), THIRD_MONDAY, 200_000)).toBe(true);
    }
  });
});

describe('a late finish', () => {
  const startsLate = (...counted) =>
    new Player()
      .solvesOn(...counted)
      .at('2027-01-10T23:55Z')
      .opens()
      .fillsAllBut(1);

  test('tells which streak it ended', () => {
    const player = startsLate(...datesEndingOn('2027-01-09', 5));
    const { outcome } = player.at('2027-01-11T00:05Z').finishes().session;
    expect(outcome).toMatchObject({ verdict: 'late', streak: 0, endedStreak: 5 });
  });

  test('ends no streak if there was none, or if a new one has begun', () => {
    const lapsed = startsLate('2027-01-08').at('2027-01-11T00:05Z').finishes();
    const restarted = startsLate('2027-01-09').solvesOn('2027-01-11').solves('2027-01-10');
    for (const { session } of [lapsed, restarted]) {
      expect(session.outcome).toMatchObject({ verdict: 'late', endedStreak: 0 });
    }
  });
});

describe('a result shown again', () => {
  const played = () => {
    const player = new Player().solvesOn('2027-01-01').at('2027-01-02T12:00Z');
    return player.opens().errs(2).finishes(240_000).solvesOn('2027-01-03', '2027-01-04').saved;
  };

  test('has the time, the mistakes and the streak of its own day, with no log in memory', () => {
    expect(recordedOutcome({ ...played(), log: {} }, '2027-01-02')).toMatchObject({
      verdict: 'counted',
      streak: 2,
      timeMs: 240_000,
      mistakes: 2,
      hintsUsed: 0,
    });
  });

  test('takes what an older record lacks from the log, and otherwise claims nothing', () => {
    const saved = withBareRecords(played());
    expect(recordedOutcome(recover(saved), '2027-01-02').mistakes).toBe(2);
    expect(recordedOutcome(recover({ ...saved, log: {} }), '2027-01-02').mistakes).toBeUndefined();
  });
});

test('the milestones are a week, a month, every hundred days and every year', () => {
  expect(range(731).filter(isMilestone)).toEqual([
    7, 30, 100, 200, 300, 365, 400, 500, 600, 700, 730,
  ]);
  expect([1, 7, 364].map(nextMilestone)).toEqual([7, 30, 365]);
});

test('a result shown again is not compared with solves that came after it', () => {
  const player = new Player().solvesQuickly(undefined, 300_000);
  player.at('2027-01-13T12:00Z').solvesQuickly(undefined, 480_000);
  expect(recordedOutcome(player.saved, '2027-01-06').isBestTime).toBe(false);
});

test('a date begun weeks ago does not say that the streak before it has just ended', () => {
  const player = new Player().solvesOn('2027-01-05').at('2027-01-06T12:00Z').opens().errs();
  expect(player.at('2027-03-01T12:00Z').solves('2027-01-06').session.outcome.endedStreak).toBe(0);
});
