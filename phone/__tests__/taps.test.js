import { PLATFORMS, Phone } from '../Phone.js';
import { taughtPlayer } from './support/players.js';

const ON_GRID = { x: 60, y: 300 };
const ON_PAD = { x: 200, y: 700 };

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone;

  /** Taps at one spot, `gapMs` apart. Each names what lies under the finger by then. */
  const drum = async (gapMs, ...testIDs) => {
    for (const testID of testIDs) {
      const thumb = await phone.fingerDown(testID, ON_PAD);
      await phone.wait(150);
      await thumb.lift();
      await phone.wait(gapMs);
    }
    await phone.wait(1000);
  };

  /** Opens the player's board, and gives its first empty cell and that cell's answer. */
  const open = async (player, ...taps) => {
    phone = await Phone.launch(platform, { player });
    await phone.tap(...taps);
    const [cell] = player.openCells;
    return { cell, answer: player.answerAt(cell) };
  };

  describe.each([80, 300])('a second tap %d ms later', (gapMs) => {
    test('on the last digit still leads to the result sheet', async () => {
      const { cell, answer } = await open(taughtPlayer().opens().fillsAllBut(1), 'home-daily');
      await phone.tap(`cell-${cell}`);
      await drum(gapMs, `key-${answer}`, 'board-solved');
      expect(phone.shows('result-sheet')).toBe(true);
    });

    test('on the digit that fails a level leaves the failure sheet up', async () => {
      const player = taughtPlayer().opens('p1-l1').errs(2);
      const { cell } = await open(player, 'home-continue');
      await phone.tap(`cell-${cell}`);
      await drum(gapMs, `key-${player.wrongDigitsAt(cell)[0]}`, 'failure-restart');
      expect(phone.shows('failure-sheet')).toBe(true);
    });

    test('on Give up leaves the question unanswered', async () => {
      const player = taughtPlayer().does('startRun').opens('depth-1');
      await open(player, 'home-endless', 'endless-play');
      await drum(gapMs, 'tool-giveUp', 'give-up-end');
      expect(phone.shows('give-up-sheet')).toBe(true);
    });

    test('on a hint’s Erase presses no key', async () => {
      const player = taughtPlayer().opens('p1-l1').errs(2);
      const { cell } = await open(player, 'home-continue', 'tool-hint');
      await drum(gapMs, 'hint-next', `key-${player.wrongDigitsAt(cell)[0]}`);
      expect([phone.board[cell], phone.shows('failure-sheet')]).toEqual(['0', false]);
    });

    test('on a key or Undo counts', async () => {
      const { cell } = await open(taughtPlayer().opens(), 'home-daily', 'tool-notes');
      await phone.tap(`cell-${cell}`);
      await drum(gapMs, 'key-1', 'key-2', 'key-3', 'tool-undo', 'tool-undo');
      expect(phone.text(`cell-${cell}`)).toBe('1');
    });
  });

  test.each([
    ['the cell’s thumb', [0, 1]],
    ['the key’s thumb', [1, 0]],
  ])('a key pressed while a thumb is on a cell fills it, when %s lifts first', async (_, order) => {
    const { cell, answer } = await open(taughtPlayer().opens(), 'home-daily');
    const thumbs = [
      await phone.fingerDown(`cell-${cell}`, ON_GRID),
      await phone.fingerDown(`key-${answer}`, ON_PAD),
    ];
    for (const thumb of order) {
      await phone.wait(30);
      await thumbs[thumb].lift();
    }
    expect(phone.board[cell]).toBe(String(answer));
  });

  test('a held key writes one note, and a thumb that slides off a key writes nothing', async () => {
    const { cell } = await open(taughtPlayer().opens(), 'home-daily');
    await phone.tap(`cell-${cell}`);
    const held = await phone.fingerDown('key-4', ON_PAD);
    await phone.wait(700);
    await held.lift();

    const sliding = await phone.fingerDown('key-5', ON_PAD);
    await sliding.moveTo(ON_GRID);
    await sliding.lift();
    await phone.wait(1000);
    expect([phone.board[cell], phone.text(`cell-${cell}`)]).toEqual(['0', '4']);
  });
});
