import { StyleSheet, View } from 'react-native';
import Label from '../Label.js';
import Tag from '../Tag.js';

/** `spoken` replaces the caption and the value for a screen reader. */
const Badge = ({ caption, spoken, isWide, ...tag }) => (
  <View
    accessible
    role={spoken && 'img'}
    aria-label={spoken}
    style={[styles.badge, isWide && styles.wide]}
  >
    <Label variant="caption" tone="muted" isCentered>
      {caption}
    </Label>
    <Tag variant="value" {...tag} />
  </View>
);

const styles = StyleSheet.create({
  badge: { flexGrow: 1, minWidth: 64, maxWidth: '100%' },
  wide: { flexGrow: 2 },
});

export default Badge;
