import { dailyPuzzle } from '../../games/daily/schedule.js';
import { PLATFORMS, Phone } from '../Phone.js';

const puzzle = dailyPuzzle('2027-01-06');

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a new player solves the daily, and the streak outlives a kill', async () => {
    const phone = await Phone.launch(platform);
    expect(phone.log.isSplashUp).toBe(false);
    await phone.tap('home-daily');
    if (phone.shows('lesson-done')) await phone.tap('lesson-done');
    expect(phone.board).toBe(puzzle.givens);
    await phone.solve(puzzle);
    expect(phone.shows('result-sheet')).toBe(true);
    expect(phone.text('result-streak')).toBe('1');
    await phone.relaunch();
    expect(phone.text('home-streak')).toBe('1');
  });
});
