import { themedStyles } from '../hooks/themedStyles.js';
import { RADIUS } from '../theme/spacing.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({ icon, label, isBare, isPrimary, ...rest }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isBare && styles.outlined, isPrimary && styles.primary]}
      {...rest}
    >
      <Icon name={icon} size={24} tone={isPrimary ? 'onFill' : 'ink'} />
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

export default IconButton;
