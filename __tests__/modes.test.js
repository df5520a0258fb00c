import { screen } from '@testing-library/react-native';
import { LEVEL_REFS, levelPuzzle } from '../games/campaign/packs.js';
import { stagePuzzle } from '../games/endless/stages.js';
import {
  board,
  element,
  isShown,
  launch,
  makeMistakes,
  solve,
  tap,
  taughtPlayer,
} from './support/app.js';

describe('the campaign', () => {
  test('leads from a result to the next level, and shows the time and the profile’s changes', async () => {
    await launch(taughtPlayer().opens('p1-l1').thinks(61_000).fillsAllBut(1));
    await tap('home-campaign', 'pack-1', 'level-1');
    await solve(levelPuzzle('p1-l1'));
    expect(element('change-focus')).toHaveTextContent(/\+20/);
    await tap('result-continue');
    expect(board()).toBe(levelPuzzle('p1-l2').givens);

    await tap('back');
    expect(element('level-1')).toHaveAccessibleName('Level 1, Solved, 01:01, 1 try');
    expect(element('level-15')).toHaveAccessibleName('Level 15, Locked, Boss');
    expect(element('pack-1')).toHaveTextContent(/1 of 15 solved/);
  });

  test('opens Premium from a Premium pack, and from the failure sheet', async () => {
    await launch(taughtPlayer());
    await tap('home-campaign', 'pack-5');
    expect(isShown('premium-buy')).toBe(true);
    await tap('back', 'pack-1', 'level-1');
    await makeMistakes(levelPuzzle('p1-l1'), 3);
    await tap('failure-premium', 'premium-buy', 'back', 'failure-restart');
    expect(element('board-mistakes')).toHaveTextContent('∞');
  });

  test('ends at the Campaign screen after level 300', async () => {
    const player = taughtPlayer().buysPremium();
    for (const ref of LEVEL_REFS.slice(0, -1)) player.solvesQuickly(ref);
    await launch(player.opens('p20-l15').fillsAllBut(1));
    await tap('home-continue');
    await solve(levelPuzzle('p20-l15'));
    await tap('result-continue');
    expect(element('pack-20')).toHaveTextContent(/15 of 15 solved/);
    await tap('back');
    expect(element('home-campaign')).toHaveTextContent(/Every level solved/);
  });
});

describe('endless', () => {
  const { givens } = stagePuzzle(1, { runsStarted: 1 });
  const midStage = () => taughtPlayer().does('startRun').opens('depth-1').fillsAllBut(9);

  test('keeps the stage on going back or thinking better of giving up, and has no hints', async () => {
    const player = midStage();
    await launch(player);
    await tap(
      'home-endless',
      'endless-play',
      'back',
      'endless-play',
      'tool-giveUp',
      'give-up-cancel',
    );
    expect([board(), isShown('tool-hint')]).toEqual([player.game.cells, false]);
  });

  test.each([
    ['its screen', ['endless-end', 'give-up-retry']],
    ['the Board', ['endless-play', 'tool-giveUp', 'give-up-retry']],
  ])('retries the same stage from %s', async (_, taps) => {
    await launch(midStage());
    await tap('home-endless', ...taps);
    expect(board()).toBe(givens);
  });

  test('asks before it ends a run', async () => {
    await launch(midStage());
    await tap('home-endless', 'endless-end', 'give-up-cancel');
    expect(element('endless-play')).toHaveTextContent(/Continue/);
    await tap('endless-end', 'give-up-end');
    expect(element('endless-play')).toHaveTextContent(/Start/);
  });

  test('offers no retry that would clear a board which lapsed Premium has locked', async () => {
    const lapsed = { productId: 'monthly', expiresAt: '2026-12-01T00:00Z', lifetime: false };
    const player = taughtPlayer({ at: '2026-11-20T12:00Z' }).buysPremium(lapsed).passesStages(1);
    await launch(player.opens('depth-2').fillsAllBut(9));
    await tap('home-endless', 'endless-end');
    expect([isShown('give-up-end'), isShown('give-up-retry')]).toEqual([true, false]);
  });
});

describe('lessons', () => {
  test('begin with the rules, which Home offers until they are seen', async () => {
    await launch();
    await tap('home-learn');
    expect(element('lesson-caption')).toHaveTextContent(/Each row must hold every digit/);
    await tap('lesson-next', 'lesson-next', 'lesson-previous');
    expect(element('lesson-position')).toHaveTextContent('CARD 2 OF 6');
    await tap('lesson-done');
    expect(isShown('home-learn')).toBe(false);
  });

  test('can all be opened from Settings', async () => {
    await launch();
    await tap('home-settings');
    const ids = screen.getAllByTestId(/^lesson-/).map((row) => row.props.testID);
    expect(ids).toHaveLength(11);
    for (const id of ids) {
      await tap(id, 'lesson-next', 'lesson-next', 'lesson-done');
      expect(element(id)).not.toHaveTextContent(/Not seen/);
    }
  });
});

test('Stats veils the advanced figures until there is Premium', async () => {
  await launch(taughtPlayer().opens('p1-l1').errs(3).opens('p1-l1').errs().finishes(360_000));
  await tap('home-stats');
  expect(element('stats-average')).toHaveTextContent('06:00');
  expect(element('chart-times')).toHaveAccessibleName('6 January: 06:00');
  expect(element('stats-veiled')).not.toHaveTextContent(/\d/);

  await tap('stats-upgrade', 'premium-buy', 'back');
  expect(element('stats-advanced')).toHaveTextContent(
    /Naked single50%.*Campaign1\.0.*Beginner0–5 min05–10 min1/,
  );
});
