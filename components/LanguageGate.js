import { useState } from 'react';
import { useLanguageFailure, useLocale } from '../contexts/LocaleContext.js';
import Button from './Button.js';
import Trouble from './Trouble.js';

/** When a language does not arrive, the player tries again or plays on in the one that is here. */
const LanguageGate = ({ children }) => {
  const { t } = useLocale();
  const failure = useLanguageFailure();
  const [passed, setPassed] = useState(null);
  if (!failure || failure === passed) return children;

  return (
    <Trouble title={t('trouble.languageNotLoaded')} body={t('trouble.notLoadedBody')}>
      <Button testID="load-retry" isPrimary label={t('trouble.tryAgain')} onPress={failure.retry} />
      <Button
        testID="load-play-on"
        label={t('trouble.playOn')}
        onPress={() => setPassed(failure)}
      />
    </Trouble>
  );
};

export default LanguageGate;
