export const range = (count, from = 0) => Array.from({ length: count }, (_, index) => from + index);

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const keyedBy = (keys, valueOf) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

export const without = (object, key) => {
  if (!(key in object)) return object;
  const { [key]: removed, ...rest } = object;
  return rest;
};
