import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/spacing.js';
import TapArea from './TapArea';

/** Everything that can be tapped outside the grid: big enough for a thumb, and shows the press. */
const Touchable = ({ role = 'button', style, disabled, ...rest }) => (
  <TapArea
    dims
    role={role}
    disabled={disabled}
    style={[styles.target, style, disabled && styles.disabled]}
    {...rest}
  />
);

/** For a button that stays down. The web reads only the first, and phones only the second. */
export const toggledProps = (isOn) => ({
  'aria-pressed': isOn,
  accessibilityState: { selected: isOn },
});

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
  disabled: { opacity: 0.45 },
});

export default Touchable;
