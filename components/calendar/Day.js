import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { isPlayableDate } from '../../games/daily/schedule.js';
import { dayOfMonth, weekdayOf } from '../../utils/dates.js';
import TapArea from '../TapArea';
import DayMark from './DayMark.js';
import WeekdayName from './WeekdayName.js';

/** A date that opens its board. In Home's week it has its weekday's name, and a tick once solved. */
const Day = ({ date, today, status, isInWeek, onOpen }) => {
  const { t, fullDate } = useLocale();
  const isToday = date === today;

  // Not a Touchable, which would dim a future date until it could not be read.
  return (
    <TapArea
      dims
      role="button"
      testID={`${isInWeek ? 'week' : 'day'}-${date}`}
      aria-label={`${fullDate(date)}, ${t(`calendar.status.${status}`)}`}
      // The web reads only the first of these two, and phones only the second.
      aria-current={isToday ? 'date' : undefined}
      accessibilityHint={isToday && status !== 'today' ? t('calendar.status.today') : undefined}
      disabled={!isPlayableDate(date, today)}
      onPress={() => onOpen(date)}
      style={styles.day}
    >
      {isInWeek && <WeekdayName weekday={weekdayOf(date)} />}
      <DayMark
        status={status}
        day={dayOfMonth(date)}
        isToday={isToday}
        hasTick={isInWeek && ['completed', 'late'].includes(status)}
      />
    </TapArea>
  );
};

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
});

export default memo(Day);
