import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremium } from '../../contexts/PremiumContext.js';
import { needsPremium, refAfter } from '../../games/modes.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import { monthOf } from '../../utils/dates.js';
import Button from '../Button.js';

const LABELS = {
  daily: 'result.toCalendar',
  campaign: 'result.nextLevel',
  endless: 'result.nextStage',
};

/** The way on from a solved board. */
const ContinueButton = ({ game: { mode, ref }, testID }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openBoard = useOpenBoard();
  const next = refAfter(ref);
  const isLocked = !useIsPremium() && next && needsPremium(next);
  const isCampaignOver = mode === 'campaign' && !next;

  const goOn = () => {
    if (next) openBoard(next);
    else if (isCampaignOver) navigation.popTo('Campaign');
    else navigation.popTo('Calendar', { month: monthOf(ref) });
  };

  return (
    <Button
      testID={testID}
      isPrimary
      icon={isLocked && 'lock'}
      label={t(isCampaignOver ? 'common.done' : LABELS[mode])}
      onPress={goOn}
    />
  );
};

export default ContinueButton;
