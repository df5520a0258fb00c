import { Player } from '../../../../games/__tests__/support/player.js';
import { NOTHING_SAVED } from '../../../../games/progress/saved.js';
import { changesBetween } from '../../format.js';
import { openProgressStore } from '../../progressStore.js';
import { memoryDisk } from './disk.js';

/** The keys and texts that hold this progress. */
export const entriesOf = (saved) => changesBetween(NOTHING_SAVED, saved);

export const diskWith = (saved) => memoryDisk(entriesOf(saved));

/** Starts the app on this disk. As in the app, the player follows progress that the store replaces. */
export const launch = async (disk, at = '2027-01-06T12:00Z') => {
  const player = new Player({ at });
  const store = await openProgressStore(disk, () => player);
  let shared;
  const follow = () => {
    if (store.latest() !== shared)
      player.does('replaceSaved', { saved: (shared = store.latest()) });
  };
  follow();
  store.subscribe(follow);
  return { player, store, save: () => store.save((shared = player.saved)) };
};

/** Starts it again on what reached the disk, with nothing failing. */
export const relaunch = (disk, at) => launch(memoryDisk(disk.texts), at);

/** Something under every key, with a streak of 5 up to yesterday. */
export const seasonedPlayer = () => {
  const player = new Player().buysPremium().does('changeSettings', { changes: { theme: 'paper' } });
  for (let day = 1; day <= 28; day++) {
    player.at('2026-03-01T12:00Z').solvesQuickly(`2026-02-${String(day).padStart(2, '0')}`);
  }
  player.solvesOn('2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05');
  player.solvesQuickly('p1-l1').passesStages(2).opens('p1-l2').fillsAllBut(30).does('fillNotes');
  return player.at('2027-01-06T12:00Z');
};

/** The disk's entries with one record's data changed in place by `edit`. */
export const edited = (entries, key, edit) => {
  const record = JSON.parse(new Map(entries).get(key));
  edit(record.data, record);
  return new Map([...entries, [key, JSON.stringify(record)]]);
};

export const solveCount = ({ saved }, mode) => saved.totals.modes[mode].solved;
