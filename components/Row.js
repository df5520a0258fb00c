import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing.js';

/** Things side by side. With `wraps`, they go on to a new line when the words are long or large. */
const Row = ({ wraps, isCentered, style, ...rest }) => (
  <View
    style={[styles.row, wraps && styles.wrapping, isCentered && styles.centered, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
});

export default Row;
