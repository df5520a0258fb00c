import { CELL_COUNT, PEERS, UNITS } from '../../engine/units.js';
import { digitAt, guidedUnit } from './board.js';

/** Each cell's background, as the name of a theme colour. Later rules paint over earlier ones. */
export const shadesOf = (board, selected, { highlight, guide }) => {
  const shades = Array(CELL_COUNT).fill('surface');
  const paint = (cells, shade) => cells.forEach((cell) => (shades[cell] = shade));
  const isHighlighting = highlight && selected !== null;

  if (isHighlighting) paint(PEERS[selected], 'peer');
  if (guide) paint(UNITS[guidedUnit(board)] ?? [], 'guide');
  if (isHighlighting && digitAt(board, selected)) {
    paint(
      [...shades.keys()].filter((cell) => board[cell] === board[selected]),
      'sameDigit',
    );
  }
  if (selected !== null) paint([selected], 'selected');
  return shades;
};
