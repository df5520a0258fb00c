import { useMemo, useState } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { techniquesUsed } from '../../engine/grading.js';
import useDelay from '../../hooks/useDelay.js';
import { clockText } from '../../utils/durations.js';
import ContinueButton from '../board/ContinueButton.js';
import { FLOURISH_MS } from '../board/Flourish.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Row from '../Row.js';
import Scoreboard from '../Scoreboard.js';
import Section from '../Section.js';
import Gauges from '../stats/Gauges.js';
import Tag from '../Tag.js';
import DailyOutcome from './DailyOutcome.js';
import Sheet from './Sheet.js';

/** Comes up once the board's flourish has played. Closing it leaves the solved grid in view. */
const ResultSheet = ({ session: { game, puzzle, outcome } }) => {
  const { t } = useLocale();
  const profile = useSaved('profile');
  const techniques = useMemo(() => techniquesUsed(puzzle.givens), [puzzle]);
  const [isClosed, setIsClosed] = useState(false);
  if (!useDelay(FLOURISH_MS) || isClosed) return null;

  const scores = [
    { testID: 'result-time', value: clockText(game.elapsedMs), label: t('board.time') },
    { testID: 'result-mistakes', value: game.mistakes, label: t('board.mistakes') },
    ...(game.hintsUsed ? [{ value: game.hintsUsed, label: t('result.hints') }] : []),
  ];

  return (
    <Sheet
      testID="result-sheet"
      title={t('result.title')}
      onClose={() => setIsClosed(true)}
      footer={<ContinueButton testID="result-continue" game={game} />}
    >
      {outcome.verdict && <DailyOutcome outcome={outcome} />}
      <Scoreboard items={scores} />
      {outcome.isBestTime && (
        <Row isCentered>
          <Icon name="trophy" tone="done" />
          <Label testID="result-best" variant="strong" tone="done">
            {t('common.bestTime')}
          </Label>
        </Row>
      )}
      <Section title={t('result.techniques')}>
        <Row wraps>
          {techniques.map((technique) => (
            <Tag
              key={technique}
              label={t(`techniques.${technique}`)}
              tint={technique === puzzle.hardestTechnique ? 'sameDigit' : 'peer'}
            />
          ))}
        </Row>
      </Section>
      {outcome.profileChanges && (
        <Section title={t('stats.profile')}>
          <Gauges profile={profile} changes={outcome.profileChanges} />
          {Object.values(outcome.profileChanges).some((change) => change < 0) && (
            <Label variant="small" tone="muted">
              {t('stats.profileLine')}
            </Label>
          )}
        </Section>
      )}
    </Sheet>
  );
};

export default ResultSheet;
