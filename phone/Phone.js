// A phone with the app's exported bundle on it, driven in a player's words.
import { expect, jest } from '@jest/globals';
import { entriesOf } from '../services/storage/__tests__/support/launch.js';
import { startProcess } from './native/process.js';
import { dimensionsOf, safeAreaOf } from './native/reactNativeModules.js';
import { allAround, allIn, textIn } from './native/views.js';

export const PLATFORMS = ['ios', 'android'];

// The phone's own settings, not the app's.
const DEFAULT_SETTINGS = {
  zone: 'UTC',
  language: 'en-GB',
  firstWeekday: 2, // 1 is Sunday
  fontScale: 1,
  colorScheme: 'light',
  width: 390,
  height: 844,
};

// What the app has asked of the phone.
const emptyLog = () => ({
  sounds: [], // The name of each sound played
  pulses: [], // The native name of each haptic effect
  speech: [], // `{ text, interrupts }` for each announcement; only iOS has `interrupts`
  audioMode: null, // As last set
  statusBar: null, // The style of its icons
  navigationBar: null, // The style of its buttons, on Android
  wakeLocks: new Set(), // The tags that keep the screen on
  isSplashUp: true,
  hasLeftApp: false, // Whether Android's Back was passed on to the system
  faults: [], // Warnings and errors, any of which fails the test
});

const PRESS_MS = 60;
const SETTLE_MS = 500;
const KEYBOARD_HEIGHT = 300;

export class Phone {
  log = emptyLog();
  isDiskFull = false;
  sharedTexts = [];
  sharedFiles = []; // Each is `{ name, text }`
  fileToPick = null; // What the document picker gives; with none, it is cancelled

  /** `player` is whose progress it holds, and `at` what its clock reads. The rest are settings. */
  static async launch(platform, { player, disk, at = '2027-01-06T12:00Z', ...settings } = {}) {
    // A new clock, with none of the timers that an earlier test's app left running.
    jest.useFakeTimers({ now: Date.parse(at) });
    const phone = new Phone(platform, settings, player ? entriesOf(player.saved) : disk);
    await phone.relaunch();
    return phone;
  }

  constructor(platform, settings, entries) {
    this.platform = platform;
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
    this.disk = new Map(entries);
  }

  /** Kills the app with no warning, and starts it again. */
  async relaunch() {
    this.app?.kill();
    this.app = startProcess(this);
    await this.wait(SETTLE_MS);
  }

  async wait(ms) {
    await jest.advanceTimersByTimeAsync(ms);
    expect(this.log.faults).toEqual([]);
  }

  // Looking

  get views() {
    return allIn(this.app.display.visible());
  }

  /** What a finger or a screen reader can reach: the sheet if one is up, or else the screen. */
  get front() {
    return this.app.display.modal() ?? this.app.display.visible();
  }

  shows(testID) {
    return this.views.some(({ props }) => props.testID === testID);
  }

  view(testID) {
    const view = this.views.findLast(({ props }) => props.testID === testID);
    if (!view) throw new Error(`No ${testID} on a screen that says: ${textIn(this.front)}`);
    return view;
  }

  text(testID) {
    return textIn(this.view(testID));
  }

  /** The grid's 81 digits, with 0 for an empty cell. */
  get board() {
    const digitIn = (cell) =>
      allIn(cell)
        .find(({ props }) => props.testID?.startsWith('value-'))
        ?.props.testID.at(-1) ?? 0;
    return this.views
      .filter(({ props }) => /^cell-\d+$/.test(props.testID))
      .map(digitIn)
      .join('');
  }

  // Touching

  /** Puts one more finger down, at `{ x, y }` on the page. No time passes in any of its moves. */
  async fingerDown(testID, point = { x: 200, y: 400 }) {
    const view = this.view(testID);
    const frontTag = this.front.tag;
    const around = allAround(view);
    if (!around.some(({ tag }) => tag === frontTag)) throw new Error(`A sheet covers ${testID}.`);
    if (around.some(({ props }) => props.pointerEvents === 'none')) {
      throw new Error(`${testID} takes no touches.`);
    }

    const { moveTo, lift, cancel } = this.app.touchScreen.press(view, point);
    const rendered = (move) => async (to) => {
      move(to);
      await this.wait(0);
    };
    await this.wait(0);
    return { moveTo: rendered(moveTo), lift: rendered(lift), cancel: rendered(cancel) };
  }

  /** Taps each in turn, unhurriedly: half a second passes after each. */
  async tap(...testIDs) {
    for (const testID of testIDs) {
      const finger = await this.fingerDown(testID);
      await this.wait(PRESS_MS);
      await finger.lift();
      await this.wait(SETTLE_MS);
    }
  }

  enter(cell, digit) {
    return this.tap(`cell-${cell}`, `key-${digit}`);
  }

  /** Enters every missing digit, and waits for the result sheet. */
  async solve({ solution }) {
    for (const [cell, digit] of [...this.board].entries()) {
      if (digit !== solution[cell]) await this.enter(cell, solution[cell]);
    }
    await this.wait(3000);
  }

  // The system

  async send(view, name, details) {
    this.app.send(view, name, details);
    await this.wait(SETTLE_MS);
  }

  async emit(name, details) {
    this.app.emit(name, details);
    await this.wait(SETTLE_MS);
  }

  /** Android's Back, which a Modal's own window takes before the app's does. */
  pressBack() {
    const modal = this.app.display.modal();
    return modal ? this.send(modal, 'topRequestClose') : this.emit('hardwareBackPress');
  }

  /** iOS's swipe from the edge. */
  async swipeBack() {
    this.app.display.swipeBack();
    await this.wait(SETTLE_MS);
  }

  /** Types into a field, and leaves the keyboard up. */
  async type(testID, text) {
    await this.send(this.view(testID), 'topFocus');
    await this.moveKeyboard('Show', KEYBOARD_HEIGHT);
    await this.send(this.view(testID), 'topChange', { text, eventCount: 1 });
  }

  closeKeyboard() {
    // Android puts the top of a closed keyboard short of the screen's end.
    return this.moveKeyboard('Hide', this.platform === 'android' ? 48 : 0);
  }

  async moveKeyboard(way, height) {
    const { width, height: screenHeight } = this.settings;
    const endCoordinates = { screenX: 0, screenY: screenHeight - height, width, height };
    if (this.platform === 'ios') await this.emit(`keyboardWill${way}`, { endCoordinates });
    await this.emit(`keyboardDid${way}`, { endCoordinates });
  }

  /** Leaves the app in the background, where no timer of its runs, until the clock reads this. */
  async sleepUntil(instant) {
    await this.emit('appStateDidChange', { app_state: 'background' });
    jest.setSystemTime(Date.parse(instant));
    await this.emit('appStateDidChange', { app_state: 'active' });
  }

  /** Pulls the notifications down for that long. Android leaves the app active under them. */
  async readNotifications(ms) {
    const setCovered = (isCovered) =>
      this.platform === 'ios'
        ? this.emit('appStateDidChange', { app_state: isCovered ? 'inactive' : 'active' })
        : this.emit('appStateFocusChange', !isCovered);
    await setCovered(true);
    await this.wait(ms);
    await setCovered(false);
  }

  /** Changes the phone's own settings, or turns it, while the app runs. */
  async change(changes) {
    const settings = Object.assign(this.settings, changes);
    const provider = this.views.find(({ type }) => type === 'RNCSafeAreaProvider');
    this.app.emit('didUpdateDimensions', dimensionsOf(settings));
    this.app.emit('appearanceChanged', { colorScheme: settings.colorScheme });
    await this.send(provider, 'topInsetsChange', safeAreaOf(settings));
  }
}
