import { useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { MODE_RULES } from '../../games/modes.js';
import { trendOf } from '../../games/stats/log.js';
import { clockText } from '../../utils/durations.js';
import Card from '../Card.js';
import Label from '../Label.js';
import Scoreboard from '../Scoreboard.js';
import Section from '../Section.js';
import TrendChart from './TrendChart.js';

const ModeStats = ({ mode }) => {
  const { t } = useLocale();
  const { solved, timeMs, bestTimeMs } = useSaved('totals').modes[mode];
  const days = trendOf(useSaved('log'), mode, useToday());
  const timeOrDash = (ms) => (ms === null ? '–' : clockText(ms));

  const scores = [
    { testID: 'stats-solved', value: solved, label: t('stats.solved') },
    { testID: 'stats-best', value: timeOrDash(bestTimeMs), label: t('common.bestTime') },
    {
      testID: 'stats-average',
      value: timeOrDash(solved ? timeMs / solved : null),
      label: t('stats.average'),
    },
  ];

  return (
    <Card>
      <Scoreboard items={scores} />
      {solved > 0 && MODE_RULES[mode].hasHints && (
        <Label testID="stats-hinted" variant="small" tone="muted" isCentered>
          {t('stats.hintedNoBest')}
        </Label>
      )}
      {days.some((day) => day.solved) ? (
        <Section title={t('stats.lastDays')}>
          <TrendChart
            testID="chart-solves"
            title={t('stats.solvesPerDay')}
            days={days}
            field="solved"
            format={String}
            tone="done"
          />
          <TrendChart
            testID="chart-times"
            title={t('stats.timePerDay')}
            days={days}
            field="averageMs"
            format={clockText}
            tone="accent"
          />
        </Section>
      ) : (
        <Label testID="stats-empty" variant="small" tone="muted" isCentered>
          {t(solved ? 'stats.emptyTrend' : 'stats.empty')}
        </Label>
      )}
    </Card>
  );
};

export default ModeStats;
