import { themedStyles } from '../hooks/themedStyles.js';
import { RADIUS, SPACE } from '../theme/spacing.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

const Button = ({ label, icon, isPrimary, isDanger, isCompact, style, ...rest }) => {
  const styles = useStyles();
  const colour = isDanger ? 'wrong' : 'accent';
  const tone = isPrimary ? 'onFill' : colour;
  return (
    <Touchable
      style={[styles.button, isCompact && styles.compact, isPrimary && styles[colour], style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Label variant={isCompact ? 'value' : 'strong'} tone={tone} isCentered>
        {label}
      </Label>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    // Long words go under the icon, where they have the whole width.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 48,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: 44, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.sm },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  wrong: { backgroundColor: colors.wrong, borderColor: colors.wrong },
}));

export default Button;
