import { StyleSheet, View } from 'react-native';
import { useClock } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { recordOf } from '../../games/daily/records.js';
import { dailyPuzzle, isPlayableDate } from '../../games/daily/schedule.js';
import { currentStreak } from '../../games/daily/streak.js';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Label from '../Label.js';
import StreakCount from '../StreakCount.js';
import DailyButton from './DailyButton.js';
import WeekStrip from './WeekStrip.js';

const countdownKey = (isSolved, streak) => {
  if (isSolved) return 'daily.nextIn';
  return streak ? 'daily.leftForStreak' : 'daily.leftToday';
};

const DailyCard = () => {
  const { t, fullDate, duration } = useLocale();
  const { isLargeText } = useTheme();
  const { today, minutesLeft } = useClock();
  const dailies = useSaved('dailies');

  if (!isPlayableDate(today, today)) {
    return (
      <Card>
        <Label testID="daily-before-launch">{t('daily.beforeLaunch')}</Label>
      </Card>
    );
  }

  const { hardestTechnique, rating } = dailyPuzzle(today);
  const record = recordOf(dailies, today);
  const streak = currentStreak(dailies, today);

  return (
    <Card>
      <View style={[styles.top, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.words}>
          <Label variant="caption" tone="muted">
            {t('daily.caption')}
          </Label>
          <Label variant="heading">{fullDate(today)}</Label>
          <Label variant="small" tone="muted">
            {t('common.grade', { technique: t(`techniques.${hardestTechnique}`), rating })}
          </Label>
        </View>
        <View style={!isLargeText && styles.streak}>
          <StreakCount testID="home-streak" count={streak} />
        </View>
      </View>
      <WeekStrip today={today} />
      <DailyButton date={today} record={record} />
      <Label testID="daily-countdown" variant="small" tone="muted" isCentered>
        {t(countdownKey(record, streak), { time: duration(minutesLeft) })}
      </Label>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  words: { flex: 1 },
  streak: { maxWidth: '40%' },
});

export default DailyCard;
