import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/spacing.js';

/** Everything that can be tapped outside the grid: big enough for a thumb, and shows the press. */
const Touchable = ({ role = 'button', style, disabled, ...rest }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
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
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
