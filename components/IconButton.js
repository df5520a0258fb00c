import { themedStyles } from '../hooks/themedStyles.js';
import { RADIUS } from '../theme/spacing.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const IconButton = ({ icon, label, isBare, ...rest }) => {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, !isBare && styles.outlined]} {...rest}>
      <Icon name={icon} size={24} />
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
}));

export default IconButton;
