import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { SPACE, TOUCH_TARGET } from '../theme/spacing.js';
import IconButton from './IconButton.js';
import Label from './Label.js';

/** `note` goes under the title, and `action` opposite the way back. */
const TitleBar = ({ title, variant = 'title', note, action }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isLargeText } = useTheme();

  return (
    <View style={styles.bar}>
      <IconButton
        testID="back"
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.middle}>
        <Label variant={variant} role="heading" isCentered={!isLargeText}>
          {title}
        </Label>
        {note}
      </View>
      {action ?? (!isLargeText && <View style={styles.balance} />)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  middle: { flex: 1 },
  balance: { width: TOUCH_TARGET },
});

export default TitleBar;
