// The app's one way to its saved progress. `disk` is AsyncStorage.
//
// A ProgressStore:
//   latest()             the progress as the player has it, saved or not
//   isSaved()            false while some of that is only in memory
//   readProblem()        `unreadable` or `newer` if some record could not be loaded, or else null
//   subscribe(listener)  calls it when any of those three may have changed; returns the way to stop
//   save(saved)          writes what changed, and resolves to `isSaved()`
//   retry()              tries again whatever could not be read or written
//   reload()             takes in what another browser tab has saved
//   loadAll()            resolves to the progress with its whole log, or null on a read problem
//   transact(change)     gives `change` that same progress, and stores all of its result or none.
//                        Resolves to `{ before, after }`, or to `{ problem }`: notRead or notStored.
//   reset()              erases the progress, and resolves to whether it did
import { withUnsaved } from '../../games/progress/merge.js';
import { KEPT_ON_RESET, afterReset } from '../../games/progress/saved.js';
import { JOURNAL_KEY, KEY_PREFIX, changesBetween, keyOf } from './format.js';
import { loadProgress } from './load.js';
import { createWriter } from './writer.js';

// A kept part keeps its damaged copies too, whose keys end with its own.
const isErasedByReset = (key) =>
  key.startsWith(KEY_PREFIX) && !KEPT_ON_RESET.some((part) => key.endsWith(keyOf(part)));

export const openProgressStore = async (disk, readClock) => {
  let latest;
  // The newest state that has nothing unsaved in it. Where `latest` differs, it is only in memory.
  let lastSaved;
  // The state that the disk will hold once the writer has caught up.
  let lastQueued;
  let writer;
  let locks;
  let hasWithheld;
  let isSaved = true;
  let queue = Promise.resolve();
  const listeners = new Set();

  const notify = () => listeners.forEach((listener) => listener());

  /** Makes a method wait for the ones called before it. */
  const inTurn =
    (method) =>
    (...args) => {
      const result = queue.then(() => method(...args)).finally(notify);
      queue = result.catch(() => {});
      return result;
    };

  const readProblem = () => [...locks.values()][0] ?? null;

  const write = async () => {
    const saved = latest;
    const changes = changesBetween(lastQueued, saved);
    const allowed = changes.filter(([key]) => !locks.has(key) && !locks.has(JOURNAL_KEY));
    hasWithheld ||= allowed.length < changes.length;
    lastQueued = saved;
    isSaved = (await writer.write(allowed)) && !hasWithheld;
    if (isSaved) lastSaved = saved;
    return isSaved;
  };

  /** Moves on to progress that did not come from play here, and takes unsaved play along. */
  const switchTo = (saved) => {
    latest = latest === lastSaved ? saved : withUnsaved(saved, lastSaved, latest, readClock().now);
    lastSaved = saved;
    notify();
  };

  /** Resolves to what was loaded, or to null if the progress in memory was kept instead. */
  const load = async (isWholeLog) => {
    const loaded = await loadProgress(disk, readClock(), isWholeLog);
    // Merging unsaved play takes the whole log.
    if (latest !== lastSaved && !isWholeLog) return load(true);
    const isNewlyUnreadable = ([key, reason]) =>
      reason === 'unreadable' && !locks.has(key) && !locks.has(JOURNAL_KEY);
    if (locks && [...loaded.locks].some(isNewlyUnreadable)) return null;

    writer = createWriter(disk, loaded);
    locks = loaded.locks;
    lastQueued = loaded.stored;
    hasWithheld = false;
    isSaved ||= latest === lastSaved;
    switchTo(loaded.saved);
    if (latest !== lastSaved) await write();
    return loaded;
  };

  const retry = async () => {
    if (readProblem() === 'unreadable') await load(false);
    return write();
  };

  const loadAll = async () => ((await load(true)) && !readProblem() ? latest : null);

  const transact = async (change) => {
    if (!(await loadAll())) return { problem: 'notRead' };
    if (!(await write())) return { problem: 'notStored' };
    const before = lastSaved;
    const after = change(before);
    const changes = changesBetween(before, after);
    const isWritten = changes.length === 0 || (await writer.writeOrUndo(changes));
    if (isWritten) {
      lastQueued = after;
      switchTo(after);
    }
    // Saves any play that came meanwhile, or finds that an undo is still unwritten.
    await write();
    return isWritten ? { before, after } : { problem: 'notStored' };
  };

  const reset = async () => {
    if (locks.has(JOURNAL_KEY) || !(await writer.removeWhere(isErasedByReset))) return false;
    locks = new Map([...locks].filter(([key]) => !isErasedByReset(key)));
    hasWithheld &&= locks.size > 0;
    [latest, lastSaved, lastQueued] = [latest, lastSaved, lastQueued].map(afterReset);
    notify();
    await write();
    return true;
  };

  // Only a launch repairs at once. A journal that a reload finds may be another tab's, in mid-save.
  if ((await load(false)).repairs.length > 0) await write();

  const writeInTurn = inTurn(write);
  return {
    latest: () => latest,
    isSaved: () => isSaved,
    readProblem,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    save: (saved) => {
      latest = saved;
      return writeInTurn();
    },
    retry: inTurn(retry),
    reload: inTurn(() => load(false)),
    loadAll: inTurn(loadAll),
    transact: inTurn(transact),
    reset: inTurn(reset),
  };
};
