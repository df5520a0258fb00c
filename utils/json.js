/** Undefined for text that is not JSON. */
export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Whether two values would be stored as the same JSON. */
export const isSameData = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Whether a parsed value is an object with keys: not null, and not a list. */
export const isTable = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
