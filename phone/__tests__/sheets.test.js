import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { allAround } from '../native/views.js';
import { PLATFORMS, Phone } from '../Phone.js';
import { SHEETS, launchAt } from './support/places.js';
import { ANSWER, CELL, taughtPlayer } from './support/players.js';

const sourcesIn = (folder) => {
  const path = join(__dirname, '../..', folder);
  return readdirSync(path, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join(path, name), 'utf8'));
};

test('these tests know every sheet that the app has', () => {
  const source = ['components', 'screens'].flatMap(sourcesIn).join('');
  const testIDs = [...source.matchAll(/<Sheet\s+testID="(.+?)"/g)].map(([, testID]) => testID);
  expect(new Set(Object.keys(SHEETS))).toEqual(new Set(testIDs));
});

describe.each(Object.keys(SHEETS))('%s', (sheet) => {
  test('closes on Android’s Back, which does not leave the app', async () => {
    const phone = await launchAt('android', sheet);
    await phone.pressBack();
    expect([phone.shows(sheet), phone.log.hasLeftApp]).toEqual([false, false]);
  });

  test('leaves an iPhone on its side, and closes on VoiceOver’s escape', async () => {
    const phone = await launchAt('ios', sheet);
    await phone.change({ width: 844, height: 390 });
    expect(phone.front.props.supportedOrientations).toContain('landscape');

    // Fabric may lift the children out of a view that is collapsable.
    const listener = allAround(phone.view(sheet)).find(
      ({ props }) => props.onAccessibilityEscape && props.collapsable === false,
    );
    await phone.send(listener, 'topAccessibilityEscape');
    expect(phone.shows(sheet)).toBe(false);
  });
});

test('Android’s Back goes from the Board to Home, keeping the game, and then leaves', async () => {
  const phone = await Phone.launch('android');
  await phone.tap('home-daily');
  await phone.enter(CELL, ANSWER);
  await phone.pressBack();
  expect([phone.shows('home-daily'), phone.log.hasLeftApp]).toEqual([true, false]);
  await phone.pressBack();
  expect(phone.log.hasLeftApp).toBe(true);

  await phone.relaunch();
  await phone.tap('home-daily');
  expect(phone.board[CELL]).toBe(ANSWER);
});

test.each([
  ['ios', 'the arrow', (phone) => phone.tap('back')],
  ['ios', 'a swipe', (phone) => phone.swipeBack()],
  ['android', 'Back', (phone) => phone.pressBack()],
])('on %s, the failure sheet returns when %s leaves Premium', async (platform, _, goBack) => {
  const phone = await launchAt(platform, 'failure-sheet');
  await phone.tap('failure-premium');
  expect([phone.shows('premium-buy'), phone.shows('failure-sheet')]).toEqual([true, false]);
  await goBack(phone);
  expect(phone.shows('failure-sheet')).toBe(true);
});

describe.each(PLATFORMS)('on %s, the Reset sheet', (platform) => {
  test('takes the first tap on its button while the keyboard is up', async () => {
    const phone = await Phone.launch(platform, { player: taughtPlayer().solvesOn('2027-01-06') });
    await phone.tap('home-settings', 'settings-reset');
    await phone.type('reset-word', 'reset');
    await phone.tap('reset-confirm');
    expect(phone.text('home-streak')).toBe('0');
  });

  test('rises with the keyboard, and comes all the way down after it', async () => {
    const phone = await launchAt(platform, 'reset-sheet');
    const { width, height } = phone.settings;
    const lifter = () => allAround(phone.view('reset-sheet')).find(({ props }) => props.onLayout);
    await phone.send(lifter(), 'topLayout', { layout: { x: 0, y: 0, width, height } });

    await phone.type('reset-word', 'res');
    expect(lifter().props.paddingBottom).toBe(300);
    await phone.closeKeyboard();
    expect(lifter().props.paddingBottom).toBe(0);
  });
});
