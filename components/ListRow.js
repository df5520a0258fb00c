import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import { themedStyles } from '../hooks/themedStyles.js';
import useSafeWindow from '../hooks/useSafeWindow.js';
import { SPACE } from '../theme/spacing.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

// The least window width that leaves long words room beside a picture, at the usual text size.
const WIDTH_FOR_ONE_ROW = 250;

/**
 * A row to tap in a card: a picture, a title over a grey line, and a mark at the end. Large words
 * go under the picture and the mark, where they have the whole width.
 */
const ListRow = ({ leading, title, variant, line, trailing, style, ...rest }) => {
  const styles = useStyles();
  const { textScale } = useTheme();
  const isStacked = useSafeWindow().width < WIDTH_FOR_ONE_ROW * textScale && Boolean(leading);

  const words = (
    <View style={isStacked ? styles.wordsBelow : styles.words}>
      <Label variant={variant}>{title}</Label>
      {line && (
        <Label variant="small" tone="muted">
          {line}
        </Label>
      )}
    </View>
  );

  return (
    <Touchable style={[styles.row, isStacked && styles.stacked, style]} {...rest}>
      {leading}
      {!isStacked && words}
      {trailing}
      {isStacked && words}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.md, padding: SPACE.md },
  // A line keeps each picture with its own words. The first row's lies on the card's border.
  stacked: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.xs,
    marginTop: -1,
    marginHorizontal: SPACE.md,
    paddingHorizontal: 0,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
  wordsBelow: { width: '100%' },
}));

export default ListRow;
