// One run of the app: an exported bundle in a JavaScript context of its own.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script, createContext, runInContext } from 'node:vm';
import { createDisplay } from './display.js';
import { expoGlobal } from './expoModules.js';
import { reactNativeModules } from './reactNativeModules.js';
import { createTouchScreen } from './touchScreen.js';
import { createViews } from './views.js';

const EXPORT = join(__dirname, '../../dist-phone');
const WARNING_LEVEL = 2;

// Hermes has its own Promise, and much less of Intl than Node has.
const BECOME_HERMES = `
  globalThis.HermesInternal = { hasPromise: () => true };
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) {
      delete Intl[name];
    }
  }`;

const bundles = {};

const bundleFor = (platform) => {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT, 'metadata.json'), 'utf8'));
  const filename = join(EXPORT, fileMetadata[platform].bundle);
  return (bundles[platform] ??= new Script(readFileSync(filename, 'utf8'), { filename }));
};

export const startProcess = (phone) => {
  let isAlive = true;
  const whileAlive =
    (schedule) =>
    (task, ...rest) =>
      Number(schedule((...values) => isAlive && task(...values), ...rest));
  const timers = {
    setTimeout: whileAlive(setTimeout),
    setInterval: whileAlive(setInterval),
    requestAnimationFrame: (task) => timers.setTimeout(() => task(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };

  const { manager, send } = createViews((root) => display.show(root));
  const display = createDisplay(phone.platform, send, timers);
  const touchScreen = createTouchScreen(phone.platform, send);
  const callable = {};

  const context = createContext({
    ...timers,
    Date,
    TextEncoder,
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => (callable[name] = load),
    __nativeComponentRegistry__hasComponent: () => true,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (text, level) => level >= WARNING_LEVEL && phone.log.faults.push(text),
    nativeFabricUIManager: manager,
    nativeModuleProxy: reactNativeModules(phone, timers, touchScreen),
    expo: expoGlobal(phone),
  });
  runInContext(BECOME_HERMES, context);
  bundleFor(phone.platform).runInContext(context);
  context.RN$AppRegistry.runApplication('main', { rootTag: 11, fabric: true });

  return {
    display,
    touchScreen,
    send,
    /** Tells the app of something that happened to the whole device. */
    emit: (name, details) => callable.RCTDeviceEventEmitter().emit(name, details),
    kill: () => (isAlive = false),
  };
};
