import { Player } from '../../__tests__/support/player.js';
import { refAfter } from '../../modes.js';
import { LEVEL_REFS, PACKS } from '../packs.js';

const solveUpTo = (player, ref) => {
  for (const each of LEVEL_REFS.slice(0, LEVEL_REFS.indexOf(ref))) player.solvesQuickly(each);
  return player;
};
const canPlay = (player, ref) => player.opens(ref).session !== null;

test('there are 20 packs of 15 in five tiers, and packs 5 to 20 need Premium', () => {
  expect(PACKS.flatMap((pack) => pack.levelPuzzleIds)).toEqual(LEVEL_REFS);
  expect(LEVEL_REFS).toHaveLength(300);
  expect(PACKS.filter((pack) => !pack.premium).map((pack) => pack.index)).toEqual([1, 2, 3, 4]);
  expect(PACKS.filter((pack) => pack.tier === 'master').map((pack) => pack.index)).toEqual([
    17, 18, 19, 20,
  ]);
  expect([refAfter('p1-l15'), refAfter('p20-l15')]).toEqual(['p2-l1', undefined]);
});

test('levels unlock in order, and a boss unlocks the next pack', () => {
  const player = solveUpTo(new Player(), 'p1-l15');
  expect([canPlay(player, 'p1-l15'), canPlay(player, 'p2-l1')]).toEqual([true, false]);
  player.solves('p1-l15');
  expect([canPlay(player, 'p2-l1'), canPlay(player, 'p2-l2')]).toEqual([true, false]);
});

test('pack 5 opens with Premium, and locks again with its progress kept when that lapses', () => {
  const player = solveUpTo(new Player(), 'p5-l1');
  expect(canPlay(player, 'p5-l1')).toBe(false);
  player.buysPremium({ productId: 'monthly', expiresAt: '2027-02-06T12:00Z', lifetime: false });
  player.solves('p5-l1').at('2027-02-10T12:00Z');
  expect(canPlay(player, 'p5-l1')).toBe(false);
  expect(player.saved.levels['p5-l1'].solved).toBe(true);
});

test('the third mistake fails a free level, which then starts afresh', () => {
  const player = new Player();
  expect(player.opens('p1-l1').errs(2).game.state).toBe('active');
  expect(player.does('erase').errs().game.state).toBe('failed');
  expect(player.saved.levels['p1-l1']).toEqual({ solved: false, bestTimeMs: null, attempts: 1 });
  expect(player.opens('p1-l1').game).toMatchObject({ state: 'active', mistakes: 0, history: [] });
});

test('mistakes never fail Premium, the daily or endless', () => {
  expect(new Player().buysPremium().opens('p1-l1').errs(8).game.state).toBe('active');
  expect(new Player().opens().errs(8).game.state).toBe('active');
  expect(new Player().does('startRun').opens('depth-1').errs(8).game.state).toBe('active');
});

test('a level keeps its best time and counts its attempts, and a later failure unsolves nothing', () => {
  const player = new Player();
  const flags = [90_000, 120_000, 60_000].map(
    (ms) => player.solves('p1-l1', ms).session.outcome.isBestTime,
  );
  expect(flags).toEqual([false, false, true]);
  player.opens('p1-l1').errs(3);
  expect(player.saved.levels['p1-l1']).toEqual({ solved: true, bestTimeMs: 60_000, attempts: 4 });
});
