import { themedStyles } from '../hooks/themedStyles.js';
import { SPACE, TOUCH_TARGET } from '../theme/spacing.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable, { toggledProps } from './Touchable.js';

/** An on-or-off pill. It shows a tick when on, so colour is not the only sign. */
const Chip = ({ label, icon, isOn, style, ...rest }) => {
  const styles = useStyles();
  const shownIcon = isOn ? 'check' : icon;
  return (
    <Touchable style={[styles.chip, isOn && styles.on, style]} {...toggledProps(isOn)} {...rest}>
      {shownIcon && <Icon name={shownIcon} size={18} />}
      <Label variant="small" isCentered>
        {label}
      </Label>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.line,
  },
  on: { backgroundColor: colors.selected, borderColor: colors.selected },
}));

export default Chip;
