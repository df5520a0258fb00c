import { useLocale } from '../../contexts/LocaleContext.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Row from '../Row.js';
import GrowingStreak from './GrowingStreak.js';

/** The streak growing, or why it did not, and any badge that the solve earned. */
const DailyOutcome = ({ outcome: { verdict, streakBefore, streak, badge } }) => {
  const { t, monthAndYear } = useLocale();

  return (
    <>
      {verdict === 'counted' ? (
        <GrowingStreak from={streakBefore} to={streak} />
      ) : (
        <Label testID="result-verdict" tone="muted">
          {t(`result.verdict.${verdict}`)}
        </Label>
      )}
      {badge && (
        <Row isCentered>
          <Icon name="medal" size={32} tone="streak" />
          <Label testID="result-badge" variant="strong" tone="streak">
            {t('result.badge', { month: monthAndYear(badge) })}
          </Label>
        </Row>
      )}
    </>
  );
};

export default DailyOutcome;
