import { memo } from 'react';
import { Animated } from 'react-native';
import { CELL_COUNT, UNITS, columnOf, rowOf } from '../../engine/units.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useAnimation from '../../hooks/useAnimation.js';
import { FRAME_WIDTH } from './layout.js';

export const FLOURISH_MS = 450;

const GLOW = { inputRange: [0, 0.3, 1], outputRange: [0, 0.4, 0] };

/** The first and last cell of each block to light up. */
const blocksOf = (event) => {
  if (event?.kind === 'solved') return [[0, CELL_COUNT - 1]];
  return (event?.units ?? []).map((unit) => [UNITS[unit][0], UNITS[unit].at(-1)]);
};

/** A glow over each unit that a move completed, or over the whole board. */
const Flourish = ({ event, cellSize }) => {
  const styles = useStyles();
  const blocks = blocksOf(event);
  const progress = useAnimation(blocks.length > 0 && event.serial, FLOURISH_MS);

  return blocks.map(([first, last]) => (
    <Animated.View
      key={`${first}-${last}`}
      testID="flourish"
      style={[
        styles.glow,
        {
          opacity: progress.interpolate(GLOW),
          top: FRAME_WIDTH + rowOf(first) * cellSize,
          start: FRAME_WIDTH + columnOf(first) * cellSize,
          width: (columnOf(last) - columnOf(first) + 1) * cellSize,
          height: (rowOf(last) - rowOf(first) + 1) * cellSize,
        },
      ]}
    />
  ));
};

const useStyles = themedStyles((colors) => ({
  glow: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.done },
}));

export default memo(Flourish);
