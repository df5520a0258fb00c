import { datesEndingOn } from '../../utils/dates.js';
import { PLATFORMS, Phone } from '../Phone.js';
import { taughtPlayer } from './support/players.js';

test.each([PLATFORMS, PLATFORMS.toReversed()])(
  'a streak moves from %s to %s in a backup',
  async (from, to) => {
    const old = await Phone.launch(from, {
      player: taughtPlayer().solvesOn(...datesEndingOn('2027-01-05', 40)),
    });
    await old.tap('home-settings', 'backup-save', 'backup-save');
    expect(old.sharedFiles.map(({ name }) => name)).toEqual(
      Array(2).fill('sudoku-backup-2027-01-06.json'),
    );

    const phone = await Phone.launch(to, { player: taughtPlayer().solves() });
    await phone.tap('home-settings', 'backup-restore');
    expect(phone.shows('backup-status')).toBe(false);

    phone.fileToPick = old.sharedFiles.at(-1);
    await phone.tap('backup-restore');
    expect(phone.text('backup-status')).toContain('Solves added: 40');
    expect(phone.log.speech.at(-1).text).toBe(phone.text('backup-status'));
    await phone.relaunch();
    expect(phone.text('home-streak')).toBe('41');
  },
);
