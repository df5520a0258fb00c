// Reads the native projects that `expo prebuild` writes, since a library can add to them unasked.
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins.js';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '..', '..');
const LANGUAGES = 'en es pt-BR fr de it nl pl ru uk tr id hi ja ko zh-Hans zh-Hant ar he fa'.split(
  ' ',
);
const ANDROID_LEGACY_CODES = { he: 'iw', id: 'in' };

const copy = mkdtempSync(join(tmpdir(), 'sudoku-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
let prebuildOutput;

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [join(ROOT, 'scripts/expo.js'), 'prebuild', '--no-install'],
    { cwd: copy, encoding: 'utf8' },
  );
  prebuildOutput = stdout + stderr;
  if (status !== 0) throw new Error(`expo prebuild failed:\n${prebuildOutput}`);
});

afterAll(() => rmSync(copy, { recursive: true }));

describe('prebuild', () => {
  it.each(['package.json', 'app.json'])('leaves %s as it was', (name) => {
    expect(read(name)).toBe(readFileSync(join(ROOT, name), 'utf8'));
  });

  it('draws no warning from a config plugin', () => {
    expect(prebuildOutput).not.toContain('»');
  });

  it('needs no Expo account or project', () => {
    const { expo } = JSON.parse(read('app.json'));
    expect([expo.owner, expo.extra?.eas]).toEqual([undefined, undefined]);
  });
});

describe('the Android project', () => {
  const readXml = (path) => XML.parseXMLAsync(read(path));
  const nameOf = ({ $ }) => $['android:name'] ?? $.name;
  const named = (elements, name) => elements.find((element) => nameOf(element) === name);
  const resources = async (file) =>
    (await readXml(`android/app/src/main/res/values/${file}`)).resources;

  let manifest;
  let application;
  let activity;

  beforeAll(async () => {
    ({ manifest } = await readXml('android/app/src/main/AndroidManifest.xml'));
    [application] = manifest.application;
    activity = named(application.activity, '.MainActivity').$;
  });

  const blockedPermissions = () =>
    manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);

  /** The app's own, and those of its libraries, which Gradle merges into it. */
  const allManifests = async () => {
    const paths = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((library) => `node_modules/${library}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(join(copy, path)));
    const files = await Promise.all(paths.map(readXml));
    return [manifest, ...files.map((file) => file.manifest)];
  };

  it('asks, with its libraries, only for the connection that development builds need', async () => {
    const asked = (await allManifests())
      .flatMap((each) => each['uses-permission'] ?? [])
      .map(nameOf)
      .filter((permission) => !blockedPermissions().includes(permission));
    expect(new Set(asked)).toEqual(new Set(['android.permission.INTERNET']));
  });

  it('gives expo-audio no right to record, or to move a call to the speaker', () => {
    expect(blockedPermissions()).toContain('android.permission.RECORD_AUDIO');
    expect(blockedPermissions()).toContain('android.permission.MODIFY_AUDIO_SETTINGS');
  });

  it('runs no service', async () => {
    const services = (await allManifests()).flatMap((each) => each.application?.[0].service ?? []);
    expect(services).toEqual([]);
  });

  it('is part of the phone’s backup', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });

  it.each([
    ['turned', ['orientation', 'screenSize']],
    ['folded', ['smallestScreenSize', 'screenLayout', 'density']],
    ['given another font size or weight', ['fontScale', 'fontWeightAdjustment']],
    ['given another language', ['locale', 'layoutDirection']],
    ['given a keyboard', ['keyboard', 'keyboardHidden', 'navigation']],
    ['put in dark mode', ['uiMode']],
  ])('keeps the game running when the phone is %s', (_, changes) => {
    expect(activity['android:configChanges'].split('|')).toEqual(expect.arrayContaining(changes));
  });

  it('turns with the phone', () => {
    expect(activity['android:screenOrientation']).toBe('unspecified');
  });

  it('follows the phone’s dark mode', async () => {
    const { style } = await resources('styles.xml');
    const { string } = await resources('strings.xml');
    expect(named(style, 'AppTheme').$.parent).toContain('DayNight');
    expect(named(string, 'expo_system_ui_user_interface_style')._).toBe('automatic');
  });

  // With contrast enforced, React Native colours the bar by the phone's theme, in each Modal too.
  it('leaves the colour of the navigation bar to the app', async () => {
    const { item } = named((await resources('styles.xml')).style, 'AppTheme');
    expect(named(item, 'android:enforceNavigationBarContrast')._).toBe('false');
  });

  it('allows right-to-left layout', async () => {
    const { string } = await resources('strings.xml');
    expect(application.$['android:supportsRtl']).toBe('true');
    expect(named(string, 'ExpoLocalization_supportsRTL')._).toBe('true');
  });

  it('offers all 20 languages in the phone’s setting for the app', async () => {
    const codes = LANGUAGES.map((tag) => ANDROID_LEGACY_CODES[tag] ?? tag);
    const file = await readXml('android/app/src/main/res/xml/locales_config.xml');
    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
    expect(file['locale-config'].locale.map(nameOf)).toEqual(codes);
  });

  it('uses no updates service', () => {
    const settings = application['meta-data'];
    expect(named(settings, 'expo.modules.updates.ENABLED').$['android:value']).toBe('false');
    expect(named(settings, 'expo.modules.updates.EXPO_UPDATE_URL')).toBeUndefined();
  });
});

describe('the iOS project', () => {
  const readPlist = (name) => plist.parse(read(`ios/SudokuLogic/${name}`));
  const info = () => readPlist('Info.plist');

  it('has the scene life cycle, without which an app built with Xcode 27 does not launch', () => {
    const { UISceneConfigurations } = info().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('keeps the saved progress in the phone’s backup', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('holds no usage description, so the app can ask for no permission', () => {
    expect(Object.keys(info()).filter((key) => key.includes('UsageDescription'))).toEqual([]);
  });

  it('claims no background mode or entitlement', () => {
    expect(info().UIBackgroundModes).toBeUndefined();
    expect(readPlist('SudokuLogic.entitlements')).toEqual({});
  });

  it('turns with an iPhone, and shares an iPad’s screen', () => {
    expect(info().UISupportedInterfaceOrientations).toHaveLength(4);
    expect(info().UIRequiresFullScreen).toBe(false);
    expect(read('ios/SudokuLogic.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  it('follows the phone’s dark mode', () => {
    expect(info().UIUserInterfaceStyle).toBe('Automatic');
  });

  it('allows right-to-left layout without forcing it', () => {
    expect(info().ExpoLocalization_supportsRTL).toBe(true);
    expect(info().ExpoLocalization_forcesRTL).toBeUndefined();
  });

  it('lists all 20 languages', () => {
    expect(info().CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('uses no updates service', () => {
    const settings = readPlist('Supporting/Expo.plist');
    expect([settings.EXUpdatesEnabled, settings.EXUpdatesURL]).toEqual([false, undefined]);
  });
});
