// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { Pressable, StyleSheet } from 'react-native';
import { pressOnce, touchLanded } from '../services/touch/strayTaps.js';

/**
 * Every view that can be pressed. With `dims`, it shows the press. With `repeats`, quick taps on it
 * all count; without, a double tap is one press.
 */
const TapArea = ({ dims, repeats, onPress, style, ...rest }) => (
  <Pressable
    android_disableSound
    onTouchStart={touchLanded}
    onPress={(event) =>
      pressOnce(() => onPress(event), event?.nativeEvent.changedTouches?.[0], repeats)
    }
    style={dims ? ({ pressed }) => [style, pressed && styles.dimmed] : style}
    {...rest}
  />
);

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

export default TapArea;
