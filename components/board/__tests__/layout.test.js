import { boardLayout } from '../layout.js';

const layoutOf = (width, height, isLargeText = false) =>
  boardLayout({ width, height, isLargeText });

test.each([
  [320, 568, true],
  [375, 647, true],
  [390, 763, false],
  [430, 839, false],
])('on a %d×%d phone the grid fills the width', (width, height, isFolded) => {
  const layout = layoutOf(width, height);
  expect(layout.isFolded).toBe(isFolded);
  expect(width - layout.gridSize).toBeLessThan(25);
  expect(layout.keyHeight).toBeGreaterThanOrEqual(44);
});

test('on a tablet or a desktop the board stays in its column, with the square pad', () => {
  expect(layoutOf(820, 1180)).toMatchObject({ gridSize: 580, isFolded: false });
  expect(layoutOf(1280, 720)).toMatchObject({ columnWidth: 400, isFolded: false });
});

test('the cells are the same size whatever the text setting', () => {
  expect(layoutOf(320, 568, true).cellSize).toBe(layoutOf(320, 568).cellSize);
});
