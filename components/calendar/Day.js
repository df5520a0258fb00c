import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { dayOfMonth } from '../../utils/dates.js';
import Touchable from '../Touchable.js';
import DayMark from './DayMark.js';

const Day = ({ date, status, isPlayable, onOpen }) => {
  const { t, fullDate } = useLocale();
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={`${fullDate(date)}, ${t(`calendar.status.${status}`)}`}
      disabled={!isPlayable}
      onPress={() => onOpen(date)}
      style={styles.day}
    >
      <DayMark status={status} day={dayOfMonth(date)} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: { flex: 1, minWidth: 0, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});

export default memo(Day);
