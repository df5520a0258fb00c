/**
 * AsyncStorage in memory. `writes` lists each `[key, text or null]` that landed. A test makes calls
 * fail by setting `failsWrite` or `failsRead` to a function of the key.
 */
export const memoryDisk = (entries = []) => {
  const write = async (key, text) => {
    if (disk.failsWrite(key)) throw new Error('The write failed.');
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
    failsWrite: () => false,
    failsRead: () => false,
    getItem: read,
    setItem: write,
    removeItem: (key) => write(key, null),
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
