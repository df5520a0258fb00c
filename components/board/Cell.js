import { memo, useEffect, useMemo, useRef } from 'react';
import { Text } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { digitsOf } from '../../engine/candidates.js';
import { positionOf } from '../../games/sudoku/board.js';
import { followWithFocus, tabStopProps } from '../../services/keyboard';
import TapArea from '../TapArea';
import { toggledProps } from '../Touchable.js';
import Note from './Note.js';
import Squiggle from './Squiggle.js';

const contentOf = ({ digit, kind, notes, matchingNote, styles }) =>
  digit ? (
    <>
      <Text testID={`value-${digit}`} allowFontScaling={false} style={styles[kind]}>
        {digit}
      </Text>
      {kind === 'wrong' && <Squiggle />}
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
  const element = useRef(null);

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
    if (isSelected) followWithFocus(element.current);
  }, [isSelected]);

  return (
    <TapArea
      ref={element}
      testID={`cell-${cell}`}
      role="button"
      aria-label={spoken}
      {...toggledProps(isSelected)}
      {...tabStopProps(isTabStop)}
      onPress={() => onSelect({ cell })}
      style={styles.cell}
    >
      {content}
    </TapArea>
  );
};

export default memo(Cell);
