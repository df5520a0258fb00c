const twoDigits = (value) => String(value).padStart(2, '0');

/** `04:12`, or `1:04:12` from an hour on. */
export const clockText = (ms) => {
  const seconds = Math.floor(ms / 1000);
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours ? `${hours}:${rest}` : rest;
};
