// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { Pressable, StyleSheet } from 'react-native';

/** A view that can be pressed. With `dims`, it shows the press. */
const TapArea = ({ dims, style, ...rest }) => (
  <Pressable style={dims ? ({ pressed }) => [style, pressed && styles.dimmed] : style} {...rest} />
);

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

export default TapArea;
