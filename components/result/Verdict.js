import { View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { recordOf } from '../../games/daily/records.js';
import { clockText } from '../../utils/durations.js';
import Label from '../Label.js';

/** Why a daily did not add to the streak, and what that did to it. */
const Verdict = ({ session: { game, outcome } }) => {
  const { t } = useLocale();
  const dailies = useSaved('dailies');
  const { best } = useSaved('streak');
  const { verdict, endedStreak } = outcome;
  if (!verdict || verdict === 'counted') return null;

  return (
    <View testID="result-verdict">
      {endedStreak > 0 && (
        <Label variant="strong">{t('result.streakEnded', { count: endedStreak })}</Label>
      )}
      <Label variant="small" tone="muted">
        {t(`result.verdict.${verdict}`)}
      </Label>
      {endedStreak > 0 && (
        <Label variant="value" tone="streak">
          {t('result.bestStreak', { count: best })}
        </Label>
      )}
      {verdict === 'replay' && (
        <Label variant="value">
          {t('result.firstTime', { time: clockText(recordOf(dailies, game.ref).timeMs) })}
        </Label>
      )}
    </View>
  );
};

export default Verdict;
