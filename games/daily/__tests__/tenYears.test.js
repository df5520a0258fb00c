// Ten years of random play, beside a model that is the spec's own rule and shares no code.
import * as fc from 'fast-check';
import { Player } from '../../__tests__/support/player.js';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const START = Date.parse('2025-01-02T12:00Z');
const END = Date.parse('2035-01-02T00:00Z');

const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago', // The clocks change at midnight.
  'Africa/Cairo',
  'Australia/Lord_Howe', // By half an hour.
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const daysBefore = (date, days) =>
  new Date(Date.parse(date) - days * DAY).toISOString().slice(0, 10);

const calendarIn = (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone });

const visits = (seed, extra) =>
  fc.sample(
    fc.record({
      hoursLater: fc.integer({ min: 1, max: 26 }),
      plays: fc.constantFrom('today', 'today', 'today', 'today', 'archive', 'nothing'),
      daysBack: fc.integer({ min: 1, max: 9 }),
      ...extra,
    }),
    { seed, numRuns: 8000, unbiased: true },
  );

const wholeMonthsOf = (dates) => {
  const counts = new Map();
  for (const date of dates) counts.set(date.slice(0, 7), (counts.get(date.slice(0, 7)) ?? 0) + 1);
  const lengthOf = (month) => new Date(Date.UTC(...month.split('-'), 0)).getUTCDate();
  return [...counts.keys()].filter((month) => counts.get(month) === lengthOf(month)).sort();
};

const recordsOf = ({ dailies }) => Object.assign({}, ...Object.values(dailies));
const badgeMonthsOf = ({ badges }) => badges.map(({ month }) => month).sort();

test.each(ZONES)('the streak and badges follow the spec’s rule in %s', (zone) => {
  const player = new Player({ zone });
  const calendar = calendarIn(zone);
  const model = { current: 0, best: 0, lastStreakDate: null };
  const completed = new Set();
  let now = START;

  for (const { hoursLater, plays, daysBack } of visits(ZONES.indexOf(zone))) {
    now += hoursLater * HOUR;
    if (now > END) break;
    const today = calendar.format(now);
    const yesterday = daysBefore(today, 1);
    // In the archive, the player goes for a recent gap if there is one.
    const gap = [1, 2, 3, 4, 5]
      .map((days) => daysBefore(today, days))
      .find((day) => !completed.has(day));
    const date = { today, archive: gap ?? daysBefore(today, daysBack) }[plays];
    player.at(now);

    if (date >= '2025-01-01') {
      player.solvesQuickly(date);
      if (date === today && !completed.has(date)) {
        model.current = model.lastStreakDate === yesterday ? model.current + 1 : 1;
        model.best = Math.max(model.best, model.current);
        model.lastStreakDate = today;
      }
      completed.add(date);
    }
    const shown = model.lastStreakDate >= yesterday ? model.current : 0;
    expect([today, player.streak, player.saved.streak]).toEqual([today, shown, model]);
  }

  expect(now).toBeGreaterThan(END);
  expect(Object.keys(recordsOf(player.saved)).sort()).toEqual([...completed].sort());
  expect(badgeMonthsOf(player.saved)).toEqual(wholeMonthsOf(completed));
  expect(player.saved.badges.length).toBeGreaterThan(0);
});

test('through flights and clock jumps, no date is lost or awarded twice and the best never falls', () => {
  const rarely = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(), weight: 15 });
  const upsets = {
    zone: rarely(fc.constantFrom(...ZONES)),
    clockErrorDays: rarely(fc.constantFrom(0, 0, 0, 0, -1, 1, -40, 400)),
  };
  const player = new Player();
  const firstRecords = {};
  let [now, clockError, best] = [START + 60 * DAY, 0, 0];

  for (const { hoursLater, plays, daysBack, zone, clockErrorDays } of visits(99, upsets)) {
    now += hoursLater * HOUR;
    clockError = clockErrorDays ?? clockError;
    player.at(now + clockError * DAY);
    if (zone) player.flyTo(zone);
    if (plays === 'nothing') continue;

    const date = daysBefore(player.today, plays === 'today' ? 0 : daysBack);
    player.solvesQuickly(date);
    firstRecords[date] ??= { completedOn: player.today, countsForStreak: plays === 'today' };
    expect(player.saved.streak.best).toBeGreaterThanOrEqual(best);
    best = player.saved.streak.best;
  }

  const dates = Object.keys(firstRecords);
  expect(now).toBeGreaterThan(END);
  expect(recordsOf(player.saved)).toMatchObject(firstRecords);
  expect(player.saved.totals.modes.daily.solved).toBe(dates.length);
  expect(badgeMonthsOf(player.saved)).toEqual(wholeMonthsOf(dates));
});
