import { dailyPuzzle } from '../../games/daily/schedule.js';
import FORMAT_1 from '../../services/storage/__tests__/support/format1.json' with { type: 'json' };
import { datesEndingOn } from '../../utils/dates.js';
import { PLATFORMS, Phone } from '../Phone.js';
import { ANSWER, CELL, DAILY, taughtPlayer } from './support/players.js';

const MINUTE = 60_000;

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a new player solves the daily, and the streak outlives a kill', async () => {
    const phone = await Phone.launch(platform);
    expect(phone.log.isSplashUp).toBe(false);
    expect(phone.text('home-streak')).toBe('0');

    await phone.tap('home-daily');
    expect(phone.board).toBe(DAILY.givens);
    await phone.solve(DAILY);
    expect(phone.shows('result-sheet')).toBe(true);
    expect(phone.text('result-streak')).toBe('1');

    await phone.relaunch();
    expect(phone.text('home-streak')).toBe('1');
  });

  test('a result goes to the phone’s share sheet', async () => {
    const player = taughtPlayer().opens().thinks(252_000).fillsAllBut(1);
    const phone = await Phone.launch(platform, { player });
    await phone.tap('home-daily');
    await phone.solve(DAILY);
    await phone.tap('result-share');
    expect(phone.sharedTexts).toEqual([expect.stringContaining('4:13')]);
  });

  test('a kill just after a move loses neither the move, its undo nor the time', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-daily', `cell-${CELL}`);
    await phone.wait(42_000);
    const finger = await phone.fingerDown(`key-${ANSWER}`);
    await finger.lift();
    await phone.wait(10);

    await phone.relaunch();
    await phone.tap('home-daily');
    expect([phone.board[CELL], phone.text('board-timer')]).toEqual([ANSWER, '00:43']);
    await phone.tap('tool-undo');
    expect(phone.board).toBe(DAILY.givens);
  });

  test('progress saved in format 1 opens, and its streak goes on', async () => {
    const phone = await Phone.launch(platform, { disk: Object.entries(FORMAT_1) });
    expect(phone.text('home-streak')).toBe('2');
    await phone.tap('home-daily');
    expect(phone.text('board-timer')).toBe('00:09');
    await phone.solve(DAILY);
    expect(phone.text('result-streak')).toBe('3');
  });

  test.each([
    ['left open', (phone) => phone.wait(2 * MINUTE)],
    ['asleep', (phone) => phone.sleepUntil('2027-01-07T07:00Z')],
  ])(
    'a phone %s across midnight offers the new daily, with the streak',
    async (_, passMidnight) => {
      const player = taughtPlayer().solvesOn('2027-01-05', '2027-01-06');
      const phone = await Phone.launch(platform, { player, at: '2027-01-06T23:58Z' });
      await passMidnight(phone);
      expect(phone.text('home-streak')).toBe('2');
      await phone.tap('home-daily');
      expect(phone.board).toBe(dailyPuzzle('2027-01-07').givens);
    },
  );

  test('a board that sleeps across midnight is still there, but too late to count', async () => {
    const player = taughtPlayer().opens().fillsAllBut(1);
    const phone = await Phone.launch(platform, { player, at: '2027-01-06T23:58Z' });
    await phone.tap('home-daily');
    await phone.sleepUntil('2027-01-07T07:00Z');
    await phone.solve(DAILY);
    expect(phone.shows('result-verdict')).toBe(true);
    await phone.relaunch();
    expect(phone.text('home-streak')).toBe('0');
  });

  test.each([
    ['on waking', (phone) => phone.sleepUntil('2027-01-11T08:00Z')],
    ['while the app is open', (phone) => phone.wait(MINUTE)],
  ])('a flight from Tokyo to Honolulu is noticed %s, and the streak stays 5', async (_, land) => {
    const player = taughtPlayer().solvesOn(...datesEndingOn('2027-01-11', 5));
    const at = '2027-01-11T01:00Z';
    const phone = await Phone.launch(platform, { player, at, zone: 'Asia/Tokyo' });
    expect(phone.shows('week-2027-01-11')).toBe(true);

    await phone.change({ zone: 'Pacific/Honolulu' });
    await land(phone);
    expect([phone.shows('week-2027-01-10'), phone.shows('week-2027-01-11')]).toEqual([true, false]);
    expect(phone.text('home-streak')).toBe('5');
  });

  test('a zone that the phone’s Intl does not know does not stop the app', async () => {
    const phone = await Phone.launch(platform, { zone: 'Nowhere/Land' });
    expect(phone.shows('home-daily')).toBe(true);
  });

  test('the timer counts neither sleep nor a clock that is set back', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-daily');
    await phone.wait(30_000);
    await phone.emit('appStateDidChange', { app_state: 'background' });
    await phone.wait(5 * MINUTE);
    await phone.sleepUntil('2027-01-06T09:00Z');
    await phone.wait(1000);
    expect(phone.text('board-timer')).toBe('00:32');
  });

  test('the timer stops under the notifications, and goes on afterwards', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-daily');
    await phone.wait(30_000);
    await phone.readNotifications(5 * MINUTE);
    await phone.wait(10_000);
    expect(phone.text('board-timer')).toBe('00:41');
  });

  test('the screen stays on over a board in play, and only there', async () => {
    const phone = await Phone.launch(platform);
    const { wakeLocks } = phone.log;
    expect(wakeLocks.size).toBe(0);
    await phone.tap('home-daily');
    await phone.wait(2 * MINUTE);
    expect(wakeLocks.size).toBe(1);
    await phone.tap('back');
    expect(wakeLocks.size).toBe(0);
  });
});
