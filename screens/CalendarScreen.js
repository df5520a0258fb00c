import BadgeStrip from '../components/calendar/BadgeStrip.js';
import MonthCard from '../components/calendar/MonthCard.js';
import Card from '../components/Card.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import Scoreboard from '../components/Scoreboard.js';
import Section from '../components/Section.js';
import TitleBar from '../components/TitleBar.js';
import { useToday } from '../contexts/ClockContext.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { monthTally } from '../games/daily/records.js';
import { currentStreak } from '../games/daily/streak.js';
import { monthOf } from '../utils/dates.js';

const CalendarScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const today = useToday();
  const dailies = useSaved('dailies');
  const badges = useSaved('badges');
  const { best } = useSaved('streak');
  const month = route.params?.month ?? monthOf(today);
  const { completed, total } = monthTally(dailies, month);
  const show = (shown) => navigation.setParams({ month: shown });

  const scores = [
    {
      testID: 'calendar-streak',
      value: currentStreak(dailies, today),
      label: t('calendar.streak'),
      tone: 'streak',
    },
    { testID: 'calendar-best', value: best, label: t('calendar.best') },
    {
      testID: 'calendar-count',
      value: `${completed} / ${total}`,
      label: t(month === monthOf(today) ? 'calendar.thisMonth' : 'stats.solved'),
    },
  ];

  return (
    <Page header={<TitleBar title={t('calendar.title')} />}>
      <Card>
        <Scoreboard items={scores} />
      </Card>
      {badges.length > 0 && (
        <Section title={t('calendar.badges')}>
          {/* A new badge comes first, and the key scrolls the strip back to it. */}
          <BadgeStrip key={badges.length} badges={badges} onShow={show} />
        </Section>
      )}
      <MonthCard month={month} onShow={show} />
      {badges.length === 0 && (
        <Label variant="small" tone="muted" isCentered>
          {t('calendar.noBadges')}
        </Label>
      )}
    </Page>
  );
};

export default CalendarScreen;
