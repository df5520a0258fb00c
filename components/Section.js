import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing.js';
import Label from './Label.js';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Label variant="caption" tone="muted" role="heading" aria-level={2}>
      {title}
    </Label>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginTop: SPACE.xs } });

export default Section;
