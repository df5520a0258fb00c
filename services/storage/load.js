// Loads saved progress: read, upgrade, check, recover. Nothing here writes.
import { isConsistent, recover } from '../../games/progress/recovery.js';
import { NOTHING_SAVED } from '../../games/progress/saved.js';
import { UNREAD, firstTrendMonth } from '../../games/stats/log.js';
import { parseJson } from '../../utils/json.js';
import {
  ASIDE_PREFIX,
  JOURNAL,
  JOURNAL_KEY,
  KEY_PREFIX,
  changedKeys,
  fromRecord,
  fromRecords,
  isLogKey,
  parseKey,
  writeOf,
} from './format.js';

const UNREADABLE = Symbol('unreadable');

/** The second try goes key by key, so that one bad key does not hide the rest. */
const readTexts = (disk, keys) =>
  disk
    .multiGet(keys)
    .catch(() =>
      Promise.all(keys.map(async (key) => [key, await disk.getItem(key).catch(() => UNREADABLE)])),
    );

/** Reads, upgrades and checks the records under `keys`, as they will be after the journal's writes. */
const readRecords = async (disk, keys, journaled) => {
  const texts = new Map(await readTexts(disk, keys));
  for (const key of keys) if (journaled.has(key)) texts.set(key, journaled.get(key));
  const readable = [...texts].filter(([, text]) => typeof text === 'string');
  const { saved, damaged, newer } = fromRecords(
    readable.map(([key, text]) => [key, parseJson(text)]),
  );
  const unreadable = keys.filter((key) => texts.get(key) === UNREADABLE);
  return {
    stored: saved,
    damaged: new Map(damaged.map((key) => [key, texts.get(key)])),
    locks: new Map([
      ...newer.map((key) => [key, 'newer']),
      ...unreadable.map((key) => [key, 'unreadable']),
    ]),
  };
};

/** The two newest months are kept however old they are, because the last solves are checked. */
const withoutOldLog = (keys, today) => {
  const firstMonth = firstTrendMonth(today);
  const earlier = keys.filter(isLogKey).sort().slice(0, -2);
  const old = new Set(earlier.filter((key) => parseKey(key).id < firstMonth));
  return keys.filter((key) => !old.has(key));
};

const isSound = ({ stored, damaged, locks }) =>
  damaged.size + locks.size === 0 && isConsistent(stored);

/** The Write that keeps a damaged record's text, under a key that no earlier copy has. */
const copyAside = (key, text, keysInUse, number = 1) => {
  const asideKey = `${ASIDE_PREFIX}${number}/${key}`;
  return keysInUse.has(asideKey) ? copyAside(key, text, keysInUse, number + 1) : [asideKey, text];
};

const nothingLoaded = (reason) => ({
  saved: NOTHING_SAVED,
  stored: NOTHING_SAVED,
  repairs: [],
  journalText: null,
  locks: new Map([[JOURNAL_KEY, reason]]),
});

/**
 * Never rejects. Without `isWholeLog`, old months of the log are read only if recovery needs them.
 *   saved        the progress to play on
 *   stored       what the disk will hold once the repairs are made
 *   repairs      the Writes that finish an interrupted save and set damaged records aside
 *   journalText  the journal on the disk, or null
 *   locks        for each key that must not be written, why: `unreadable` or `newer`. A lock on the
 *                journal's key is a lock on every key.
 */
export const loadProgress = async (disk, { now, today }, isWholeLog) => {
  const readIndex = () => Promise.all([disk.getAllKeys(), disk.getItem(JOURNAL_KEY)]);
  const [keysOnDisk, journalText] = await readIndex()
    .catch(readIndex)
    .catch(() => []);
  if (!keysOnDisk) return nothingLoaded('unreadable');

  const journal = journalText === null ? {} : fromRecord(JOURNAL, parseJson(journalText));
  if (journal.outcome === 'newer') return nothingLoaded('newer');
  const unfinished = journal.outcome === 'good' ? journal.value : [];
  const journaled = new Map(unfinished.filter(([key]) => key.startsWith(KEY_PREFIX)));
  const keysInUse = new Set([...keysOnDisk, ...journaled.keys()]);
  const keys = [...keysInUse].filter((key) => parseKey(key) && journaled.get(key) !== null);

  const recent = !isWholeLog && (await readRecords(disk, withoutOldLog(keys, today), journaled));
  const found = recent && isSound(recent) ? recent : await readRecords(disk, keys, journaled);
  const { stored, damaged, locks } = found;
  for (const key of keys.filter(isLogKey)) {
    if (!damaged.has(key)) stored.log[parseKey(key).id] ??= UNREAD;
  }

  const saved =
    found === recent || isSound(found) ? stored : recover(stored, new Date(now).toISOString());

  // What was rebuilt from part of the log is not stored, so that a later launch rebuilds it whole.
  const [, logLock] = [...locks].find(([key]) => isLogKey(key)) ?? [];
  if (logLock) {
    for (const key of [...damaged.keys(), ...changedKeys(stored, saved)]) locks.set(key, logLock);
    damaged.clear();
  }

  const repairs = [...journaled];
  if (journal.outcome === 'damaged') repairs.push(copyAside(JOURNAL_KEY, journalText, keysInUse));
  for (const [key, text] of damaged)
    repairs.push(copyAside(key, text, keysInUse), writeOf(stored, key));
  return { saved, stored, repairs, journalText, locks };
};
