import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import { SPACE } from '../theme/spacing.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

/** A row to tap in a card: a picture, a title over a grey line, and a mark at the end. */
const ListRow = ({ leading, title, variant, line, trailing, style, ...rest }) => {
  // Large words need the picture's room.
  const { isLargeText } = useTheme();
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {!isLargeText && leading}
      <View style={styles.words}>
        <Label variant={variant}>{title}</Label>
        {line && (
          <Label variant="small" tone="muted">
            {line}
          </Label>
        )}
      </View>
      {trailing}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  words: { flex: 1 },
});

export default ListRow;
