// Puts Writes on the disk so that a kill leaves all of a batch or none of it. The journal is a list
// of Writes, stored under one key, that a launch makes before it trusts any other key.
import { parseJson } from '../../utils/json.js';
import { ASIDE_PREFIX, JOURNAL, JOURNAL_KEY, encode, isLogKey, parseKey } from './format.js';

// Android cannot read back a value of about 2 MB.
const MAX_JOURNAL_LENGTH = 1_800_000;

/** A log month, from which the rest of a solve can be rebuilt, or the copy of a damaged record. */
const isIrreplaceable = ([key, text]) =>
  text !== null && (key.startsWith(ASIDE_PREFIX) || isLogKey(key));

const isGameRemoval = ([key, text]) => text === null && parseKey(key)?.part === 'games';

const shortestFirst = (writes) =>
  [...writes].sort(([, a], [, b]) => (a?.length ?? 0) - (b?.length ?? 0));

const succeedsInTwoTries = (attempt) =>
  attempt()
    .catch(attempt)
    .then(
      () => true,
      () => false,
    );

/** Call one method at a time. None rejects: each resolves to whether it succeeded. */
export const createWriter = (disk, { repairs, journalText }) => {
  // By key, the text that the disk may still lack. It stays here until its whole batch is written.
  const pending = new Map(repairs);
  let journalOnDisk = journalText;

  const put = (key, text) =>
    succeedsInTwoTries(() => (text === null ? disk.removeItem(key) : disk.setItem(key, text)));

  /** Removals go first, to make room, and one failure does not hold back the other writes. */
  const putAll = async (writes) => {
    const results = [];
    for (const [key, text] of shortestFirst(writes)) results.push(await put(key, text));
    return results.every(Boolean);
  };

  const setJournal = async (writes) => {
    const text = writes.length ? encode(JOURNAL, writes) : null;
    if (text?.length > MAX_JOURNAL_LENGTH) return false;
    if (text !== journalOnDisk && (await put(JOURNAL_KEY, text))) journalOnDisk = text;
    return text === journalOnDisk;
  };

  const dropUndoHistory = async (key) => {
    const record = parseJson(await disk.getItem(key).catch(() => null));
    if (!record?.data?.history?.length) return;
    await put(
      key,
      JSON.stringify({ ...record, data: { ...record.data, history: [], undone: [] } }),
    );
  };

  /**
   * On a full disk the journal does not fit. Finished games then give up their undo history to make
   * room, and whatever is irreplaceable is written first. After that a kill loses no solve.
   */
  const secureWithoutJournal = async (batch) => {
    const irreplaceable = batch.filter(isIrreplaceable);
    const isBeingCopied = (key) => irreplaceable.some(([asideKey]) => asideKey.endsWith(key));
    for (const [key] of batch.filter(isGameRemoval))
      if (!isBeingCopied(key)) await dropUndoHistory(key);
    if (!(await putAll(irreplaceable))) return false;
    // An earlier batch's journal would bring older text back.
    return journalOnDisk === null || setJournal(batch.filter((each) => !isIrreplaceable(each)));
  };

  /** Whatever fails is tried again with the next call. */
  const write = async (writes) => {
    for (const [key, text] of writes) pending.set(key, text);
    const batch = [...pending];
    const needsJournal = batch.length > 1 || journalOnDisk !== null;
    const isSecure =
      !needsJournal || (await setJournal(batch)) || (await secureWithoutJournal(batch));
    const isWritten = isSecure && (await putAll(batch)) && (await setJournal([]));
    if (isWritten) pending.clear();
    return isWritten;
  };

  /**
   * For a batch too large to be stored twice, when nothing is pending. The journal holds the old
   * text, which for a new key is none, so a kill or a failure takes the whole batch back.
   */
  const writeOrUndo = async (writes) => {
    const undo = await disk.multiGet(writes.map(([key]) => key)).catch(() => null);
    if (!undo || !(await setJournal(undo))) return false;
    if ((await putAll(writes)) && (await setJournal([]))) return true;
    await write(undo);
    return false;
  };

  /** Once the removals are in the journal they are as good as done. They need no room otherwise. */
  const removeWhere = async (isUnwanted) => {
    const keysOnDisk = await disk.getAllKeys().catch(() => null);
    if (!keysOnDisk) return false;
    const keys = [...keysOnDisk, ...pending.keys()].filter(
      (key) => key !== JOURNAL_KEY && isUnwanted(key),
    );
    const removals = keys.map((key) => [key, null]);
    if (!(await setJournal([...new Map([...pending, ...removals])]))) {
      if (!(await succeedsInTwoTries(() => disk.multiRemove([JOURNAL_KEY, ...keys])))) return false;
      journalOnDisk = null;
    }
    await write(removals);
    return true;
  };

  return { write, writeOrUndo, removeWhere };
};
