import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremium, useIsPremiumLocked } from '../../contexts/PremiumContext.js';
import { useActions, useSaved } from '../../contexts/ProgressContext.js';
import { freeMistakesLeft } from '../../games/modes.js';
import Button from '../Button.js';
import Label from '../Label.js';
import Sheet from './Sheet.js';

/** Whether Premium has lapsed in a way that changes this game, and the player has yet to hear it. */
export const useIsLapseUntold = (game) => {
  const isLocked = useIsPremiumLocked(game.ref);
  const isPremium = useIsPremium();
  const expectsPremium = useSaved('entitlement').premium;
  const isLimitBack = expectsPremium && !isPremium && freeMistakesLeft(game) < Infinity;
  return game.state === 'active' && (isLocked || isLimitBack);
};

/** Says what a lapse means for the open board: it is locked, or its mistake limit is back. */
const LapseSheet = ({ game }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { markLapseTold } = useActions();
  const isLocked = useIsPremiumLocked(game.ref);
  const close = () => (isLocked ? navigation.goBack() : markLapseTold());

  return (
    <Sheet testID="lapse-sheet" title={t('premium.lapse.title')} onClose={close}>
      <Label tone="muted">
        {isLocked
          ? t('premium.lapse.locked')
          : t('premium.lapse.limited', { count: freeMistakesLeft(game) })}
      </Label>
      <Button
        testID="lapse-renew"
        isPrimary
        label={t('premium.renew')}
        onPress={() => navigation.navigate('Premium')}
      />
      <Button
        testID="lapse-close"
        label={t(isLocked ? 'common.back' : 'endless.keepPlaying')}
        onPress={close}
      />
    </Sheet>
  );
};

export default LapseSheet;
