import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremiumLocked } from '../../contexts/PremiumContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { firstUnsolved } from '../../games/campaign/levels.js';
import { levelBefore, parseLevelRef } from '../../games/campaign/packs.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import IconButton from '../IconButton.js';
import HubCard from './HubCard.js';

const CampaignCard = ({ onPress }) => {
  const { t } = useLocale();
  const openBoard = useOpenBoard();
  const next = firstUnsolved(useSaved('levels'));
  const isLocked = useIsPremiumLocked(next);

  const describe = () => {
    if (!next) return t('home.campaignDone');
    if (isLocked) return t('home.campaignLocked', parseLevelRef(next));
    return levelBefore(next)
      ? t('home.campaignContinue', parseLevelRef(next))
      : t('home.campaignStart');
  };

  return (
    <HubCard
      testID="home-campaign"
      icon="flag-variant"
      tone="accent"
      title={t('modes.campaign')}
      line={describe()}
      onPress={onPress}
      action={
        next && (
          <IconButton
            testID="home-continue"
            icon={isLocked ? 'lock' : 'play'}
            label={describe()}
            onPress={() => openBoard(next)}
          />
        )
      }
    />
  );
};

export default CampaignCard;
