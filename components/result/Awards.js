import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { isMilestone } from '../../games/daily/streak.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import { clockText } from '../../utils/durations.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import { MODE_VIEWS } from '../modeViews.js';
import Row from '../Row.js';

const Award = ({ testID, icon, tint, title, detail }) => {
  const { colors, isLargeText } = useTheme();

  return (
    <Row accessible style={[styles.award, { backgroundColor: colors[tint] }]}>
      {!isLargeText && <Icon name={icon} />}
      <View style={styles.words}>
        <Label testID={testID} variant="value">
          {title}
        </Label>
        {detail && <Label variant="small">{detail}</Label>}
      </View>
    </Row>
  );
};

/** A banner for each of a milestone, a month's badge and a best time. */
const Awards = ({ session }) => {
  const locale = useLocale();
  const { t, monthAndYear } = locale;
  const { streak, badge, isBestTime, bestBeforeMs } = session.outcome;

  return (
    <>
      {isMilestone(streak) && (
        <Award
          testID="result-milestone"
          icon="party-popper"
          tint="sameDigit"
          title={t('result.milestone', { count: streak })}
        />
      )}
      {badge && (
        <Award
          testID="result-badge"
          icon="medal"
          tint="sameDigit"
          title={t('result.badge', { month: monthAndYear(badge) })}
        />
      )}
      {isBestTime && (
        <Award
          testID="result-best"
          icon="trophy"
          tint="guide"
          title={t('result.bestOfKind', {
            kind: MODE_VIEWS[session.game.mode].bestKind(session, locale),
          })}
          detail={t('result.beat', { time: clockText(bestBeforeMs) })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  award: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});

export default Awards;
