import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../components/Card.js';
import Chip from '../components/Chip.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import Section from '../components/Section.js';
import AdvancedStats from '../components/stats/AdvancedStats.js';
import Gauges from '../components/stats/Gauges.js';
import ModeStats from '../components/stats/ModeStats.js';
import VeiledStats from '../components/stats/VeiledStats.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useIsPremium } from '../contexts/PremiumContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { MODES } from '../games/modes.js';
import { loggedSolves } from '../games/stats/log.js';

const StatsScreen = () => {
  const { t } = useLocale();
  const profile = useSaved('profile');
  const log = useSaved('log');
  const isPremium = useIsPremium();
  // Opens on the mode that the player last solved in.
  const [shown, setShown] = useState(() => loggedSolves(log).at(-1)?.mode ?? MODES[0]);

  return (
    <Page header={<TitleBar title={t('stats.title')} />}>
      <Row wraps>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            testID={`stats-${mode}`}
            label={t(`modes.${mode}`)}
            isOn={mode === shown}
            onPress={() => setShown(mode)}
            style={styles.tab}
          />
        ))}
      </Row>
      <ModeStats mode={shown} />
      <Section title={t('stats.profile')}>
        <Card>
          <Gauges profile={profile} />
          <Label variant="small" tone="muted">
            {t('stats.profileLine')}
          </Label>
        </Card>
      </Section>
      <Section title={t('stats.advanced')}>
        {isPremium ? <AdvancedStats /> : <VeiledStats />}
      </Section>
    </Page>
  );
};

const styles = StyleSheet.create({ tab: { flexGrow: 1 } });

export default StatsScreen;
