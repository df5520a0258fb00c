import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { TIERS } from '../../games/campaign/packs.js';
import { TIME_BANDS, mistakeRates, successRates } from '../../games/stats/totals.js';
import { SPACE } from '../../theme/spacing.js';
import { sum } from '../../utils/collections.js';
import Card from '../Card.js';
import Label from '../Label.js';
import LessonLink from '../LessonLink.js';
import Row from '../Row.js';
import Meter from './Meter.js';

/** With a `technique`, the label leads to its lesson. */
const MeterRow = ({ label, technique, value, share }) => (
  <View accessible={!technique}>
    <Row wraps style={styles.ends}>
      {technique ? (
        <LessonLink testID={`stats-lesson-${technique}`} technique={technique} label={label} />
      ) : (
        <Label variant="small" tone="muted">
          {label}
        </Label>
      )}
      <Label variant="value">{value}</Label>
    </Row>
    <Meter share={share} />
  </View>
);

const MeterList = ({ title, variant = 'strong', rows }) => (
  <View style={styles.list}>
    <Label variant={variant}>{title}</Label>
    {rows.map((row) => (
      <MeterRow key={row.label} {...row} />
    ))}
  </View>
);

const successRows = (totals, t) =>
  successRates(totals).map(({ technique, rate }) => ({
    technique,
    label: t(`techniques.${technique}`),
    value: t('stats.percent', { value: Math.round(rate * 100) }),
    share: rate,
  }));

const mistakeRows = (totals, t) => {
  const rates = mistakeRates(totals);
  const highest = Math.max(1, ...rates.map(({ rate }) => rate));
  return rates.map(({ mode, rate }) => {
    const [whole, tenths] = rate.toFixed(1).split('.');
    const value = t('stats.decimal', { whole, tenths });
    return { label: t(`modes.${mode}`), value, share: rate / highest };
  });
};

const timeRows = (counts, t) =>
  counts.map((count, band) => {
    const [from, to] = TIME_BANDS.slice(band);
    const label = t(to ? 'stats.timeBand' : 'stats.lastTimeBand', { from, to });
    return { label, value: count, share: count / sum(counts) };
  });

const AdvancedStats = () => {
  const { t } = useLocale();
  const totals = useSaved('totals');
  const successes = successRows(totals, t);
  const tiers = TIERS.filter((tier) => sum(totals.tiers[tier]));

  return (
    <Card testID="stats-advanced">
      {successes.length > 0 && <MeterList title={t('stats.successRate')} rows={successes} />}
      {tiers.length > 0 ? (
        <>
          <MeterList title={t('stats.mistakesPerSolve')} rows={mistakeRows(totals, t)} />
          <Label variant="strong">{t('stats.timeByTier')}</Label>
          {tiers.map((tier) => (
            <MeterList
              key={tier}
              variant="value"
              title={t(`campaign.tiers.${tier}`)}
              rows={timeRows(totals.tiers[tier], t)}
            />
          ))}
        </>
      ) : (
        <Label variant="small" tone="muted" isCentered>
          {t('stats.advancedEmpty')}
        </Label>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  ends: { justifyContent: 'space-between', rowGap: 0 },
});

export default AdvancedStats;
