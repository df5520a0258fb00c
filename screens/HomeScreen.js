import { StyleSheet } from 'react-native';
import CampaignCard from '../components/home/CampaignCard.js';
import DailyCard from '../components/home/DailyCard.js';
import HubCard from '../components/home/HubCard.js';
import IconButton from '../components/IconButton.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import { useToday } from '../contexts/ClockContext.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { monthTally } from '../games/daily/records.js';
import { RULES_LESSON } from '../games/lessons/cards.js';
import { SPACE } from '../theme/spacing.js';
import { monthOf } from '../utils/dates.js';

const HomeScreen = ({ navigation }) => {
  const { t } = useLocale();
  const tally = monthTally(useSaved('dailies'), monthOf(useToday()));
  const badgeCount = useSaved('badges').length;
  const { bestDepth } = useSaved('endless');
  const profile = useSaved('profile');
  const { seenLessons } = useSaved('settings');
  const hasNoSolves = !profile.updatedAt;

  const calendarFacts = [t('home.calendarLine', tally)];
  if (badgeCount) calendarFacts.push(t('home.badges', { count: badgeCount }));

  return (
    <Page>
      <Row style={styles.top}>
        <Label variant="display" role="heading" style={styles.name}>
          {t('appName')}
        </Label>
        <IconButton
          testID="home-settings"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <DailyCard hasNoSolves={hasNoSolves} />
      {hasNoSolves && !seenLessons.includes(RULES_LESSON) && (
        <HubCard
          testID="home-learn"
          icon="school"
          tone="entry"
          title={t('home.learn')}
          line={t('home.learnLine')}
          onPress={() => navigation.navigate('Lesson', { technique: RULES_LESSON })}
        />
      )}
      <HubCard
        testID="home-calendar"
        icon="calendar-month"
        tone="done"
        title={t('calendar.title')}
        line={calendarFacts.join(' · ')}
        onPress={() => navigation.navigate('Calendar')}
      />
      <CampaignCard onPress={() => navigation.navigate('Campaign')} />
      <HubCard
        testID="home-endless"
        icon="infinity"
        tone="violet"
        title={t('modes.endless')}
        line={t('home.endlessLine', { depth: bestDepth })}
        onPress={() => navigation.navigate('Endless')}
      />
      <HubCard
        testID="home-stats"
        icon="chart-line"
        tone="streak"
        title={t('stats.title')}
        line={t('home.profileLine', profile)}
        onPress={() => navigation.navigate('Stats')}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ top: { marginTop: SPACE.sm }, name: { flex: 1 } });

export default HomeScreen;
