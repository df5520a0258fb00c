import { StyleSheet, View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { SPACE } from '../theme/spacing.js';
import { leftToRight } from '../utils/text.js';
import Label from './Label.js';

/** A row of `{ value, label, tone, testID }`, each a figure above its name. */
const Scoreboard = ({ items }) => {
  const { isLargeText } = useTheme();
  const isRightToLeft = useLocale().direction === 'rtl';
  return (
    <View style={[styles.all, !isLargeText && styles.row]}>
      {items.map(({ value, label, tone, testID }) => (
        <View key={label} accessible style={!isLargeText && styles.share}>
          <Label testID={testID} variant="heading" tone={tone} isCentered>
            {isRightToLeft ? leftToRight(value) : value}
          </Label>
          <Label variant="small" tone="muted" isCentered>
            {label}
          </Label>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  all: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
});

export default Scoreboard;
