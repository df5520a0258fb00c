import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved, useSession } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { bitOf, digitAt } from '../../engine/candidates.js';
import { CELLS } from '../../engine/units.js';
import { cellKind } from '../../games/sudoku/board.js';
import { highlightedDigit } from '../../games/sudoku/shading.js';
import useAnimation from '../../hooks/useAnimation.js';
import useHintPage from '../../hooks/useHintPage.js';
import { groupProps } from '../../services/announcer';
import Directed from '../Directed.js';
import Figure from '../figure/Figure.js';
import GridLines from '../figure/GridLines.js';
import Cell, { cellStyles } from './Cell.js';
import Flourish from './Flourish.js';
import { FRAME_WIDTH } from './layout.js';
import Shading from './Shading.js';

const SHAKE_MS = 300;
const SHAKE = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -6, 6, -4, 3, 0] };

const Cells = ({ cellSize, onSelect }) => {
  const session = useSession();
  const settings = useSaved('settings');
  const { colors } = useTheme();
  const sheet = useMemo(() => cellStyles(colors, cellSize), [colors, cellSize]);
  const { game, puzzle } = session;
  const isSolved = game.state === 'solved';
  const selected = isSolved ? null : session.selected;
  const highlighted = isSolved ? 0 : highlightedDigit(session, settings);

  // A cell gets primitives and stable values only, so a tap renders just those that it changes.
  const renderCell = (cell) => {
    const digit = digitAt(game.cells, cell);
    const notes = digit ? 0 : game.notes[cell];
    return (
      <Cell
        key={cell}
        cell={cell}
        digit={digit}
        kind={cellKind(game.cells, puzzle, cell)}
        notes={notes}
        matchingNote={highlighted && notes & bitOf(highlighted) ? highlighted : 0}
        isSelected={cell === selected}
        isTabStop={cell === (selected ?? 0)}
        styles={sheet}
        onSelect={onSelect}
      />
    );
  };

  return (
    <>
      <Shading
        board={game.cells}
        selected={selected}
        highlighted={highlighted}
        struckCells={highlighted ? undefined : session.event?.struckCells}
        cellSize={cellSize}
      />
      {CELLS.map(renderCell)}
    </>
  );
};

/** Covers the cells while a hint is open. A tap goes through to the cell beneath. */
const HintFigure = ({ size }) => {
  const { puzzle } = useSession();
  const page = useHintPage();
  return (
    page && (
      <View style={styles.overlay}>
        <Figure figure={page.figure} size={size} puzzle={puzzle} />
      </View>
    )
  );
};

/** The cells, with their lines, a hint's figure and the animations. It shakes at each `mistakeId`. */
const Grid = ({ layout: { cellSize, gridSize }, mistakeId, isHidden, onSelect }) => {
  const { t } = useLocale();
  const { colors } = useTheme();
  const translateX = useAnimation(mistakeId, SHAKE_MS).interpolate(SHAKE);

  return (
    <Animated.View style={[{ transform: [{ translateX }] }, isHidden && styles.hidden]}>
      <Directed
        isLeftToRight
        style={{ width: gridSize, height: gridSize, backgroundColor: colors.surface }}
      >
        <View {...groupProps('group', t('spoken.grid'))} style={styles.cells}>
          <Cells cellSize={cellSize} onSelect={onSelect} />
        </View>
        <View aria-hidden style={styles.overlay}>
          <Svg width="100%" height="100%">
            <GridLines cellSize={cellSize} inset={FRAME_WIDTH} />
          </Svg>
        </View>
        <HintFigure size={gridSize} />
        <Flourish cellSize={cellSize} />
      </Directed>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', padding: FRAME_WIDTH, userSelect: 'none' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { display: 'none' },
});

export default Grid;
