export const range = (count, from = 0) => Array.from({ length: count }, (_, index) => from + index);

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const keyedBy = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

export const without = (object, key) => {
  if (!(key in object)) return object;
  const { [key]: removed, ...rest } = object;
  return rest;
};

export const median = (numbers) => {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
};

/** Caches a function of one object. Saved progress never changes in place, so the cache stays true. */
export const remembered = (workOut) => {
  const known = new WeakMap();
  return (object) => {
    if (!known.has(object)) known.set(object, workOut(object));
    return known.get(object);
  };
};
