// Writes in order, one batch at a time. A batch of several keys goes first into a journal, as one
// write, so that a kill leaves either none of the batch or enough to finish all of it.
import { JOURNAL_KEY, encode } from './format.js';
import { withOneRetry } from './retry.js';
import { JOURNAL } from './schemas.js';

export const createWriter = (disk, unfinished) => {
  // By key, the text that the disk still lacks. It stays here until its whole batch is written.
  const pending = new Map(unfinished);
  let mayHaveJournal = pending.size > 0;
  let queue = Promise.resolve();

  const put = (key, text) =>
    withOneRetry(() => (text === null ? disk.removeItem(key) : disk.setItem(key, text)));

  const writeBatch = async () => {
    const batch = [...pending];
    mayHaveJournal ||= batch.length > 1;
    if (mayHaveJournal) await put(JOURNAL_KEY, encode(JOURNAL, batch));
    for (const [key, text] of batch) await put(key, text);
    if (mayHaveJournal) await put(JOURNAL_KEY, null);
    mayHaveJournal = false;
    for (const [key, text] of batch) if (pending.get(key) === text) pending.delete(key);
  };

  /** Resolves to whether everything so far is on the disk. What is not goes with the next call. */
  return (changes) => {
    for (const [key, text] of changes) pending.set(key, text);
    queue = queue.then(writeBatch).then(
      () => true,
      () => false,
    );
    return queue;
  };
};
