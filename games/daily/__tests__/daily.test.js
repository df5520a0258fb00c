import DAILY_POOL from '../../../data/daily.json' with { type: 'json' };
import { datesEndingOn, datesOfMonth } from '../../../utils/dates.js';
import { Player } from '../../__tests__/support/player.js';
import { badgesInOrder } from '../badges.js';
import { difficultyOf, easierDate } from '../difficulty.js';
import { dayStatus, recordOf } from '../records.js';
import { dailyPuzzle } from '../schedule.js';

const statusOf = (player, date) => dayStatus(player.saved, date, player.today);

describe('the schedule', () => {
  test('6 January 2027 has board 236', () => {
    expect(dailyPuzzle('2027-01-06')).toEqual(DAILY_POOL[236]);
  });

  test('no board repeats before 3 January 2035', () => {
    expect(new Set(datesEndingOn('2035-01-02', 3654).map(dailyPuzzle)).size).toBe(3654);
    expect(dailyPuzzle('2035-01-03')).toBe(dailyPuzzle('2025-01-01'));
  });

  test('the same local date has the same givens at UTC+14 and UTC−11', () => {
    const east = new Player({ at: '2027-01-10T00:30+14:00', zone: 'Pacific/Kiritimati' }).opens();
    const west = new Player({ at: '2027-01-10T23:30-11:00', zone: 'Pacific/Pago_Pago' }).opens();
    expect([east.game.ref, west.game.ref]).toEqual(['2027-01-10', '2027-01-10']);
    expect(east.game.cells).toBe(west.game.cells);
  });

  test.each(['2027-01-07', '2024-12-31'])('%s cannot be opened on 6 January 2027', (date) => {
    expect(new Player().opens(date).session).toBeNull();
  });
});

describe('the difficulty', () => {
  const week = datesEndingOn('2027-01-10', 7);

  test('rises from Monday to Sunday, in every week of the schedule', () => {
    const words = ['easy', 'easy', 'medium', 'medium', 'hard', 'hard', 'expert'];
    const dates = datesEndingOn('2035-01-07', 3654);
    expect(dates.map(dailyPuzzle).map(difficultyOf)).toEqual(dates.map((_, day) => words[day % 7]));
  });

  test('from Friday on, the latest Monday is the easier date, unless it is before the launch', () => {
    expect(week.map(easierDate)).toEqual([...Array(4).fill(undefined), ...Array(3).fill(week[0])]);
    expect(easierDate('2025-01-05')).toBeUndefined();
  });
});

describe('the streak', () => {
  test('grows by one a day, and is 0 after a missed day while the best stays', () => {
    const player = new Player().solvesOn('2027-01-01', '2027-01-02', '2027-01-03');
    expect(player.saved.streak).toEqual({ current: 3, best: 3, lastStreakDate: '2027-01-03' });
    expect(player.at('2027-01-04T23:59Z').streak).toBe(3);
    expect(player.at('2027-01-05T00:00Z').streak).toBe(0);
    expect(player.solves().saved.streak).toEqual({
      current: 1,
      best: 3,
      lastStreakDate: '2027-01-05',
    });
  });

  test('a board begun at 23:55 and finished at 00:05 completes its own date and does not count', () => {
    const player = new Player({ at: '2027-01-10T23:55Z' }).opens().fillsAllBut(1);
    player.at('2027-01-11T00:05Z').finishes();
    expect(recordOf(player.saved.dailies, '2027-01-10')).toMatchObject({
      completedOn: '2027-01-11',
      countsForStreak: false,
    });
    expect(statusOf(player, '2027-01-11')).toBe('today');
    expect([player.streak, player.session.outcome.verdict]).toEqual([0, 'late']);
  });

  test('an archive solve does not bridge a gap', () => {
    const player = new Player().solvesOn('2027-01-03', '2027-01-05', '2027-01-06');
    expect(player.solves('2027-01-04').session.outcome.verdict).toBe('archive');
    expect([player.streak, player.saved.streak.best]).toEqual([2, 2]);
  });

  test('is 3 after 27, 28 and 29 March 2027 in Berlin, where the clocks change', () => {
    const player = new Player({ zone: 'Europe/Berlin' });
    for (const at of ['27T23:50+01:00', '28T23:50+02:00', '29T00:10+02:00']) {
      player.at(`2027-03-${at}`).solves();
    }
    expect(player.streak).toBe(3);
  });

  test('stays 5 on flying from Tokyo to yesterday in Honolulu, with nothing awarded twice', () => {
    const player = new Player({ zone: 'Asia/Tokyo' }).solvesOn(...datesEndingOn('2027-01-11', 5));
    const { saved } = player.at('2027-01-11T06:00Z').flyTo('Pacific/Honolulu');
    expect([player.today, player.streak]).toEqual(['2027-01-10', 5]);

    player.opens(player.today, { isReplay: true }).finishes();
    expect(player.saved).toEqual(saved);
    expect(player.at('2027-01-12T22:00Z').solves().streak).toBe(6);
  });

  test('holds when the only counted date is tomorrow, after flying west', () => {
    expect(new Player().solvesOn('2027-01-11').at('2027-01-10T20:00Z').streak).toBe(1);
  });

  test('survives a visit to a wrong year, with or without a solve there', () => {
    const player = new Player().solvesOn('2027-01-04', '2027-01-05', '2031-06-01', '2027-01-06');
    expect([player.streak, player.saved.streak.best]).toEqual([3, 3]);
  });

  test('a board that has become tomorrow’s closes, keeps its game, and counts on its own day', () => {
    const player = new Player({ at: '2027-01-11T01:00Z' }).opens().fillsAllBut(1);
    const [last] = player.openCells;
    expect(player.flyTo('Pacific/Honolulu').does('selectCell', { cell: last }).session).toBeNull();
    expect(player.at('2027-01-11T20:00Z').opens().openCells).toEqual([last]);
    expect(player.finishes().streak).toBe(1);
  });
});

describe('the archive', () => {
  test('each date keeps its own unfinished game, as does a level', () => {
    const player = new Player();
    const refs = ['2027-01-06', '2026-12-24', 'p1-l1'];
    const left = refs.map((ref) => player.opens(ref).thinks(9000).fillsAllBut(20).game);
    expect(refs.map((ref) => player.opens(ref).game)).toEqual(left);
  });

  test('a day is completed, completed late, in progress, missed, today or still to come', () => {
    const player = new Player().solvesOn('2027-01-02').at('2027-01-06T12:00Z');
    player.solves('2027-01-03').opens('2027-01-04').fillsAllBut(9);
    expect(datesEndingOn('2027-01-07', 6).map((date) => statusOf(player, date))).toEqual([
      'completed',
      'late',
      'inProgress',
      'missed',
      'today',
      'future',
    ]);
  });

  test('a date that was only looked at is still missed, and keeps the time of that look', () => {
    const player = new Player().opens('2027-01-04').thinks(2000);
    player.does('saveTimePlayed', { gameId: player.game.id });
    expect(statusOf(player, '2027-01-04')).toBe('missed');

    expect(player.opens('2027-01-04').game.elapsedMs).toBe(2000);
    player.notes(player.openCells[0], 5);
    expect(statusOf(player, '2027-01-04')).toBe('inProgress');
    expect(statusOf(player.does('undo'), '2027-01-04')).toBe('missed');
  });

  test('a half-played replay reopens as it was left', () => {
    const player = new Player().solves();
    const { game } = player.opens(player.today, { isReplay: true }).fillsAllBut(9);
    expect(player.opens('p1-l1').opens().game).toEqual(game);
    expect(statusOf(player, player.today)).toBe('completed');
  });

  test('a replay that was only looked at gives way to the solution', () => {
    const player = new Player().solves();
    player.opens(player.today, { isReplay: true }).thinks(5000);
    player.does('saveTimePlayed', { gameId: player.game.id });
    expect(player.opens().game.state).toBe('solved');
  });

  test('a completed date opens solved, and a replay of it changes nothing', () => {
    const player = new Player().solves(undefined, 200_000);
    const { saved } = player;
    expect(player.opens().game).toMatchObject({ state: 'solved', elapsedMs: 200_000 });
    player.opens(player.today, { isReplay: true }).errs().finishes(1000);
    expect(player.session.outcome).toEqual({
      verdict: 'replay',
      timeMs: 1000,
      mistakes: 1,
      hintsUsed: 0,
    });
    expect(player.saved).toEqual(saved);
  });

  test('a badge comes with the last missing date of a month, once', () => {
    const player = new Player();
    const [missing, ...others] = datesOfMonth('2026-02');
    for (const date of others) player.solvesQuickly(date);
    expect(player.saved.badges).toEqual([]);
    expect(player.solves(missing).session.outcome.badge).toBe('2026-02');
    expect(player.solves().session.outcome.badge).toBeUndefined();
    expect(player.saved.badges).toEqual([
      { month: '2026-02', earnedAt: '2027-01-06T12:00:00.000Z' },
    ]);
  });

  test('badges are shown latest month first, behind one that was earned today', () => {
    const player = new Player();
    const earns = (month) => datesOfMonth(month).forEach((date) => player.solvesQuickly(date));
    const shown = () => badgesInOrder(player.saved, player.today).map(({ month }) => month);
    ['2026-04', '2025-02', '2026-11'].forEach(earns);
    player.at('2027-01-07T12:00Z');
    earns('2025-06');
    expect(shown()).toEqual(['2025-06', '2026-11', '2026-04', '2025-02']);
    player.at('2027-01-08T12:00Z');
    expect(shown()).toEqual(['2026-11', '2026-04', '2025-06', '2025-02']);
  });
});
