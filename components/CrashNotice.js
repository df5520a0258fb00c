import { useLocale } from '../contexts/LocaleContext.js';
import Button from './Button.js';
import Trouble from './Trouble.js';

const CrashNotice = ({ onLeave }) => {
  const { t } = useLocale();
  return (
    <Trouble title={t('trouble.crashTitle')} body={t('trouble.crashBody')}>
      <Button testID="crash-home" isPrimary label={t('trouble.toHome')} onPress={onLeave} />
    </Trouble>
  );
};

export default CrashNotice;
