import { memo, useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { digitsOf } from '../../engine/candidates.js';
import { DIGITS } from '../../engine/units.js';
import { positionOf } from '../../games/sudoku/board.js';
import useThumbs from '../../hooks/useThumbs.js';
import { followWithFocus, tabStopProps } from '../../services/keyboard';
import { BOLD, REGULAR } from '../../theme/type.js';
import { keyedBy } from '../../utils/collections.js';
import TapArea from '../TapArea';
import { toggledProps } from '../Touchable.js';

const Note = memo(function Note({ digit, isMatching, styles }) {
  return (
    <Text allowFontScaling={false} style={[styles[digit], isMatching && styles.matchingNote]}>
      {digit}
    </Text>
  );
});

/** Under a wrong digit, so that it shows without colour. */
const Squiggle = ({ style }) => (
  <Svg testID="squiggle" width="100%" height="100%" viewBox="0 0 40 40" style={style}>
    <Path
      d="M10 36l4-3 4 3 4-3 4 3 4-3"
      fill="none"
      stroke={useTheme().colors.wrong}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

const contentOf = ({ digit, kind, notes, matchingNote, styles }) =>
  digit ? (
    <>
      <Text testID={`value-${digit}`} allowFontScaling={false} style={styles[kind]}>
        {digit}
      </Text>
      {kind === 'wrong' && <Squiggle style={styles.squiggle} />}
    </>
  ) : (
    digitsOf(notes).map((note) => (
      <Note key={note} digit={note} isMatching={note === matchingNote} styles={styles} />
    ))
  );

const Cell = ({
  cell,
  digit,
  kind,
  notes,
  matchingNote,
  isSelected,
  isTabStop,
  styles,
  onSelect,
}) => {
  const { t } = useLocale();
  const { ref, ...touches } = useThumbs(
    useCallback((isHeld) => onSelect({ cell, asNote: isHeld }), [onSelect, cell]),
  );

  // Most renders change only the selection.
  const content = useMemo(
    () => contentOf({ digit, kind, notes, matchingNote, styles }),
    [digit, kind, notes, matchingNote, styles],
  );
  const spoken = useMemo(
    () =>
      t(`spoken.${notes ? 'notes' : kind}`, {
        ...positionOf(cell),
        a: digit,
        notes: digitsOf(notes).join(', '),
      }),
    [t, cell, digit, kind, notes],
  );

  useEffect(() => {
    if (isSelected) followWithFocus(ref.current);
  }, [isSelected, ref]);

  return (
    <TapArea
      ref={ref}
      testID={`cell-${cell}`}
      role="button"
      aria-label={spoken}
      {...toggledProps(isSelected)}
      {...tabStopProps(isTabStop)}
      {...touches}
      style={styles.cell}
    >
      {content}
    </TapArea>
  );
};

/** One sheet for all 81 cells. Digits follow the cell's size, never the text setting. */
export const cellStyles = (colors, cellSize) => {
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
    // A touch that began on a note would never be heard to end, if the note went meanwhile.
    pointerEvents: 'none',
  };

  return StyleSheet.create({
    // `contain` tells a browser that a change within a cell moves nothing outside it.
    cell: { width: cellSize, height: cellSize, contain: 'strict' },
    given: { ...digit, fontFamily: BOLD, color: colors.ink },
    entry: { ...digit, fontFamily: REGULAR, color: colors.entry },
    wrong: { ...digit, fontFamily: REGULAR, color: colors.wrong },
    squiggle: { position: 'absolute', pointerEvents: 'none' },
    ...keyedBy(DIGITS, (each) => ({
      ...note,
      top: 1 + Math.floor((each - 1) / 3) * noteSize,
      start: 1 + ((each - 1) % 3) * noteSize,
    })),
    matchingNote: { fontFamily: BOLD, borderRadius: 3, backgroundColor: colors.sameDigit },
  });
};

export default memo(Cell);
