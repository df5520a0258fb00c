import * as fc from 'fast-check';
import { Player } from '../../../games/__tests__/support/player.js';
import { memoryDisk } from './support/disk.js';
import { launch } from './support/launch.js';

const cell = fc.nat(80);
const digit = fc.integer({ min: 1, max: 9 });

const action = fc.oneof(
  cell.map((at) => (player) => player.enters(at)),
  fc.tuple(cell, digit).map((move) => (player) => player.enters(...move)),
  fc.tuple(cell, digit).map((note) => (player) => player.notes(...note)),
  cell.map((at) => (player) => player.does('selectCell', { cell: at }).does('erase')),
  fc.constantFrom('fillNotes', 'undo', 'redo').map((type) => (player) => player.does(type)),
  fc.constant((player) => {
    player.does('openHint');
    while (player.session.hint) player.does('advanceHint');
  }),
);

const boardOf = ({ game: { cells, notes } }) => ({ cells, notes });

test('undo and redo span any run of actions, and a reload at any point changes nothing', async () => {
  const run = fc.array(fc.tuple(action, fc.boolean()), { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(run, fc.constantFrom('2027-01-02', '2027-01-03'), async (steps, ref) => {
      const disk = memoryDisk();
      const steady = new Player().opens(ref);
      const first = boardOf(steady);
      let app = await launch(disk);
      app.player.opens(ref);

      for (const [act, reloads] of steps) {
        act(steady);
        act(app.player);
        await app.save();
        if (reloads) (app = await launch(disk)).player.opens(ref);
        expect({ ...app.player.game, id: steady.game.id }).toEqual(steady.game);
      }

      const { player } = app;
      const last = boardOf(player);
      const { length } = player.game.history;
      for (let undos = 0; undos < length; undos++) player.does('undo');
      expect(boardOf(player)).toEqual(first);
      for (let redos = 0; redos < length; redos++) player.does('redo');
      expect(boardOf(player)).toEqual(last);
    }),
    { seed: 2027, numRuns: 60 },
  );
});

test('a level solved under a clock set to 1970 is read back', async () => {
  const disk = memoryDisk();
  const { player, save } = await launch(disk, 0);
  player.solves('p1-l1');
  await save();
  expect((await launch(disk, 0)).player.saved).toEqual(player.saved);
});
