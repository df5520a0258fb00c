import { useMemo } from 'react';
import { Animated, View } from 'react-native';
import { useToday } from '../../contexts/ClockContext.js';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { isMilestone, nextMilestone } from '../../games/daily/streak.js';
import { estimateOf, minutesSaved } from '../../games/stats/pace.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import useAnimation from '../../hooks/useAnimation.js';
import useDelay from '../../hooks/useDelay.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import { clockText } from '../../utils/durations.js';
import Label from '../Label.js';
import StreakCount from '../StreakCount.js';

const GROW_MS = 700;
const SWELL = { inputRange: [0, 0.3, 0.55, 1], outputRange: [1, 1, 1.25, 1] };

/** A fresh streak swells, and turns over from yesterday's count on the way. */
const Streak = ({ date, streak, isFresh }) => {
  const { t } = useLocale();
  const today = useToday();
  const scale = useAnimation(isFresh, GROW_MS).interpolate(SWELL);
  const hasTurned = useDelay(GROW_MS * 0.45) || !isFresh;

  return (
    <>
      <Animated.View style={{ transform: [{ scale }] }}>
        <StreakCount testID="result-streak" count={hasTurned ? streak : streak - 1} />
      </Animated.View>
      {date === today && !isMilestone(streak) && (
        <Label testID="result-goal" variant="value" tone="streak" isCentered>
          {t('result.nextGoal', { days: nextMilestone(streak) })}
        </Label>
      )}
    </>
  );
};

const Time = ({ session: { game, puzzle, outcome } }) => {
  const { t, duration } = useLocale();
  const log = useSaved('log');
  const dailies = useSaved('dailies');
  const estimate = useMemo(
    () => estimateOf({ log, dailies }, game.ref, puzzle),
    [log, dailies, game.ref, puzzle],
  );
  const gain = minutesSaved(estimate, outcome.timeMs);
  const comparison = gain > 0 ? 'result.faster' : 'result.slower';

  return (
    <View accessible>
      <Label testID="result-time" variant="display" isCentered>
        {clockText(outcome.timeMs)}
      </Label>
      <Label testID="result-estimate" variant="small" tone="muted" isCentered>
        {t('result.estimate', { time: duration(estimate.minutes) })}
      </Label>
      <Label testID="result-pace" variant="value" tone={gain < 0 ? 'muted' : 'done'} isCentered>
        {gain ? t(comparison, { time: duration(Math.abs(gain)) }) : t('result.onPace')}
      </Label>
    </View>
  );
};

/** The streak and the time against its estimate, over the mistakes and hints. */
const Headline = ({ session, isFresh }) => {
  const styles = useStyles();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const { streak, mistakes, hintsUsed } = session.outcome;
  const half = !isLargeText && styles.half;

  return (
    <View style={styles.panel}>
      <View style={[styles.figures, !isLargeText && styles.row]}>
        {streak > 0 && (
          <View style={half}>
            <Streak date={session.game.ref} streak={streak} isFresh={isFresh} />
          </View>
        )}
        <View style={half}>
          <Time session={session} />
        </View>
      </View>
      {mistakes !== undefined && (
        <View style={styles.counts}>
          <Label
            testID="result-mistakes"
            variant="small"
            tone="muted"
            isCentered
            style={styles.count}
          >
            {mistakes ? t('result.mistakeCount', { count: mistakes }) : t('result.noMistakes')}
          </Label>
          <Label testID="result-hints" variant="small" tone="muted" isCentered style={styles.count}>
            {hintsUsed ? t('result.hintCount', { count: hintsUsed }) : t('result.noHints')}
          </Label>
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.pageBottom,
  },
  figures: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  count: { flexGrow: 1, minWidth: '45%' },
}));

export default Headline;
