// Checks what Expo's config plugins make of app.json, since a library can add to it unasked.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '..', '..');
const LANGUAGES = 'en es pt-BR fr de it nl pl ru uk tr id hi ja ko zh-Hans zh-Hant ar he fa'.split(
  ' ',
);
const ANDROID_LEGACY_CODES = { he: 'iw', id: 'in' };

const introspect = (...flags) => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['scripts/expo.js', 'config', '--type', 'introspect', ...flags],
    { cwd: ROOT, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`expo config failed:\n${stderr}`);
  return { stdout, stderr };
};

let config;
let android;
let ios;

beforeAll(() => {
  config = JSON.parse(introspect('--json').stdout);
  ({ android, ios } = config._internal.modResults);
});

const pluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];

describe('the Android manifest', () => {
  const application = () => android.manifest.manifest.application[0];
  const named = (elements, name) =>
    elements.find(({ $ }) => ($['android:name'] ?? $.name) === name);
  const permissions = ({ removed }) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  it('asks only for haptics, sound and the connection that development builds need', () => {
    expect(permissions({ removed: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('strips the microphone, storage, overlay and network state permissions from libraries', () => {
    expect(permissions({ removed: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('allows right-to-left layout', () => {
    expect(application().$['android:supportsRtl']).toBe('true');
    expect(named(android.strings.resources.string, 'ExpoLocalization_supportsRTL')._).toBe('true');
  });

  it('keeps the game running when the language of the phone changes', () => {
    const handled = named(application().activity, '.MainActivity').$['android:configChanges'];
    expect(handled.split('|')).toEqual(expect.arrayContaining(['locale', 'layoutDirection']));
  });

  // Introspection does not write locales_config.xml, so the list is read where the plugin gets it.
  it('covers all 20 languages with the bare codes that Gradle accepts', () => {
    const codes = LANGUAGES.map((tag) => ANDROID_LEGACY_CODES[tag] ?? tag.split('-')[0]);
    expect(application().$['android:localeConfig']).toBe('@xml/locales_config');
    expect(pluginOptions('expo-localization').supportedLocales.android).toEqual([
      ...new Set(codes),
    ]);
  });

  it('uses no updates service', () => {
    const settings = application()['meta-data'];
    expect(named(settings, 'expo.modules.updates.ENABLED').$['android:value']).toBe('false');
    expect(named(settings, 'expo.modules.updates.EXPO_UPDATE_URL')).toBeUndefined();
  });
});

describe('the iOS property lists', () => {
  it('hold no usage description, so the app can ask for no permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual(
      [],
    );
  });

  it('claim no background mode or entitlement', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements).toEqual({});
  });

  it('allow right-to-left layout without forcing it', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(true);
    expect(ios.infoPlist.ExpoLocalization_forcesRTL).toBeUndefined();
  });

  it('list all 20 languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toHaveLength(20);
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it('use no updates service', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(ios.expoPlist.EXUpdatesURL).toBeUndefined();
  });
});

describe('the app config', () => {
  it('declares no tracking and no collected data for the iOS privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('is tied to no Expo account or project', () => {
    expect(config.owner).toBeUndefined();
    expect(config.extra?.eas).toBeUndefined();
  });

  it('names only images that exist', () => {
    const images = [
      config.icon,
      config.android.adaptiveIcon.foregroundImage,
      config.android.adaptiveIcon.monochromeImage,
      config.web.favicon,
      pluginOptions('expo-splash-screen').image,
    ];
    expect(images.filter((image) => !existsSync(join(ROOT, image)))).toEqual([]);
  });

  // --json silences warnings, so this takes a run of its own.
  it('draws no warning from a config plugin', () => {
    const { stdout, stderr } = introspect();
    expect(stdout + stderr).not.toContain('»');
  });
});
