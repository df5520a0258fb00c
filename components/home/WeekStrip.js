import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import useDayStatus from '../../hooks/useDayStatus.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { SPACE } from '../../theme/spacing.js';
import { datesEndingOn } from '../../utils/dates.js';
import Day from '../calendar/Day.js';

const WeekStrip = ({ today }) => {
  const statusOf = useDayStatus();
  const openBoard = useOpenBoard();
  const dates = useMemo(() => datesEndingOn(today, 7), [today]);

  return (
    <View style={styles.week}>
      {dates.map((date) => (
        <Day
          key={date}
          isInWeek
          date={date}
          today={today}
          status={statusOf(date)}
          onOpen={openBoard}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ week: { flexDirection: 'row', marginHorizontal: -SPACE.md } });

export default WeekStrip;
