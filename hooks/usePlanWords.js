import { useLocale } from '../contexts/LocaleContext.js';
import { usePlanPhase } from '../contexts/PremiumContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import { accessUntil, paidUntil } from '../games/premium/entitlement.js';
import { dateReaderFor } from '../utils/dates.js';

const localDateAt = dateReaderFor();

const WORDS = {
  paid: { title: 'premium.active', line: 'premium.activeUntil', timeOf: paidUntil },
  unconfirmed: { title: 'premium.unconfirmed', line: 'premium.accessStops', timeOf: accessUntil },
  ended: { title: 'premium.ended', line: 'premium.accessStops', timeOf: accessUntil },
  lapsed: { title: 'premium.ended', line: 'premium.accessStopped', timeOf: accessUntil },
};

/** How the player's plan stands, as a `title` and a `line` with its date. Null if there is none. */
const usePlanWords = () => {
  const { t, dayAndMonth } = useLocale();
  const entitlement = useSaved('entitlement');
  const words = WORDS[usePlanPhase()];
  if (!words) return null;
  if (entitlement.lifetime) return { title: t(words.title), line: t('premium.products.lifetime') };

  const date = dayAndMonth(localDateAt(words.timeOf(entitlement)), { withYear: true });
  return { title: t(words.title), line: t(words.line, { date }) };
};

export default usePlanWords;
