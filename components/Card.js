import { View } from 'react-native';
import { themedStyles } from '../hooks/themedStyles.js';
import { RADIUS, SPACE } from '../theme/spacing.js';

/** `isFlush` leaves the padding to the rows inside. */
const Card = ({ isFlush, style, ...rest }) => {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...rest} />;
};

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));

export default Card;
