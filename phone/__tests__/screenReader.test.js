import { positionOf } from '../../games/sudoku/board.js';
import { allIn, textIn } from '../native/views.js';
import { PLATFORMS, Phone } from '../Phone.js';
import { PLACES, launchAt } from './support/places.js';
import { ANSWER, CELL } from './support/players.js';

const IS_HIDDEN = {
  ios: ({ props }) => props.accessibilityElementsHidden,
  android: ({ props }) => props.importantForAccessibility === 'no-hide-descendants',
};
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch'];
const ICON_GLYPH = /\p{Private_Use}/u;

const withoutHidden = (view, isHidden) => ({
  ...view,
  children: view.children
    .filter((child) => !isHidden(child))
    .map((child) => withoutHidden(child, isHidden)),
});

const isStop = ({ type, props }) => props.accessible || type === 'RCTText';
const isControl = ({ props }) => CONTROL_ROLES.includes(props.role);
const wordsOf = (view) =>
  view.props.accessibilityLabel ?? view.props.text ?? view.children.map(wordsOf).join(' ');

const FAULTS = {
  'reads an icon’s glyph': (view) => isStop(view) && ICON_GLYPH.test(wordsOf(view)),
  'is a stop with no words': (view) =>
    view.type === 'RCTView' && isStop(view) && !wordsOf(view).trim(),
  'has a label, but is no stop': (view) => !isStop(view) && view.props.accessibilityLabel,
  'is a control, but no stop': (view) => isControl(view) && !isStop(view),
  'hides a control within it': (view) => isStop(view) && allIn(view).slice(1).some(isControl),
  'is a status that iOS never speaks': ({ props }) =>
    ['status', 'alert'].includes(props.role) || props.accessibilityLiveRegion,
};

const faultsOn = ({ platform, front }) =>
  allIn(withoutHidden(front, IS_HIDDEN[platform])).flatMap((view) =>
    Object.keys(FAULTS)
      .filter((fault) => FAULTS[fault](view))
      .map((fault) => `${view.props.testID ?? wordsOf(view)} ${fault}`),
  );

describe.each(PLATFORMS)('a screen reader on %s', (platform) => {
  /** What has been said since this was last asked. */
  const heard = (phone) => phone.log.speech.splice(0).map(({ text }) => text);

  test.each(Object.keys(PLACES))('can read all of %s', async (place) => {
    expect(faultsOn(await launchAt(platform, place))).toEqual([]);
  });

  test('hears every kind of move, and none cuts off another', async () => {
    const { row, column } = positionOf(CELL);
    const phone = await Phone.launch(platform);
    await phone.tap('home-daily', `cell-${CELL}`, `key-${ANSWER}`, 'tool-erase');
    await phone.tap('tool-notes', 'key-4', 'key-4', 'tool-undo', 'tool-redo', 'tool-fill');

    expect(phone.log.speech.filter(({ interrupts }) => interrupts)).toEqual([]);
    expect(heard(phone)).toEqual([
      `${ANSWER} placed`,
      'Cell erased',
      'Note 4 added',
      'Note 4 removed',
      'Move undone',
      `Row ${row}, column ${column}`,
      'Move redone',
      `Row ${row}, column ${column}`,
      'Notes filled in',
    ]);
  });

  test('hears that the day is ending', async () => {
    const phone = await Phone.launch(platform, { at: '2027-01-06T23:44Z' });
    await phone.tap('home-daily');
    expect(heard(phone)).toEqual([]);
    await phone.wait(60_000);
    expect(heard(phone)).toEqual([phone.text('board-warning')]);
    expect(faultsOn(phone)).toEqual([]);
  });

  test('hears the month that the calendar turns to', async () => {
    const phone = await Phone.launch(platform);
    await phone.tap('home-calendar', 'month-prev');
    expect(heard(phone).at(-1)).toBe('December 2026');
  });

  test('hears once that progress is not saved, and finds the notice over a sheet', async () => {
    const phone = await Phone.launch(platform);
    phone.isDiskFull = true;
    await phone.tap('home-settings', 'setting-sound', 'settings-language');
    const notice = allIn(phone.front).find(({ props }) => props.testID === 'unsaved-notice');
    const words = allIn(notice).find(({ type }) => type === 'RCTText');
    expect(heard(phone)).toEqual([textIn(words)]);
    expect(faultsOn(phone)).toEqual([]);
  });
});

test('TalkBack’s double tap, which is a click with no touch, plays a move', async () => {
  const phone = await Phone.launch('android');
  for (const testID of ['home-daily', `cell-${CELL}`, `key-${ANSWER}`]) {
    expect(phone.view(testID).props.focusable).toBe(true);
    await phone.send(phone.view(testID), 'topClick');
  }
  expect(phone.board[CELL]).toBe(ANSWER);
});
