import { StyleSheet, View } from 'react-native';
import { useClock } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { easierDate } from '../../games/daily/difficulty.js';
import { begunGame, recordOf } from '../../games/daily/records.js';
import { dailyPuzzle, isPlayableDate } from '../../games/daily/schedule.js';
import { currentStreak } from '../../games/daily/streak.js';
import { cellsLeft } from '../../games/sudoku/board.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { SPACE } from '../../theme/spacing.js';
import { clockText } from '../../utils/durations.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Label from '../Label.js';
import StreakCount from '../StreakCount.js';
import DailyGrade from './DailyGrade.js';
import WeekStrip from './WeekStrip.js';

const PlayButton = ({ date, record }) => {
  const { t } = useLocale();
  const openBoard = useOpenBoard();
  const game = begunGame(useSaved('games'), date);

  const label = () => {
    if (record) return t('daily.solved', { time: clockText(record.timeMs) });
    if (!game) return t('daily.play');
    const count = cellsLeft(game.cells, dailyPuzzle(date));
    return t('daily.resume', { time: clockText(game.elapsedMs), count });
  };

  return (
    <Button
      testID="home-daily"
      isPrimary={!record}
      icon={record ? 'check' : 'play'}
      label={label()}
      onPress={() => openBoard(date)}
    />
  );
};

const countdownKey = (isSolved, streak) => {
  if (isSolved) return 'daily.nextIn';
  return streak ? 'daily.leftForStreak' : 'daily.leftToday';
};

const DailyCard = ({ hasNoSolves }) => {
  const { t, fullDate, duration } = useLocale();
  const { isLargeText } = useTheme();
  const { today, minutesLeft } = useClock();
  const dailies = useSaved('dailies');
  const openBoard = useOpenBoard();

  if (!isPlayableDate(today, today)) {
    return (
      <Card>
        <Label testID="daily-before-launch">{t('daily.beforeLaunch')}</Label>
      </Card>
    );
  }

  const record = recordOf(dailies, today);
  const streak = currentStreak(dailies, today);
  const monday = hasNoSolves && easierDate(today);

  return (
    <Card>
      <View style={[styles.top, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.words}>
          <Label variant="caption" tone="muted">
            {t('daily.caption')}
          </Label>
          <Label variant="heading">{fullDate(today)}</Label>
        </View>
        <View style={!isLargeText && styles.streak}>
          <StreakCount testID="home-streak" count={streak} />
        </View>
      </View>
      <WeekStrip today={today} />
      <DailyGrade date={today} />
      <PlayButton date={today} record={record} />
      {monday && (
        <Button
          testID="home-monday"
          isCompact
          label={t('daily.tryMonday')}
          onPress={() => openBoard(monday)}
        />
      )}
      <Label testID="daily-countdown" variant="small" tone="muted" isCentered>
        {t(countdownKey(record, streak), { time: duration(minutesLeft) })}
      </Label>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  streak: { maxWidth: '40%' },
});

export default DailyCard;
