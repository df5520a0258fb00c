import { useEffect } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import { announce } from '../services/announcer';
import Label from './Label.js';

/** How the last request to the store went. */
const StoreStatus = ({ status }) => {
  const { t } = useLocale();
  const text = status && t(`premium.status.${status}`);

  useEffect(() => {
    if (text) announce(text);
  }, [text]);

  return (
    text && (
      <Label testID="store-status" tone={status === 'unavailable' ? 'wrong' : 'ink'} isCentered>
        {text}
      </Label>
    )
  );
};

export default StoreStatus;
