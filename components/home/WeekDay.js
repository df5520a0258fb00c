import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { SPACE } from '../../theme/spacing.js';
import { dayOfMonth, weekdayOf } from '../../utils/dates.js';
import DayMark from '../calendar/DayMark.js';
import WeekdayName from '../calendar/WeekdayName.js';

const WeekDay = ({ date, status }) => {
  const { t, fullDate } = useLocale();
  return (
    <View
      testID={`week-${date}`}
      accessible
      role="img"
      aria-label={`${fullDate(date)}, ${t(`calendar.status.${status}`)}`}
      style={styles.day}
    >
      <WeekdayName weekday={weekdayOf(date)} />
      <DayMark
        status={status}
        day={dayOfMonth(date)}
        hasTick={['completed', 'late'].includes(status)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ day: { flex: 1, alignItems: 'center', gap: SPACE.xs } });

export default memo(WeekDay);
