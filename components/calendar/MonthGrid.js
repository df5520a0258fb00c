import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../contexts/ClockContext.js';
import useDayStatus from '../../hooks/useDayStatus.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { firstWeekday } from '../../services/device';
import { range } from '../../utils/collections.js';
import { weeksOfMonth } from '../../utils/dates.js';
import Day from './Day.js';
import WeekdayName from './WeekdayName.js';

const MonthGrid = ({ month }) => {
  const today = useToday();
  const statusOf = useDayStatus();
  const openBoard = useOpenBoard();
  const weekStart = useMemo(() => firstWeekday(), []);
  const weeks = useMemo(() => weeksOfMonth(month, weekStart), [month, weekStart]);

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {range(7, weekStart).map((weekday) => (
          <WeekdayName key={weekday} weekday={weekday % 7} style={styles.share} />
        ))}
      </View>
      {weeks.map((dates, week) => (
        <View key={week} style={styles.week}>
          {dates.map((date, slot) =>
            date ? (
              <Day
                key={slot}
                date={date}
                status={statusOf(date)}
                today={today}
                onOpen={openBoard}
              />
            ) : (
              <View key={slot} style={styles.share} />
            ),
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, share: { flex: 1 } });

export default MonthGrid;
