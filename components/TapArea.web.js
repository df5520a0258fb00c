// The web's Pressable renders again for each of hover, focus and press. Here the browser does that
// work alone: public/index.html dims what is pressed.
import { StyleSheet, View } from 'react-native';
import { pressOnce, touchLanded } from '../services/touch/strayTaps.js';

const PRESSING_KEYS = ['Enter', ' '];

// As a browser does for a button, but not for a radio or a switch.
const clickOnKey = (event) => {
  if (!PRESSING_KEYS.includes(event.key)) return;
  event.preventDefault();
  event.currentTarget.click();
};

// A click that a keyboard or a screen reader makes has no count, and no place.
const pointOf = (click) => (click.detail > 0 ? click : undefined);

const TapArea = ({ role, dims, repeats, disabled, onPress, style, ...rest }) => (
  <View
    role={role}
    aria-disabled={disabled}
    dataSet={dims && !disabled ? { dims } : undefined}
    onPointerDown={touchLanded}
    onClick={
      disabled ? undefined : (click) => pressOnce(() => onPress(click), pointOf(click), repeats)
    }
    onKeyDown={role === 'button' ? undefined : clickOnKey}
    style={[!disabled && styles.live, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({ live: { cursor: 'pointer', touchAction: 'manipulation' } });

export default TapArea;
