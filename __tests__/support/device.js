// The phone that the whole-app tests run on. setup.js wires the native modules to it.
import { memoryDisk } from '../../services/storage/__tests__/support/disk.js';

export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    disk: memoryDisk(),
    timeZone: 'UTC',
    languageTag: 'en-GB',
    firstWeekday: 2,
    appStateListeners: new Set(),
    announcements: [],
    playSound: jest.fn(async () => {}),
    vibrate: jest.fn(async () => {}),
  });
