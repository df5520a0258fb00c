import { useState } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import Button from './Button.js';
import Trouble from './Trouble.js';

/** After a failed read, Home would show progress as lost when it is not, so this comes first. */
const ReadGate = ({ isWhollyRead, onRetry, children }) => {
  const { t } = useLocale();
  const [isPassed, setIsPassed] = useState(isWhollyRead);
  if (isPassed) return children;

  return (
    <Trouble title={t('trouble.unreadTitle')} body={t('trouble.unreadBody')}>
      <Button testID="read-retry" isPrimary label={t('trouble.tryAgain')} onPress={onRetry} />
      <Button testID="read-play-on" label={t('trouble.playOn')} onPress={() => setIsPassed(true)} />
    </Trouble>
  );
};

export default ReadGate;
