// Sizes the Board to its window, so that at ordinary text sizes it fills it and never scrolls.
import { columnOf, rowOf } from '../../engine/units.js';
import { SPACE, TOUCH_TARGET } from '../../theme/spacing.js';

export const FRAME_WIDTH = 2;

const GRID = { least: 247, roomy: 400, most: 814 };
const KEY_HEIGHT = { square: 48, most: 88 };
const LABEL_SIZE = { least: 10, most: 12 };
const PANEL_WIDTH = { square: 304, roomy: 400, most: 560 };

// The title bar and the badges.
const HEAD_HEIGHT = 52 + TOUCH_TARGET;

// From this shape on, the grid is larger with the pad beside it than under it.
const WIDE_SHAPE = 1.1;

const clamp = (value, least, most) => Math.floor(Math.max(least, Math.min(value, most)));

/** Rows of keys, and under them the toggles. */
const panelHeightOf = (rows, keyHeight) => rows * (keyHeight + SPACE.sm) + TOUCH_TARGET;

const SQUARE_PANEL = panelHeightOf(3, KEY_HEIGHT.square);
const FOLDED_PANEL = panelHeightOf(2, TOUCH_TARGET);

const fitGrid = (room) => {
  const cellSize = Math.floor((clamp(room, GRID.least, GRID.most) - 2 * FRAME_WIDTH) / 9);
  return { cellSize, gridSize: 9 * cellSize + 2 * FRAME_WIDTH };
};

const fitPanel = (room, isFolded) => {
  const rows = isFolded ? 2 : 3;
  const keyHeight = clamp((room - panelHeightOf(rows, 0)) / rows, TOUCH_TARGET, KEY_HEIGHT.most);
  return { isFolded, keyHeight, panelHeight: panelHeightOf(rows, keyHeight) };
};

/** In one row, the longest language's six labels are 30 times as wide as their text size. */
const fitLabels = ({ isFolded, panelWidth }) =>
  isFolded ? clamp(panelWidth / 30, LABEL_SIZE.least, LABEL_SIZE.most) : LABEL_SIZE.most;

/** The grid fills the width. Where a 3×3 pad would cost it much of that, the pad folds to a row. */
const tallLayout = ({ width, height, isLargeText }) => {
  const fullWidth = width - 2 * (width > PANEL_WIDTH.most ? SPACE.xl : SPACE.sm);
  const room = height - HEAD_HEIGHT - 2 * SPACE.sm - SPACE.xs;
  const isFolded = isLargeText || room - SQUARE_PANEL < 0.92 * Math.min(fullWidth, GRID.roomy);
  const leastPanel = isFolded ? FOLDED_PANEL : SQUARE_PANEL;
  const grid = fitGrid(Math.min(fullWidth, room - leastPanel));

  // Spare height goes to the keys, and a little to the gaps above and below the grid and the pad.
  const moreGap = clamp((room - grid.gridSize - leastPanel) / 12, 0, SPACE.sm);
  return {
    ...grid,
    ...fitPanel(room - grid.gridSize - 3 * moreGap, isFolded),
    gap: SPACE.sm + moreGap,
    headWidth: Math.min(fullWidth, Math.max(grid.gridSize, PANEL_WIDTH.roomy)),
    panelWidth: Math.min(fullWidth, clamp(grid.gridSize, PANEL_WIDTH.roomy, PANEL_WIDTH.most)),
  };
};

/** The grid fills the height, and all else stands beside it. */
const wideLayout = ({ width, height, isLargeText }) => {
  const gap = clamp(width / 50, SPACE.sm, SPACE.xl);
  const margin = height > PANEL_WIDTH.most ? SPACE.xl : SPACE.xs;
  const across = width - 3 * gap;
  const leastPanel = clamp(width / 3, PANEL_WIDTH.square, PANEL_WIDTH.roomy);
  const grid = fitGrid(Math.min(height - 2 * margin, across - leastPanel));
  const panelWidth = Math.min(across - grid.gridSize, PANEL_WIDTH.roomy);
  const isFolded = isLargeText || panelWidth < PANEL_WIDTH.square;
  return {
    ...grid,
    ...fitPanel(height - 2 * margin - HEAD_HEIGHT - SPACE.sm, isFolded),
    gap,
    headWidth: panelWidth,
    panelWidth,
  };
};

/**
 *   isWide                   whether the rest stands beside the grid, not above and below it
 *   cellSize, gridSize       whole pixels, so that the lines are sharp
 *   gap                      between the grid and the rest
 *   headWidth                of the title and the badges
 *   panelWidth, panelHeight  of the controls, and of a hint in their place
 *   isFolded, keyHeight      whether the pad is one row, and how tall each row is
 *   labelSize                the largest text that fits a tool; no limit once the tools can wrap
 */
export const boardLayout = (window) => {
  const isWide = window.width > WIDE_SHAPE * window.height;
  const layout = (isWide ? wideLayout : tallLayout)(window);
  return { isWide, ...layout, labelSize: window.isLargeText ? Infinity : fitLabels(layout) };
};

/** The style that lays a view over a rectangle of cells, given in reading order. */
export const rectangleOver = (cells, cellSize) => {
  const [first, last] = [cells[0], cells.at(-1)];
  return {
    top: FRAME_WIDTH + rowOf(first) * cellSize,
    start: FRAME_WIDTH + columnOf(first) * cellSize,
    width: (columnOf(last) - columnOf(first) + 1) * cellSize,
    height: (rowOf(last) - rowOf(first) + 1) * cellSize,
  };
};
