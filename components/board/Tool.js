import { memo } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable, { toggledProps } from '../Touchable.js';

const ICONS = {
  undo: 'undo-variant',
  redo: 'redo-variant',
  erase: 'eraser',
  notes: 'pencil-outline',
  fill: 'auto-fix',
  hint: 'lightbulb-on-outline',
  giveUp: 'flag-outline',
};

/** With `isOn`, true or false, it is a toggle. */
const Tool = ({ name, height, isFolded, isOn, isDisabled, onPress }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const tone = isOn ? 'onFill' : 'ink';

  return (
    <Touchable
      testID={`tool-${name}`}
      disabled={isDisabled}
      {...(isOn !== undefined && toggledProps(isOn))}
      onPress={() => onPress()}
      style={[
        styles.tool,
        isFolded && styles.inRow,
        isLargeText && styles.roomy,
        isOn && styles.on,
        { minHeight: height },
      ]}
    >
      <Icon name={ICONS[name]} size={isFolded ? 20 : 22} tone={tone} />
      <Label variant="tiny" tone={isOn ? tone : 'muted'} isCentered>
        {t(`tools.${name}`)}
      </Label>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS - 2,
    borderWidth: 1,
    borderColor: colors.line,
  },
  inRow: { flexShrink: 1 },
  roomy: { padding: SPACE.xs, paddingHorizontal: SPACE.sm },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

export default memo(Tool);
