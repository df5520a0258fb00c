// A figure is drawn in its own units, and scaled to fit.
import { columnOf, rowOf } from '../../engine/units.js';

export const CELL = 40;
export const INSET = 2;
export const SIDE = 9 * CELL + 2 * INSET;
export const MARK_RADIUS = 6.6;

const MARK_STEP = 12.4;
const LARGE_MARK_SCALE = 1.8;
const ARROW_LENGTH = 6;
const BEND = 14;

export const cellCorner = (cell) => ({
  x: INSET + columnOf(cell) * CELL,
  y: INSET + rowOf(cell) * CELL,
});

export const cellCentre = (cell) => {
  const { x, y } = cellCorner(cell);
  return { x: x + CELL / 2, y: y + CELL / 2 };
};

/** A candidate sits where its note would, or, if `isLarge`, magnified in the middle of its cell. */
export const markPlace = (cell, digit, isLarge) => {
  const { x, y } = cellCentre(cell);
  if (isLarge) return { x, y, scale: LARGE_MARK_SCALE };
  return {
    scale: 1,
    x: x + (((digit - 1) % 3) - 1) * MARK_STEP,
    y: y + (Math.floor((digit - 1) / 3) - 1) * MARK_STEP,
  };
};

const angleBetween = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

const moved = ({ x, y }, angle, distance) => ({
  x: x + Math.cos(angle) * distance,
  y: y + Math.sin(angle) * distance,
});

const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A curve from one candidate's edge to another's. It bends inwards, past the marks in between. */
export const linkPath = ({ from, to, digit, isArrow }, isLarge) => {
  const [start, end] = [from, to].map((cell) => markPlace(cell, digit, isLarge));
  const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  const across = angleBetween(start, end) + Math.PI / 2;
  const inwards = angleBetween(middle, { x: SIDE / 2, y: SIDE / 2 });
  const control = moved(middle, across, Math.cos(inwards - across) < 0 ? -BEND : BEND);

  const [tail, tip] = [start, end].map((point) =>
    moved(point, angleBetween(point, control), MARK_RADIUS * point.scale + 1),
  );
  const curve = `M${at(tail)}Q${at(control)} ${at(tip)}`;
  if (!isArrow) return curve;

  const barb = (turn) => at(moved(tip, angleBetween(tip, control) + turn, ARROW_LENGTH));
  return `${curve}M${barb(0.5)}L${at(tip)}L${barb(-0.5)}`;
};
