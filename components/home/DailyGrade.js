import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { DIFFICULTIES, difficultyOf } from '../../games/daily/difficulty.js';
import { dailyPuzzle } from '../../games/daily/schedule.js';
import { estimateOf, paceJobs } from '../../games/stats/pace.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Touchable from '../Touchable.js';

/** The solver runs once Home is drawn, and one board to a timer, so that a tap can come between. */
const Estimate = ({ date }) => {
  const { t, duration } = useLocale();
  const log = useSaved('log');
  const dailies = useSaved('dailies');
  const [estimate, setEstimate] = useState(null);

  useEffect(() => {
    const saved = { log, dailies };
    const show = () => setEstimate(estimateOf(saved, date, dailyPuzzle(date)));
    const timers = [...paceJobs(saved, date), show].map((job) => setTimeout(job));
    return () => timers.forEach(clearTimeout);
  }, [log, dailies, date]);

  if (!estimate) return null;
  return (
    <Label testID="daily-estimate" variant="small">
      {t(estimate.isOwnPace ? 'daily.ownEstimate' : 'daily.estimate', {
        time: duration(estimate.minutes),
      })}
    </Label>
  );
};

const DifficultyBars = ({ difficulty }) => {
  const styles = useStyles();
  const level = DIFFICULTIES.indexOf(difficulty);
  return (
    <View style={styles.bars}>
      {DIFFICULTIES.map((name, bar) => (
        <View
          key={name}
          style={[styles.bar, bar <= level && styles.lit, { height: 9 + 5 * bar }]}
        />
      ))}
    </View>
  );
};

/** How hard a date's board is, and how long it should take. It opens the technique's lesson. */
const DailyGrade = ({ date }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const puzzle = dailyPuzzle(date);
  const { hardestTechnique: technique, rating } = puzzle;
  const difficulty = difficultyOf(puzzle);

  return (
    <Touchable
      testID="daily-technique"
      accessibilityHint={t('daily.opensLesson')}
      onPress={() => navigation.navigate('Lesson', { technique })}
      style={styles.grade}
    >
      {!isLargeText && <DifficultyBars difficulty={difficulty} />}
      <View style={styles.words}>
        <View style={styles.headline}>
          <Label testID="daily-difficulty" variant="strong">
            {t(`difficulty.${difficulty}`)}
          </Label>
          <Estimate date={date} />
        </View>
        <View style={styles.link}>
          <Label variant="small" tone="accent">
            {t('common.grade', { technique: t(`techniques.${technique}`), rating })}
          </Label>
          <Icon name="chevron-right" size={16} tone="accent" />
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  grade: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingStart: SPACE.md,
    borderRadius: RADIUS,
    backgroundColor: colors.pageBottom,
  },
  words: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  link: { flexDirection: 'row', alignItems: 'center' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.line },
  lit: { backgroundColor: colors.accent },
}));

export default DailyGrade;
