import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { bitOf } from '../../engine/candidates.js';
import { UNITS } from '../../engine/units.js';
import { cellKind, digitAt } from '../../games/sudoku/board.js';
import { shadesOf } from '../../games/sudoku/shading.js';
import GridLines from '../figure/GridLines.js';
import Cell from './Cell.js';
import { gridStyles } from './gridStyles.js';
import { FRAME_WIDTH } from './layout.js';

const ROWS = UNITS.slice(0, 9);

const Grid = ({ cells, notes, puzzle, selected, cellSize, onSelect }) => {
  const { t } = useLocale();
  const { colors } = useTheme();
  const settings = useSaved('settings');
  const styles = useMemo(() => gridStyles(colors, cellSize), [colors, cellSize]);
  const lines = useMemo(
    () => (
      <View aria-hidden style={styles.lines}>
        <Svg width="100%" height="100%">
          <GridLines cellSize={cellSize} inset={FRAME_WIDTH} />
        </Svg>
      </View>
    ),
    [styles, cellSize],
  );

  const shades = shadesOf(cells, selected, settings);
  const matching = settings.highlight && selected !== null ? digitAt(cells, selected) : 0;

  // A cell gets primitives and stable values only, so a tap renders just those that it changes.
  const renderCell = (cell) => {
    const digit = digitAt(cells, cell);
    const shownNotes = digit ? 0 : notes[cell];
    return (
      <Cell
        key={cell}
        cell={cell}
        digit={digit}
        kind={cellKind(cells, puzzle, cell)}
        notes={shownNotes}
        matchingNote={matching && shownNotes & bitOf(matching) ? matching : 0}
        shade={shades[cell]}
        isTabStop={cell === (selected ?? 0)}
        styles={styles}
        onSelect={onSelect}
      />
    );
  };

  return (
    <View role="group" aria-label={t('spoken.grid')} style={styles.grid}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
      {lines}
    </View>
  );
};

export default memo(Grid);
