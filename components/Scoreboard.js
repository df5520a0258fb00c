import { StyleSheet, View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { SPACE } from '../theme/spacing.js';
import { leftToRight } from '../utils/text.js';
import Label from './Label.js';

// Room for a long word, at the usual text size.
const ITEM_WIDTH = 80;

/** A row of `{ value, label, tone, testID }`, each a figure above its name. Large text wraps it. */
const Scoreboard = ({ items }) => {
  const { textScale } = useTheme();
  const isRightToLeft = useLocale().direction === 'rtl';
  return (
    <View style={styles.row}>
      {items.map(({ value, label, tone, testID }) => (
        <View key={label} accessible style={{ flexGrow: 1, flexBasis: ITEM_WIDTH * textScale }}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});

export default Scoreboard;
