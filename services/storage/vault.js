// The app's one way to its saved progress. `disk` is AsyncStorage.
import { recover } from '../../games/progress/recovery.js';
import { KEPT_ON_RESET, NOTHING_SAVED } from '../../games/progress/saved.js';
import { JOURNAL_KEY, asideKeyOf, changesBetween, keyOf } from './format.js';
import { readStore } from './reader.js';
import { createWriter } from './writer.js';

/** Stands in when nothing could be read: play goes on in memory, and nothing is written. */
const memoryVault = () => {
  let latest = NOTHING_SAVED;
  return {
    isWhollyRead: false,
    latest: () => latest,
    save: async (saved) => {
      latest = saved;
      return saved === NOTHING_SAVED;
    },
    dropLeftovers: () => {},
  };
};

/**
 * Never rejects. Gives
 *   isWhollyRead     false after a failed read; what was not read is then never written
 *   latest()         the progress as it was read, or last given to `save`
 *   save(saved)      writes what changed, and resolves to whether all of it is now stored
 *   dropLeftovers()  for a reset: has the next save remove damaged and set-aside records too
 */
export const openVault = async (disk, { now, today }) => {
  const found = await readStore(disk, today).catch(() => null);
  if (!found) return memoryVault();

  const { damaged, unreadable, asideKeys } = found;
  const write = createWriter(disk, found.unfinished);
  let lastWritten = found.stored;
  let latest = recover(found.stored, found.lostParts, new Date(now).toISOString());
  let leftovers = [];
  let isWithholding = false;

  const setAside = (key) => {
    if (!damaged.has(key)) return [];
    let serial = 1;
    while (asideKeys.includes(asideKeyOf(key, serial))) serial += 1;
    const copy = [asideKeyOf(key, serial), damaged.get(key)];
    asideKeys.push(copy[0]);
    damaged.delete(key);
    return [copy];
  };

  const save = async (saved) => {
    const changes = changesBetween(lastWritten, saved);
    lastWritten = latest = saved;
    const allowed = changes.filter(([key]) => !unreadable.has(key));
    isWithholding ||= allowed.length < changes.length;

    // A damaged record stays where it is until a write needs its key, as any may the journal's.
    const copies = allowed.flatMap(([key]) => [...setAside(JOURNAL_KEY), ...setAside(key)]);
    const removals = leftovers.splice(0).map((key) => [key, null]);
    return (await write([...removals, ...copies, ...allowed])) && !isWithholding;
  };

  const dropLeftovers = () => {
    const isKept = (key) => KEPT_ON_RESET.some((part) => key.endsWith(keyOf(part)));
    leftovers = [...damaged.keys(), ...unreadable, ...asideKeys].filter((key) => !isKept(key));
    for (const key of leftovers) {
      damaged.delete(key);
      unreadable.delete(key);
    }
  };

  return { isWhollyRead: unreadable.size === 0, latest: () => latest, save, dropLeftovers };
};
