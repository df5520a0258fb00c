import { useLocale } from '../contexts/LocaleContext.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import Label from './Label.js';

/** How the last request to the store went. */
const StoreStatus = ({ status }) => {
  const { t } = useLocale();
  const text = status && t(`premium.status.${status}`);
  useAnnouncement(text);

  return (
    text && (
      <Label testID="store-status" tone={status === 'unavailable' ? 'wrong' : 'ink'} isCentered>
        {text}
      </Label>
    )
  );
};

export default StoreStatus;
