import { useState } from 'react';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Icon from '../components/Icon.js';
import ListRow from '../components/ListRow.js';
import LanguageSheet from '../components/modals/LanguageSheet.js';
import ResetSheet from '../components/modals/ResetSheet.js';
import Page from '../components/Page.js';
import Section from '../components/Section.js';
import LessonList from '../components/settings/LessonList.js';
import SwitchRow from '../components/settings/SwitchRow.js';
import ThemeList from '../components/settings/ThemeList.js';
import StoreStatus from '../components/StoreStatus.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useIsPremium } from '../contexts/PremiumContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import usePurchases from '../hooks/usePurchases.js';
import { LANGUAGES } from '../locales/languages.js';

const SettingsScreen = ({ navigation }) => {
  const { t } = useLocale();
  const { language } = useSaved('settings');
  const isPremium = useIsPremium();
  const { status, isWaiting, restore } = usePurchases();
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
        <ListRow
          testID="settings-premium"
          leading={<Icon name="star-outline" />}
          title={t(isPremium ? 'premium.active' : 'common.goPremium')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('Premium')}
        />
      </Card>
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
      <Section title={t('settings.library')}>
        <LessonList />
      </Section>
      <Button
        testID="settings-restore"
        label={t('premium.restore')}
        disabled={isWaiting}
        onPress={restore}
      />
      <StoreStatus status={status} />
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
