import { View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useActions, useSaved } from '../../contexts/ProgressContext.js';
import { LANGUAGES } from '../../locales/languages.js';
import RadioRow from '../RadioRow.js';
import Sheet from './Sheet.js';

const LanguageSheet = ({ onClose }) => {
  const { t } = useLocale();
  const chosen = useSaved('settings').language;
  const { changeSettings } = useActions();

  const choose = (language) => {
    changeSettings({ changes: { language } });
    onClose();
  };

  return (
    <Sheet testID="language-sheet" title={t('settings.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {[null, ...Object.keys(LANGUAGES)].map((tag) => (
          <RadioRow
            key={tag}
            testID={`language-${tag ?? 'device'}`}
            title={LANGUAGES[tag]?.name ?? t('settings.deviceLanguage')}
            isChosen={tag === chosen}
            onPress={() => choose(tag)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default LanguageSheet;
