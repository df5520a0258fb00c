import { memo } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/spacing.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable, { toggledProps } from '../Touchable.js';

// A mode changes what the next tap does, so it is filled in while on. Other toggles get a tick.
const TOOLS = {
  undo: { icon: 'undo-variant' },
  redo: { icon: 'redo-variant' },
  erase: { icon: 'eraser' },
  notes: { icon: 'pencil-outline', isMode: true },
  fill: { icon: 'auto-fix' },
  hint: { icon: 'lightbulb-on-outline' },
  giveUp: { icon: 'flag-outline' },
  highlight: { icon: 'marker' },
  guide: { icon: 'table-row' },
  digitFirst: { icon: 'numeric-1-box-outline', isMode: true, testID: 'tool-digit-first' },
};

/** With `isOn`, true or false, it is a toggle. */
const Tool = ({
  name,
  height,
  labelSize,
  isFolded,
  isPill,
  isOn,
  isDisabled,
  repeats,
  onPress,
}) => {
  const styles = useStyles();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const { icon, isMode, testID = `tool-${name}` } = TOOLS[name];
  const isTicked = isOn && !isMode;
  const tone = isOn && isMode ? 'onFill' : 'ink';

  return (
    <Touchable
      testID={testID}
      disabled={isDisabled}
      repeats={repeats}
      {...(isOn !== undefined && toggledProps(isOn))}
      onPress={() => onPress()}
      style={[
        styles.tool,
        isPill ? styles.pill : { minHeight: height },
        isFolded && styles.inRow,
        isLargeText && styles.roomy,
        isOn && (isMode ? styles.filled : styles.ticked),
      ]}
    >
      <Icon name={isTicked ? 'check' : icon} size={isFolded || isPill ? 20 : 24} tone={tone} />
      <Label variant="tiny" tone={isOn ? tone : 'muted'} maxSize={labelSize} isCentered>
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
    borderRadius: RADIUS - 2,
    borderWidth: 1,
    borderColor: colors.line,
  },
  pill: { flexBasis: 0, borderRadius: TOUCH_TARGET / 2 },
  inRow: { flexShrink: 1 },
  roomy: { flexBasis: 'auto', padding: SPACE.xs, paddingHorizontal: SPACE.sm },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  ticked: { backgroundColor: colors.selected, borderColor: colors.selected },
}));

export default memo(Tool);
