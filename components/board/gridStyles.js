import { StyleSheet } from 'react-native';
import { DIGITS } from '../../engine/units.js';
import { BOLD, REGULAR } from '../../theme/type.js';
import { keyedBy } from '../../utils/collections.js';
import { FRAME_WIDTH } from './layout.js';

/** One sheet for all 81 cells. Digits follow the cell's size, never the text setting. */
export const gridStyles = (colors, cellSize) => {
  const noteSize = (cellSize - 2) / 3;
  const digit = { fontSize: Math.round(cellSize * 0.6), lineHeight: cellSize, textAlign: 'center' };
  const note = {
    position: 'absolute',
    width: noteSize,
    height: noteSize,
    lineHeight: noteSize,
    fontSize: noteSize * 0.86,
    fontFamily: REGULAR,
    textAlign: 'center',
    color: colors.note,
  };

  return StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: FRAME_WIDTH,
      backgroundColor: colors.surface,
      userSelect: 'none',
    },
    lines: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    // `contain` tells a browser that a change within a cell moves nothing outside it.
    cell: { width: cellSize, height: cellSize, contain: 'strict' },
    given: { ...digit, fontFamily: BOLD, color: colors.ink },
    entry: { ...digit, fontFamily: REGULAR, color: colors.entry },
    wrong: { ...digit, fontFamily: REGULAR, color: colors.wrong },
    ...keyedBy(DIGITS, (each) => ({
      ...note,
      top: 1 + Math.floor((each - 1) / 3) * noteSize,
      start: 1 + ((each - 1) % 3) * noteSize,
    })),
    matchingNote: { fontFamily: BOLD, borderRadius: 3, backgroundColor: colors.sameDigit },
  });
};
