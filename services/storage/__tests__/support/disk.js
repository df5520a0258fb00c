import { sum } from '../../../../utils/collections.js';

const sizeOf = ([key, text]) => (text === null ? 0 : key.length + text.length);

/**
 * AsyncStorage in memory. `writes` lists each `[key, text or null]` that landed. A test makes calls
 * fail by setting `failsWrite` or `failsRead` to a function of the key, or by setting `capacity`,
 * in characters.
 */
export const memoryDisk = (entries = []) => {
  const write = async (key, text) => {
    if (disk.failsWrite(key)) throw new Error('The write failed.');
    const growth = sizeOf([key, text]) - sizeOf([key, disk.texts.get(key) ?? null]);
    if (growth > 0 && disk.capacity < Infinity && disk.size() + growth > disk.capacity) {
      throw new Error('The disk is full.');
    }
    disk.writes.push([key, text]);
    if (text === null) disk.texts.delete(key);
    else disk.texts.set(key, text);
  };
  const read = async (key) => {
    if (disk.failsRead(key)) throw new Error('The read failed.');
    return disk.texts.get(key) ?? null;
  };

  const disk = {
    texts: new Map(entries),
    writes: [],
    capacity: Infinity,
    size: () => sum([...disk.texts].map(sizeOf)),
    failsWrite: () => false,
    failsRead: () => false,
    getItem: read,
    setItem: write,
    removeItem: (key) => write(key, null),
    multiRemove: (keys) => Promise.all(keys.map((key) => write(key, null))),
    getAllKeys: () => read('*').then(() => [...disk.texts.keys()]),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await read(key)])),
  };
  return disk;
};

/** From now on, only this many more writes land: the app is killed at the next. */
export const killAfter = (disk, writes) => {
  const limit = disk.writes.length + writes;
  disk.failsWrite = () => disk.writes.length >= limit;
};
