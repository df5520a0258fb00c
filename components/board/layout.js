// Sizes the Board to its window, so that at ordinary text sizes it never scrolls.
import { columnOf, rowOf } from '../../engine/units.js';
import { COLUMN_WIDTH, SPACE, TOUCH_TARGET } from '../../theme/spacing.js';

export const FRAME_WIDTH = 2;

const MIN_GRID = 265;
const ROOMY_GRID = 400;
const MAX_KEY_HEIGHT = 68;
const SQUARE_PAD_KEY_HEIGHT = 48;

// The title bar, the badges, the toggles and the gaps between all parts.
const CHROME_HEIGHT = 52 + 44 + TOUCH_TARGET + 3 * SPACE.sm + SPACE.xs;

const padHeight = (rows, keyHeight) => rows * keyHeight + (rows - 1) * SPACE.sm;

/** The grid fills the width. Where a 3×3 pad would cost it much of that, the pad folds to a row. */
export const boardLayout = ({ width, height, isLargeText }) => {
  const fullWidth = Math.min(width, COLUMN_WIDTH) - 2 * SPACE.sm;
  const room = height - CHROME_HEIGHT;
  const besideSquarePad = room - padHeight(3, SQUARE_PAD_KEY_HEIGHT);
  const isFolded = isLargeText || besideSquarePad < 0.92 * Math.min(fullWidth, ROOMY_GRID);

  const tallest = isFolded ? room - padHeight(2, TOUCH_TARGET) : besideSquarePad;
  const side = Math.min(fullWidth, Math.max(tallest, MIN_GRID));
  const cellSize = Math.floor((side - 2 * FRAME_WIDTH) / 9);
  const gridSize = 9 * cellSize + 2 * FRAME_WIDTH;

  const rows = isFolded ? 2 : 3;
  const fitted = Math.floor((room - gridSize - (rows - 1) * SPACE.sm) / rows);
  const keyHeight = Math.min(MAX_KEY_HEIGHT, Math.max(TOUCH_TARGET, fitted));

  return {
    cellSize,
    gridSize,
    isFolded,
    keyHeight,
    columnWidth: Math.min(fullWidth, Math.max(gridSize, ROOMY_GRID)),
  };
};

/** Lays a view over a rectangle of cells, given in reading order. */
export const rectangleOver = (cells, cellSize) => {
  const [first, last] = [cells[0], cells.at(-1)];
  return {
    top: FRAME_WIDTH + rowOf(first) * cellSize,
    start: FRAME_WIDTH + columnOf(first) * cellSize,
    width: (columnOf(last) - columnOf(first) + 1) * cellSize,
    height: (rowOf(last) - rowOf(first) + 1) * cellSize,
  };
};
