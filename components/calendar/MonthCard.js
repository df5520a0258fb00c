import { StyleSheet } from 'react-native';
import { useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { LAUNCH_DATE } from '../../games/daily/schedule.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import { SPACE } from '../../theme/spacing.js';
import { monthOf, shiftMonth } from '../../utils/dates.js';
import Card from '../Card.js';
import IconButton from '../IconButton.js';
import Label from '../Label.js';
import Row from '../Row.js';
import { StatusShape } from './DayMark.js';
import MonthGrid from './MonthGrid.js';

const LEGEND = ['completed', 'late', 'inProgress', 'missed'];

const MonthCard = ({ month, onShow }) => {
  const { t, monthAndYear } = useLocale();
  const today = useToday();
  useAnnouncement(monthAndYear(month));

  return (
    <Card isFlush style={styles.card}>
      <Row>
        <IconButton
          testID="month-prev"
          isBare
          repeats
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          disabled={month <= monthOf(LAUNCH_DATE)}
          onPress={() => onShow(shiftMonth(month, -1))}
        />
        <Label testID="month-title" variant="title" isCentered style={styles.title}>
          {monthAndYear(month)}
        </Label>
        <IconButton
          testID="month-next"
          isBare
          repeats
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={month >= monthOf(today)}
          onPress={() => onShow(shiftMonth(month, 1))}
        />
      </Row>
      <MonthGrid month={month} />
      <Row aria-hidden wraps isCentered style={styles.legend}>
        {LEGEND.map((status) => (
          <Row key={status} style={styles.entry}>
            <StatusShape status={status} size={14} />
            <Label variant="tiny" tone="muted">
              {t(`calendar.status.${status}`)}
            </Label>
          </Row>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
  legend: { columnGap: SPACE.md, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  entry: { gap: SPACE.xs },
});

export default MonthCard;
