import { StyleSheet, View } from 'react-native';
import { useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { difficultyOf } from '../../games/daily/difficulty.js';
import { dailyPuzzle } from '../../games/daily/schedule.js';
import { SCORES } from '../../games/stats/profile.js';
import { SPACE } from '../../theme/spacing.js';
import { shiftDate } from '../../utils/dates.js';
import { leftToRight } from '../../utils/text.js';
import Label from '../Label.js';
import Row from '../Row.js';

const signed = (change) =>
  leftToRight(`${['−', '±', '+'][Math.sign(change) + 1]}${Math.abs(change)}`);

/** Only a gain stands out: careful notes lower Memory, and that is no fault. */
const ProfileChanges = ({ changes }) => {
  const { t } = useLocale();

  return (
    <Row wraps isCentered style={styles.changes}>
      {SCORES.map((score) => (
        <Row key={score} accessible style={styles.change}>
          <Label variant="small" tone="muted">
            {t(`stats.scores.${score}`)}
          </Label>
          <Label
            testID={`change-${score}`}
            variant="small"
            tone={changes[score] > 0 ? 'done' : 'muted'}
          >
            {signed(changes[score])}
          </Label>
        </Row>
      ))}
    </Row>
  );
};

const Tomorrow = ({ today }) => {
  const { t } = useLocale();
  const puzzle = dailyPuzzle(shiftDate(today, 1));

  return (
    <Label testID="result-tomorrow" variant="small" isCentered>
      {t('result.tomorrow', {
        difficulty: t(`difficulty.${difficultyOf(puzzle)}`),
        technique: t(`techniques.${puzzle.hardestTechnique}`),
      })}
    </Label>
  );
};

/** How the profile moved and, after today's board, what tomorrow brings. */
const Footnotes = ({ session: { game, outcome } }) => {
  const today = useToday();
  if (!outcome.profileChanges && game.ref !== today) return null;

  return (
    <View style={styles.notes}>
      {outcome.profileChanges && <ProfileChanges changes={outcome.profileChanges} />}
      {game.ref === today && <Tomorrow today={today} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: { gap: SPACE.xs },
  changes: { rowGap: 0, columnGap: SPACE.lg },
  change: { gap: SPACE.xs },
});

export default Footnotes;
