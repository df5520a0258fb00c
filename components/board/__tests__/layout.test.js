import { boardLayout } from '../layout.js';

const HEAD_HEIGHT = 96;

const layoutOf = (width, height, isLargeText = false) =>
  boardLayout({ width, height, isLargeText });

test.each([
  [320, 568, true],
  [375, 647, true],
  [390, 763, false],
  [390, 844, false],
  [430, 839, false],
])(
  'on a %d×%d phone the grid fills the width, and the pad the height',
  (width, height, isFolded) => {
    const layout = layoutOf(width, height);
    const unused = height - HEAD_HEIGHT - layout.gridSize - layout.panelHeight - 2 * layout.gap;
    expect(layout).toMatchObject({ isFolded, isWide: false });
    expect(width - layout.gridSize).toBeLessThan(25);
    expect(layout.keyHeight).toBeGreaterThanOrEqual(44);
    expect(unused).toBeGreaterThanOrEqual(0);
    expect(unused).toBeLessThan(25);
  },
);

test('on an upright tablet the grid grows with the screen', () => {
  expect(layoutOf(820, 1180)).toMatchObject({ gridSize: 769, isFolded: false, isWide: false });
});

test.each([
  [667, 375],
  [844, 390],
  [1180, 820],
  [1280, 720],
])(
  'in a %d×%d window the square pad stands beside a grid of most of its height',
  (width, height) => {
    const layout = layoutOf(width, height);
    expect(layout).toMatchObject({ isFolded: false, isWide: true });
    expect(layout.gridSize / height).toBeGreaterThan(0.85);
    expect(layout.gridSize + layout.gap + layout.panelWidth).toBeLessThan(width);
    expect(HEAD_HEIGHT + layout.panelHeight).toBeLessThan(height);
  },
);

test('the cells are the same size whatever the text setting', () => {
  expect(layoutOf(320, 568, true).cellSize).toBe(layoutOf(320, 568).cellSize);
});
