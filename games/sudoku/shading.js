import { digitAt } from '../../engine/candidates.js';
import { CELLS, UNITS, UNITS_OF } from '../../engine/units.js';
import { guidedUnit } from './board.js';

/** The digit to light up wherever it stands or is noted, or 0. */
export const highlightedDigit = ({ litDigit, chosenDigit }, { highlight, digitFirst }) =>
  (digitFirst && chosenDigit) || (highlight ? litDigit : 0);

/**
 * The tints under the digits, bottom first. Each is `{ shade, cells }`: the name of a theme colour,
 * and one unit or one cell, so always a rectangle.
 */
export const shadingOf = (board, { selected, highlighted, struckCells = [] }, settings) => {
  const chosen = selected === null ? [] : [selected];
  const peerUnits = settings.highlight ? chosen.flatMap((cell) => UNITS_OF[cell]) : [];
  const guide = settings.guide ? guidedUnit(board) : null;
  const alike = highlighted ? CELLS.filter((cell) => digitAt(board, cell) === highlighted) : [];

  return [
    ...peerUnits.map((unit) => ({ shade: 'peer', cells: UNITS[unit] })),
    ...(guide === null ? [] : [{ shade: 'guide', cells: UNITS[guide] }]),
    ...[...alike, ...struckCells].map((cell) => ({ shade: 'sameDigit', cells: [cell] })),
    ...chosen.map((cell) => ({ shade: 'selected', cells: [cell] })),
  ];
};
