import { Animated, StyleSheet } from 'react-native';
import useAnimation from '../../hooks/useAnimation.js';
import Directed from '../Directed.js';
import Flourish from './Flourish.js';
import Grid from './Grid.js';
import HintFigure from './HintFigure.js';

const SHAKE_MS = 300;
const SHAKE = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -6, 6, -4, 3, 0] };

/** The grid, with a hint's figure and the animations over it. It shakes at each new `mistakeId`. */
const Playfield = ({ layout: { cellSize, gridSize }, mistakeId, isHidden, onSelect }) => {
  const translateX = useAnimation(mistakeId, SHAKE_MS).interpolate(SHAKE);

  return (
    <Animated.View
      style={[styles.field, { transform: [{ translateX }] }, isHidden && styles.hidden]}
    >
      <Directed isLeftToRight style={{ width: gridSize, height: gridSize }}>
        <Grid cellSize={cellSize} onSelect={onSelect} />
        <HintFigure size={gridSize} />
        <Flourish cellSize={cellSize} />
      </Directed>
    </Animated.View>
  );
};

const styles = StyleSheet.create({ field: { alignSelf: 'center' }, hidden: { display: 'none' } });

export default Playfield;
