import { useState } from 'react';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Icon from '../components/Icon.js';
import ListRow from '../components/ListRow.js';
import LanguageSheet from '../components/modals/LanguageSheet.js';
import ResetSheet from '../components/modals/ResetSheet.js';
import Page from '../components/Page.js';
import Section from '../components/Section.js';
import BackupSection from '../components/settings/BackupSection.js';
import LessonList from '../components/settings/LessonList.js';
import PlanCard from '../components/settings/PlanCard.js';
import SwitchRow from '../components/settings/SwitchRow.js';
import ThemeList from '../components/settings/ThemeList.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { LANGUAGES } from '../locales/languages.js';

const SettingsScreen = () => {
  const { t } = useLocale();
  const { language } = useSaved('settings');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  return (
    <Page header={<TitleBar title={t('settings.title')} />}>
      <Card isFlush>
        <ListRow
          testID="settings-language"
          leading={<Icon name="translate" />}
          title={t('settings.language')}
          line={LANGUAGES[language]?.name ?? t('settings.deviceLanguage')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => setSheet('language')}
        />
      </Card>
      <PlanCard />
      <Section title={t('settings.theme')}>
        <ThemeList />
      </Section>
      <Section title={t('settings.play')}>
        <Card isFlush>
          <SwitchRow setting="sound" />
          <SwitchRow setting="haptics" />
          <SwitchRow setting="autoRemoveNotes" />
        </Card>
      </Section>
      <BackupSection />
      <Section title={t('settings.library')}>
        <LessonList />
      </Section>
      <Button
        testID="settings-reset"
        isDanger
        label={t('settings.reset')}
        onPress={() => setSheet('reset')}
      />
      {sheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {sheet === 'reset' && <ResetSheet onClose={closeSheet} />}
    </Page>
  );
};

export default SettingsScreen;
