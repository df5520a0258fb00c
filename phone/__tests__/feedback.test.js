import { PLATFORMS, Phone } from '../Phone.js';
import { ANSWER, CELL, DAILY, WRONG } from './support/players.js';

// The effects that expo-haptics can give on Android 7, the oldest that Expo supports.
const ON_EVERY_ANDROID = [
  'clock-tick',
  'context-click',
  'keyboard-tap',
  'long-press',
  'virtual-key',
];

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    ['neither switch', [], ['place'], 1],
    ['Sound', ['setting-sound'], [], 1],
    ['Haptics', ['setting-haptics'], ['place'], 0],
    ['both switches', ['setting-sound', 'setting-haptics'], [], 0],
  ])('with %s off, a move gives only what is left on', async (_, switches, sounds, pulseCount) => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-settings', ...switches);
    await phone.relaunch();
    await phone.tap('home-daily');
    await phone.enter(CELL, ANSWER);
    expect(phone.log.sounds).toEqual(sounds);
    expect(phone.log.pulses).toHaveLength(pulseCount);
  });

  test('sounds mix with a podcast, and obey the silent switch', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-daily');
    expect(phone.log.audioMode).toEqual({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: false,
    });
  });

  test('with Sound off, the phone’s audio is not touched at all', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-settings', 'setting-sound', 'back', 'home-daily');
    await phone.enter(CELL, ANSWER);
    expect(phone.log.audioMode).toBeNull();
  });
});

test('on Android, every kind of move is one of the clicks that each version has', async () => {
  const phone = await Phone.launch('android');
  await phone.tap('home-daily', 'tool-fill', 'tool-undo');
  await phone.enter(CELL, WRONG);
  await phone.solve(DAILY);

  const { sounds, pulses } = phone.log;
  expect(new Set(sounds)).toEqual(new Set(['note', 'erase', 'mistake', 'place', 'unit', 'solved']));
  expect(pulses).toHaveLength(sounds.length);
  expect(pulses.filter((effect) => !ON_EVERY_ANDROID.includes(effect))).toEqual([]);
});
