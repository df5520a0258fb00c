import * as fc from 'fast-check';
import { shiftDate } from '../../../utils/dates.js';
import { Player } from '../../__tests__/support/player.js';
import { recordOf } from '../../daily/records.js';
import { stageRef } from '../../endless/stages.js';
import { loggedSolves } from '../../stats/log.js';
import { solveCounts } from '../../stats/totals.js';
import { mergeProgress, withUnsaved } from '../merge.js';
import { isConsistent } from '../recovery.js';

const merged = (ours, theirs) => mergeProgress(ours.saved, theirs.saved, ours.now);

const copyOf = ({ saved }) => new Player({ saved });

describe('for any two histories with a shared past', () => {
  const date = fc.nat(9).map((days) => shiftDate('2026-12-27', days));
  const ref = fc.oneof(date, fc.constantFrom('p1-l1', 'p1-l2', 'p1-l3'));
  const time = fc.integer({ min: 1000, max: 2_000_000 });
  const begins = (player, board) =>
    player.opens(board).session?.game.state === 'active' && player.fillsAllBut(20);
  const beginsStage = (player) =>
    begins(player.does('startRun'), stageRef(player.saved.endless.currentDepth));

  const deed = fc.oneof(
    fc.tuple(date, time).map(
      ([day, ms]) =>
        (player) =>
          player.at(`${day}T12:00Z`).solvesQuickly(day, ms),
    ),
    fc.tuple(ref, time).map((solve) => (player) => player.solvesQuickly(...solve)),
    ref.map((board) => (player) => begins(player, board)),
    fc.constantFrom(
      beginsStage,
      (player) => beginsStage(player).does('abandonStage'),
      (player) => player.passesStages(2),
      (player) => player.does('endRun'),
    ),
  );
  const deeds = fc.array(deed, { maxLength: 8 });
  const after = (player, played) => {
    played.forEach((act) => act(player));
    return player;
  };

  const forAny = (check) =>
    fc.assert(
      fc.property(deeds, deeds, deeds, (shared, here, there) => {
        const past = after(new Player().buysPremium(), shared);
        const [ours, theirs] = [after(copyOf(past), here), after(copyOf(past), there)];
        check(merged(ours, theirs), ours.saved, theirs.saved);
      }),
      { seed: 2027, numRuns: 150 },
    );

  const isNoWorse = (time, other) => (time ?? Infinity) <= (other ?? Infinity);

  test('a merge loses nothing of either', () =>
    forAny((both, ours, theirs) => {
      for (const side of [ours, theirs]) {
        for (const [day, { countsForStreak }] of Object.values(side.dailies).flatMap(
          Object.entries,
        )) {
          expect(recordOf(both.dailies, day).countsForStreak >= countsForStreak).toBe(true);
        }
        for (const [level, { solved, bestTimeMs, attempts }] of Object.entries(side.levels)) {
          const kept = both.levels[level];
          expect([
            kept.solved >= solved,
            kept.attempts >= attempts,
            isNoWorse(kept.bestTimeMs, bestTimeMs),
          ]).toEqual([true, true, true]);
        }
        for (const [technique, { abandoned, bestTimeMs }] of Object.entries(
          side.totals.techniques,
        )) {
          const kept = both.totals.techniques[technique];
          expect([kept.abandoned >= abandoned, isNoWorse(kept.bestTimeMs, bestTimeMs)]).toEqual([
            true,
            true,
          ]);
        }
        expect(both.streak.best).toBeGreaterThanOrEqual(side.streak.best);
        expect(both.endless.bestDepth).toBeGreaterThanOrEqual(side.endless.bestDepth);
      }
    }));

  test('each solve counts once, and the parts agree', () =>
    forAny((both, ours, theirs) => {
      const idsOf = ({ log }) =>
        Object.values(log)
          .flat()
          .map(({ id }) => id);
      const ids = [...new Set([...idsOf(ours), ...idsOf(theirs)])].sort();
      expect(idsOf(both).sort()).toEqual(ids);
      expect(Object.values(solveCounts(both.totals))).toEqual(Array(3).fill(ids.length));
      expect(new Set(loggedSolves(both.log).map(({ serial }) => serial)).size).toBe(ids.length);
      expect(isConsistent(both)).toBe(true);
    }));

  test('each of our boards opens as it was left, unless they finished that very game', () =>
    forAny((both, ours, theirs) => {
      const finished = loggedSolves(theirs.log).map(({ id }) => id);
      for (const game of Object.values(ours.games).filter(({ id }) => !finished.includes(id))) {
        expect(new Player({ saved: both }).opens(game.ref).game).toMatchObject({
          id: game.id,
          cells: game.cells,
        });
      }
    }));

  test('merging twice equals merging once', () =>
    forAny((both, _, theirs) => expect(mergeProgress(both, theirs, 0)).toEqual(both)));
});

test('a date that counted beats a faster one that did not, from either side', () => {
  const onTheDay = new Player().solvesOn('2027-01-05');
  const later = new Player().solvesQuickly('2027-01-05', 1000);
  expect(merged(later, onTheDay).dailies).toEqual(onTheDay.saved.dailies);
  expect(merged(onTheDay, later).dailies).toEqual(onTheDay.saved.dailies);
});

test('the scores are those of one player who made all the solves in order', () => {
  const past = (player) => player.solvesOn('2027-01-03', '2027-01-04', '2027-01-05');
  const today = (player) => player.at('2027-01-06T12:00Z').solvesQuickly('2027-01-06', 3_000_000);
  expect(merged(today(new Player()), past(new Player())).profile).toEqual(
    today(past(new Player())).saved.profile,
  );
});

test('failed levels come along, though they are not in the log', () => {
  const theirs = new Player().opens('p1-l1').errs(3).opens('p1-l1').errs(3);
  const { totals, levels } = merged(new Player().solves(), theirs);
  expect([totals.techniques.nakedSingle.failed, levels['p1-l1'].attempts]).toEqual([2, 2]);
});

test('our settings stay, and a lesson seen on either side is seen', () => {
  const withSettings = (changes) => new Player().does('changeSettings', { changes });
  const ours = withSettings({ theme: 'paper', seenLessons: ['xWing'] });
  const theirs = withSettings({ theme: 'calmDark', sound: false, seenLessons: ['nakedSingle'] });
  expect(merged(ours, theirs).settings).toEqual({
    ...ours.saved.settings,
    seenLessons: ['xWing', 'nakedSingle'],
  });
});

test('their half-played board replaces one that we only looked at', () => {
  const ours = new Player().opens().thinks(5000);
  ours.does('saveTimePlayed', { gameId: ours.game.id });
  const theirs = new Player().opens().fillsAllBut(9);
  expect(merged(ours, theirs).games).toEqual(theirs.saved.games);
});

test('an old backup brings back no board that we have since solved, and no run that we ended', () => {
  const ours = new Player()
    .buysPremium()
    .passesStages(2)
    .opens('depth-3')
    .errs()
    .opens('p1-l1')
    .errs();
  const old = copyOf(ours);
  ours.solves('p1-l1').does('endRun');
  expect(merged(ours, old)).toEqual(ours.saved);
});

test('a deep run moves to a device that has only tried endless', () => {
  const theirs = new Player().buysPremium().passesStages(9).opens('depth-10').fillsAllBut(9);
  const saved = merged(new Player().buysPremium().passesStages(1), theirs);
  expect(new Player({ saved }).opens('depth-10').game).toEqual(theirs.game);
});

test('a stage and a level that we began, and they solved, give way to what they played next', () => {
  const ours = new Player().buysPremium().does('startRun');
  ours.opens('depth-1').errs().opens('p1-l1').errs();
  const theirs = copyOf(ours).solves('depth-1').opens('depth-2').errs();
  const { games, endless } = theirs.solves('p1-l1').opens('p1-l1').errs().saved;
  expect(merged(ours, theirs)).toMatchObject({ games, endless });
});

test('a deep run that gave way to a stage begun here arrives once that run is ended', () => {
  const theirs = new Player().buysPremium().passesStages(5);
  const ours = new Player().does('startRun').opens('depth-1').errs();
  const later = new Player({ saved: merged(ours, theirs) });
  expect(later.saved.endless.currentDepth).toBe(1);
  expect(merged(later.does('endRun'), theirs).endless).toMatchObject({
    currentDepth: 6,
    runActive: true,
  });
});

test('a date solved without a hint beats a faster solve with one', () => {
  const [unhinted, hinted] = [
    new Player().solves(),
    new Player().opens().takesHint().finishes(9000),
  ];
  for (const both of [merged(unhinted, hinted), merged(hinted, unhinted)]) {
    expect(both.dailies).toEqual(unhinted.saved.dailies);
  }
});

test('a new device takes the scores as they are, even where the log has lost a month', () => {
  const { saved } = new Player().solvesOn('2026-12-30', '2026-12-31', '2027-01-01');
  const theirs = { saved: { ...saved, log: { '2027-01': saved.log['2027-01'] } } };
  const { focus, logic, memory } = saved.profile;
  expect(merged(new Player(), theirs).profile).toMatchObject({ focus, logic, memory });
});

test('a long look at a board that could not be read does not replace the moves on it', () => {
  const loaded = new Player().opens().thinks(60_000).fillsAllBut(5).saved;
  const player = new Player().opens().thinks(70_000);
  const before = player.saved;
  player.does('saveTimePlayed', { gameId: player.game.id });
  expect(withUnsaved(loaded, before, player.saved, player.now).games).toEqual(loaded.games);
});
