import { memo, useCallback } from 'react';
import { Text } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useThumbs from '../../hooks/useThumbs.js';
import { RADIUS } from '../../theme/spacing.js';
import { REGULAR } from '../../theme/type.js';
import Touchable, { toggledProps } from '../Touchable.js';

/** A used-up digit goes flat but still works, since a note of it may need removing. */
const DigitKey = ({ digit, left, height, isFolded, isChosen, isNoting, isDisabled, onPress }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const touches = useThumbs(
    useCallback((isHeld) => onPress({ digit, asNote: isHeld }), [onPress, digit]),
  );

  return (
    <Touchable
      testID={`key-${digit}`}
      aria-label={t('spoken.key', { a: digit, count: left })}
      disabled={isDisabled}
      {...(isChosen && toggledProps(true))}
      {...touches}
      style={[
        styles.key,
        isFolded && styles.narrow,
        !left && styles.usedUp,
        isChosen && styles.chosen,
        { height },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.digit,
          isNoting && styles.noteDigit,
          !left && styles.usedUpDigit,
          isChosen && styles.onChosen,
        ]}
      >
        {digit}
      </Text>
      {left > 0 && (
        <Text
          allowFontScaling={false}
          style={[styles.left, !isFolded && styles.corner, isChosen && styles.onChosen]}
        >
          {left}
        </Text>
      )}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS - 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  narrow: { minWidth: 0 },
  usedUp: { backgroundColor: 'transparent', borderStyle: 'dashed', boxShadow: 'none' },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  onChosen: { color: colors.onFill },
  digit: { fontFamily: REGULAR, fontSize: 26, lineHeight: 29, color: colors.entry },
  noteDigit: { fontSize: 17, color: colors.note },
  usedUpDigit: { color: colors.muted },
  left: { fontFamily: REGULAR, fontSize: 11, lineHeight: 12, color: colors.muted },
  corner: { position: 'absolute', top: 4, end: 6 },
}));

export default memo(DigitKey);
