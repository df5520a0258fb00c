import { StyleSheet, View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import Icon from './Icon.js';
import Label from './Label.js';

const StreakCount = ({ count, testID }) => {
  const { t } = useLocale();
  const tone = count ? 'streak' : 'muted';
  return (
    <View accessible style={styles.streak}>
      <View style={styles.row}>
        <Icon name="fire" size={30} tone={tone} />
        <Label testID={testID} variant="display" tone={tone}>
          {count}
        </Label>
      </View>
      <Label variant="small" tone="muted" isCentered>
        {t('daily.dayStreak', { count })}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  streak: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
});

export default StreakCount;
