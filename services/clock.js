import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { dateReaderFor, minutesLeftInDay } from '../utils/dates.js';

let readDate = dateReaderFor();

/** Hermes keeps the zone that it started in, so a phone is asked again whenever it wakes. */
const followDeviceZone = () => {
  if (Platform.OS === 'web') return;
  try {
    readDate = dateReaderFor(getCalendars()[0].timeZone);
  } catch {
    // The phone has a zone name that its own Intl does not know.
    readDate = dateReaderFor();
  }
};

export const readClock = () => {
  followDeviceZone();
  const now = Date.now();
  return { now, today: readDate(now), minutesLeft: minutesLeftInDay(now, readDate) };
};

// Ids only tell games apart, so they need no secure source, which plain http would not have.
const randomUuid = () =>
  'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

/** What a pure rule cannot make for itself. */
export const currentMoment = () => {
  const now = Date.now();
  return { now, today: readDate(now), id: randomUuid() };
};

/** Monotonic, so setting the device's clock does not move it. */
export const createStopwatch = (initialMs) => {
  let bankedMs = initialMs;
  let startedAt = null;
  const read = () =>
    Math.round(bankedMs + (startedAt === null ? 0 : performance.now() - startedAt));
  return {
    read,
    start: () => {
      startedAt ??= performance.now();
    },
    /** Moves on to `ms` if it is behind that. */
    catchUp: (ms) => {
      bankedMs += Math.max(0, ms - read());
    },
    stop: () => {
      bankedMs = read();
      startedAt = null;
    },
  };
};
