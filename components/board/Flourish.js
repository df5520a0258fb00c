import { Animated } from 'react-native';
import { useSession } from '../../contexts/ProgressContext.js';
import { CELLS, UNITS } from '../../engine/units.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useAnimation from '../../hooks/useAnimation.js';
import { rectangleOver } from './layout.js';

export const FLOURISH_MS = 450;

const GLOW = { inputRange: [0, 0.3, 1], outputRange: [0, 0.4, 0] };

const completedBy = (event) =>
  event?.kind === 'solved' ? [CELLS] : (event?.units ?? []).map((unit) => UNITS[unit]);

/** A glow over each unit that a move completed, or over the whole board. */
const Flourish = ({ cellSize }) => {
  const styles = useStyles();
  const { event } = useSession();
  const completed = completedBy(event);
  const progress = useAnimation(completed.length > 0 && event.serial, FLOURISH_MS);

  return completed.map((cells) => (
    <Animated.View
      key={cells.join()}
      testID="flourish"
      style={[styles.glow, rectangleOver(cells, cellSize), { opacity: progress.interpolate(GLOW) }]}
    />
  ));
};

const useStyles = themedStyles((colors) => ({
  glow: { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.done },
}));

export default Flourish;
