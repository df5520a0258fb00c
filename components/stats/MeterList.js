import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/spacing.js';
import Label from '../Label.js';
import Row from '../Row.js';
import Meter from './Meter.js';

/** `rows` are `{ label, value, share }`. */
const MeterList = ({ title, variant = 'strong', rows }) => (
  <View style={styles.list}>
    <Label variant={variant}>{title}</Label>
    {rows.map(({ label, value, share }) => (
      <View key={label} accessible>
        <Row style={styles.ends}>
          <Label variant="small" tone="muted">
            {label}
          </Label>
          <Label variant="value" style={styles.value}>
            {value}
          </Label>
        </Row>
        <Meter share={share} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  ends: { justifyContent: 'space-between' },
  value: { flexShrink: 0 },
});

export default MeterList;
