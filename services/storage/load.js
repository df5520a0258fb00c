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

/** The keys in use, and the journal, whose `writes` count as if they had been made. */
const readIndex = async (disk) => {
  const read = () => Promise.all([disk.getAllKeys(), disk.getItem(JOURNAL_KEY)]);
  const [keysOnDisk, text] = await read().catch(read);
  const { outcome, value } = text === null ? {} : fromRecord(JOURNAL, parseJson(text));
  const writes = new Map(
    outcome === 'good' ? value.filter(([key]) => key.startsWith(KEY_PREFIX)) : [],
  );
  const keys = [...new Set([...keysOnDisk, ...writes.keys()])].filter(
    (key) => writes.get(key) !== null,
  );
  return { keys, journal: { text, outcome, writes } };
};

/** Reads, upgrades and checks the records under `keys`. `isSound` means that none needs recovery. */
const readRecords = async (disk, keys, { writes }) => {
  const texts = new Map(await readTexts(disk, keys));
  for (const key of keys) if (writes.has(key)) texts.set(key, writes.get(key));
  const readable = [...texts].filter(([, text]) => typeof text === 'string');
  const { saved, damaged, newer } = fromRecords(
    readable.map(([key, text]) => [key, parseJson(text)]),
  );
  const locks = new Map(newer.map((key) => [key, 'newer']));
  for (const key of keys) if (texts.get(key) === UNREADABLE) locks.set(key, 'unreadable');
  return {
    stored: saved,
    damaged: new Map(damaged.map((key) => [key, texts.get(key)])),
    locks,
    isSound: damaged.length === 0 && locks.size === 0 && isConsistent(saved),
  };
};

/** The two newest months are kept however old they are, because the last solves are checked. */
const withoutOldLog = (keys, today) => {
  const firstMonth = firstTrendMonth(today);
  const earlier = keys.filter(isLogKey).sort().slice(0, -2);
  const old = new Set(earlier.filter((key) => parseKey(key).id < firstMonth));
  return keys.filter((key) => !old.has(key));
};

/** The Write that keeps a damaged record's text, under a key that no earlier copy has. */
const copyAside = (key, text, keysInUse, number = 1) => {
  const asideKey = `${ASIDE_PREFIX}${number}/${key}`;
  return keysInUse.includes(asideKey)
    ? copyAside(key, text, keysInUse, number + 1)
    : [asideKey, text];
};

/** What was rebuilt from part of the log is locked too, so that a later launch rebuilds it whole. */
const locksAfterRecovery = ({ stored, damaged, locks }, saved) => {
  const reason = locks.get([...locks.keys()].find(isLogKey));
  const rebuilt = reason ? [...damaged.keys(), ...changedKeys(stored, saved)] : [];
  return new Map([...locks, ...rebuilt.map((key) => [key, locks.get(key) ?? reason])]);
};

const nothingLoaded = (reason) => ({
  saved: NOTHING_SAVED,
  stored: NOTHING_SAVED,
  repairs: [],
  journalText: null,
  locks: new Map([[JOURNAL_KEY, reason]]),
});

const load = async (disk, { now, today }, isWholeLog) => {
  const { keys, journal } = await readIndex(disk);
  if (journal.outcome === 'newer') return nothingLoaded('newer');

  const recordKeys = keys.filter(parseKey);
  const recent = isWholeLog
    ? null
    : await readRecords(disk, withoutOldLog(recordKeys, today), journal);
  const found = recent?.isSound ? recent : await readRecords(disk, recordKeys, journal);
  const { stored, damaged } = found;
  for (const key of recordKeys.filter(isLogKey)) {
    if (!damaged.has(key)) stored.log[parseKey(key).id] ??= UNREAD;
  }

  const saved = found.isSound ? stored : recover(stored, new Date(now).toISOString());
  const locks = locksAfterRecovery(found, saved);

  const repairs = [...journal.writes];
  if (journal.outcome === 'damaged') repairs.push(copyAside(JOURNAL_KEY, journal.text, keys));
  for (const [key, text] of damaged) {
    if (!locks.has(key)) repairs.push(copyAside(key, text, keys), writeOf(stored, key));
  }
  return { saved, stored, repairs, journalText: journal.text, locks };
};

/**
 * Never rejects. Without `isWholeLog`, old months of the log are read only if recovery needs them.
 *   saved        the progress to play on
 *   stored       what the disk will hold once the repairs are made
 *   repairs      the Writes that finish an interrupted save and set damaged records aside
 *   journalText  the journal on the disk, or null
 *   locks        for each key that must not be written, why: `unreadable` or `newer`. A lock on the
 *                journal's key is a lock on every key.
 */
export const loadProgress = (disk, clock, isWholeLog) =>
  load(disk, clock, isWholeLog).catch(() => nothingLoaded('unreadable'));
