import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import useAnimation from '../../hooks/useAnimation.js';
import Directed from '../Directed.js';
import Figure from '../figure/Figure.js';
import Flourish from './Flourish.js';
import Grid from './Grid.js';

const SHAKE_MS = 300;
const SHAKE = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -6, 6, -4, 3, 0] };

/** The grid, with a hint's figure and the animations over it. */
const Playfield = ({ session, layout, figure, onSelect }) => {
  const { game, puzzle, selected, event, isPaused } = session;
  const { cellSize, gridSize } = layout;
  const progress = useAnimation(event?.kind === 'mistake' && event.serial, SHAKE_MS);
  const shake = useMemo(
    () => ({ transform: [{ translateX: progress.interpolate(SHAKE) }] }),
    [progress],
  );

  return (
    <Animated.View style={[styles.field, shake, isPaused && styles.hidden]}>
      <Directed isFixed style={{ width: gridSize, height: gridSize }}>
        <Grid
          cells={game.cells}
          notes={game.notes}
          puzzle={puzzle}
          selected={game.state === 'solved' ? null : selected}
          cellSize={cellSize}
          onSelect={onSelect}
        />
        {figure && (
          <View style={styles.overlay}>
            <Figure figure={figure} size={gridSize} puzzle={puzzle} />
          </View>
        )}
        <Flourish event={event} cellSize={cellSize} />
      </Directed>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  field: { alignSelf: 'center' },
  hidden: { display: 'none' },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});

export default Playfield;
