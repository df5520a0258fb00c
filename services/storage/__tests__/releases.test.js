// What a released format saved must open whole for ever. Never regenerate these files.
import { memoryDisk } from './support/disk.js';
import FORMAT_1 from './support/format1.json' with { type: 'json' };
import { launch } from './support/launch.js';

test('progress saved in format 1 opens whole', async () => {
  const disk = memoryDisk(Object.entries(FORMAT_1));
  const { player } = await launch(disk);
  expect(disk.writes).toEqual([]);
  expect(player.streak).toBe(2);
  expect(player.saved).toMatchObject({
    settings: { theme: 'paper' },
    dailies: { '2027-01': { '2027-01-05': { mistakes: 0, hintsUsed: 0 } } },
    levels: { 'p1-l1': { solved: true } },
    endless: { bestDepth: 3, runActive: true },
    entitlement: { lifetime: true },
  });
  expect(player.saved.log['2027-01']).toHaveLength(5);
  expect(player.opens().game).toMatchObject({ elapsedMs: 9000, notesUsed: 1 });
  expect(player.does('undo').does('undo').game.cells).toBe(player.session.puzzle.givens);
});
