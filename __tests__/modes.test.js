import { screen, within } from '@testing-library/react-native';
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

const solverOf = (levelCount, player = taughtPlayer()) => {
  for (const ref of LEVEL_REFS.slice(0, levelCount)) player.solvesQuickly(ref);
  return player;
};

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

  test('opens at the player’s pack, and marks a half-played level but not one looked at', async () => {
    const player = solverOf(17).opens('p2-l1').thinks(5000);
    player.does('saveTimePlayed', { gameId: player.game.id });
    await launch(player.opens('p2-l3').fillsAllBut(9));
    await tap('home-campaign');
    expect(element('pack-2')).toBeExpanded();
    expect(element('level-3')).toHaveAccessibleName('Level 3, In progress');
    expect(element('level-1')).toHaveAccessibleName('Level 1, Solved, 05:00, 1 try');
  });

  test('shows on Home that the next level needs Premium, until it is bought', async () => {
    await launch(solverOf(60));
    expect(element('home-continue')).toHaveAccessibleName('Pack 5, level 1 needs Premium');
    await tap('home-continue', 'premium-buy', 'back');
    expect(element('home-continue')).toHaveAccessibleName('Continue: pack 5, level 1');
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
    const player = solverOf(299, taughtPlayer().buysPremium());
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

  test('retries the same stage from the Board', async () => {
    await launch(midStage());
    await tap('home-endless', 'endless-play', 'tool-giveUp', 'give-up-retry');
    expect(board()).toBe(givens);
  });

  test('asks about ending the run, with no button that only clears the board', async () => {
    const player = midStage();
    await launch(player);
    await tap('home-endless', 'endless-end');
    expect(element('end-run-sheet')).toHaveTextContent(/End this run\?.*starts at depth 1/);
    expect(isShown('give-up-retry')).toBe(false);
    await tap('give-up-cancel', 'endless-play');
    expect(board()).toBe(player.game.cells);
    await tap('back', 'endless-end', 'give-up-end');
    expect(element('endless-play')).toHaveTextContent(/Start/);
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

  test('are not seen by going back early, but are by reaching the last card', async () => {
    await launch();
    await tap('home-learn', 'back');
    expect(isShown('home-learn')).toBe(true);
    await tap('home-learn', ...Array(5).fill('lesson-next'), 'back');
    expect(isShown('home-learn')).toBe(false);
  });

  test.each([
    ['a pack', ['home-campaign', 'pack-3', 'pack-lesson'], 'Naked pairs'],
    ['an endless stage', ['home-endless', 'endless-lesson'], 'Hidden single'],
    ['Stats', ['home-stats', 'stats-lesson-nakedPairs'], 'Naked pairs'],
  ])('open from a technique’s name in %s', async (_, taps, name) => {
    await launch(taughtPlayer().buysPremium().solvesQuickly());
    await tap(...taps);
    expect(within(element('lesson-page')).getByRole('heading')).toHaveTextContent(name);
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

test('Stats says why the best time can be slower than the average', async () => {
  const player = taughtPlayer().opens('p1-l1').does('openHint').finishes(121_000);
  await launch(player.solves('p1-l2', 480_000));
  await tap('home-stats');
  expect(element('stats-best')).toHaveTextContent('08:00');
  expect(element('stats-average')).toHaveTextContent('05:00');
  expect(element('stats-hinted')).toHaveTextContent(/hint.*sets no best time/);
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
