import { useState } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import { useProgressStore, useSaveStatus } from '../contexts/ProgressContext.js';
import Button from './Button.js';
import Trouble from './Trouble.js';

/** If a launch could not load everything, Home would show progress as lost, so this comes first. */
const ReadGate = ({ children }) => {
  const { t } = useLocale();
  const store = useProgressStore();
  const { readProblem } = useSaveStatus();
  const [isPassed, setIsPassed] = useState(!readProblem);
  if (!isPassed && !readProblem) setIsPassed(true);
  if (isPassed) return children;

  const playOn = (
    <Button testID="read-play-on" label={t('trouble.playOn')} onPress={() => setIsPassed(true)} />
  );
  return readProblem === 'newer' ? (
    <Trouble title={t('trouble.newerTitle')} body={t('trouble.newerBody')}>
      {playOn}
    </Trouble>
  ) : (
    <Trouble title={t('trouble.unreadTitle')} body={t('trouble.unreadBody')}>
      <Button testID="read-retry" isPrimary label={t('trouble.tryAgain')} onPress={store.retry} />
      {playOn}
    </Trouble>
  );
};

export default ReadGate;
