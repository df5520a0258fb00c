import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import { SPACE } from '../theme/spacing.js';
import Label from './Label.js';

/** A few words on a tint. */
const Tag = ({ label, tint = 'peer', variant = 'small', testID }) => (
  <View style={[styles.tag, { backgroundColor: useTheme().colors[tint] }]}>
    <Label testID={testID} variant={variant} isCentered style={styles.steady}>
      {label}
    </Label>
  </View>
);

const styles = StyleSheet.create({
  // Digits of one width, so that a running clock does not jiggle.
  steady: { fontVariant: ['tabular-nums'] },
  tag: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: SPACE.sm,
  },
});

export default Tag;
