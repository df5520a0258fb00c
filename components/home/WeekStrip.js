import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useDayStatus from '../../hooks/useDayStatus.js';
import { SPACE } from '../../theme/spacing.js';
import { datesEndingOn } from '../../utils/dates.js';
import WeekDay from './WeekDay.js';

const WeekStrip = ({ today }) => {
  const statusOf = useDayStatus();
  const dates = useMemo(() => datesEndingOn(today, 7), [today]);

  return (
    <View style={styles.week}>
      {dates.map((date) => (
        <WeekDay key={date} date={date} status={statusOf(date)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ week: { flexDirection: 'row', marginHorizontal: -SPACE.sm } });

export default WeekStrip;
