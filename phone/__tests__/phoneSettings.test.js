import ARABIC from '../../locales/ar.json' with { type: 'json' };
import GERMAN from '../../locales/de.json' with { type: 'json' };
import ENGLISH from '../../locales/en.json' with { type: 'json' };
import PORTUGUESE from '../../locales/pt-BR.json' with { type: 'json' };
import TRADITIONAL_CHINESE from '../../locales/zh-Hant.json' with { type: 'json' };
import { allAround, textIn } from '../native/views.js';
import { PLATFORMS, Phone } from '../Phone.js';
import { ANSWER, CELL } from './support/players.js';

const directionAt = (phone, testID) =>
  allAround(phone.view(testID)).find(({ type, props }) => type === 'RCTView' && props.direction)
    .props.direction;

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    ['de-AT', GERMAN],
    ['pt-PT', PORTUGUESE],
    ['zh-TW', TRADITIONAL_CHINESE],
    ['sw-KE', ENGLISH],
  ])('a phone set to %s gets the nearest language', async (language, texts) => {
    const phone = await Phone.launch(platform, { language });
    await phone.tap('home-settings');
    expect(phone.text('setting-sound')).toBe(texts.settings.sound);
  });

  test('a language chosen in the phone’s settings is there on coming back', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-settings');
    await phone.change({ language: 'de-DE' });
    await phone.sleepUntil('2027-01-06T12:00:30Z');
    expect(phone.text('setting-sound')).toBe(GERMAN.settings.sound);
  });

  test.each([
    ['en', 'ar-EG', 'ltr', ENGLISH],
    ['ar', 'en-GB', 'rtl', ARABIC],
  ])(
    '%s on a phone in %s runs %s, but the grid and pad never turn',
    async (tag, language, direction, texts) => {
      const phone = await Phone.launch(platform, { language });
      await phone.tap('home-settings');
      expect(directionAt(phone, 'back')).not.toBe(direction);

      await phone.tap('settings-language', `language-${tag}`);
      expect(phone.text('setting-sound')).toBe(texts.settings.sound);
      expect(directionAt(phone, 'back')).toBe(direction);
      await phone.tap('settings-language');
      expect(directionAt(phone, 'sheet-close')).toBe(direction);

      await phone.relaunch();
      await phone.tap('home-daily');
      expect(directionAt(phone, 'back')).toBe(direction);
      expect([directionAt(phone, 'cell-0'), directionAt(phone, 'key-1')]).toEqual(['ltr', 'ltr']);
    },
  );

  test.each([
    [1, '2027-01-03'],
    [2, '2027-01-04'],
    [7, '2027-01-02'],
  ])('where the first weekday is number %d, a week starts on %s', async (firstWeekday, date) => {
    const phone = await Phone.launch(platform, { firstWeekday });
    await phone.tap('home-calendar');
    const [first] = phone.view('day-2027-01-06').parent.children;
    expect(first.props.testID).toBe(`day-${date}`);
  });

  test('text follows the font size once, as it changes, and the game stays open', async () => {
    const phone = await Phone.launch(platform, { fontScale: 1.2 });
    const heading = () => phone.views.find(({ props }) => props.role === 'heading').props;
    await phone.tap('home-daily');
    await phone.enter(CELL, ANSWER);
    const plainSize = heading().fontSize / 1.2;

    await phone.change({ fontScale: 1.5 });
    expect(heading().fontSize).toBeCloseTo(plainSize * 1.5);
    expect(phone.board[CELL]).toBe(ANSWER);
    const scaledByThePhone = phone.views.filter(
      ({ type, props }) => type === 'RCTText' && props.allowFontScaling,
    );
    expect(scaledByThePhone.map(textIn)).toEqual([]);
  });

  test('turning the phone keeps the game and the selected cell', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-daily', `cell-${CELL}`);
    await phone.change({ width: 844, height: 390 });
    await phone.tap(`key-${ANSWER}`);
    expect(phone.board[CELL]).toBe(ANSWER);
  });

  test('the app follows dark mode, at launch and as it changes', async () => {
    const phone = await Phone.launch(platform, { colorScheme: 'dark' });
    expect(phone.log.statusBar).toBe('light-content');
    await phone.change({ colorScheme: 'light' });
    expect(phone.log.statusBar).toBe('dark-content');
  });
});

test.each([
  ['dark', 'warmLight', 'dark'],
  ['light', 'calmDark', 'light'],
])(
  'on a %s Android, the theme %s gives the navigation bar %s buttons',
  async (colorScheme, theme, buttons) => {
    const phone = await Phone.launch('android', { colorScheme });
    await phone.tap('home-settings', `theme-${theme}`, 'settings-reset');
    expect(phone.log.navigationBar).toBe(buttons);
  },
);
