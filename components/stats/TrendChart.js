import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { SPACE } from '../../theme/spacing.js';
import Directed from '../Directed.js';
import Label from '../Label.js';
import Row from '../Row.js';

const HEIGHT = 72;
const SLOT = 10;
const FLOOR = 2;

/** A bar for each of `days`, as tall as its `field`. Time runs left to right in every language. */
const TrendChart = ({ testID, title, days, field, format, tone }) => {
  const { t, dayAndMonth } = useLocale();
  const { colors } = useTheme();
  const highest = Math.max(...days.map((day) => day[field]));
  const spoken = days
    .filter(({ solved }) => solved)
    .map((day) => `${dayAndMonth(day.date)}: ${format(day[field])}`);

  return (
    <View style={styles.chart}>
      <Row wraps style={styles.ends}>
        <Label variant="value">{title}</Label>
        <Label variant="small" tone="muted">
          {t('stats.highest', { value: format(highest) })}
        </Label>
      </Row>
      <View testID={testID} accessible role="img" aria-label={spoken.join('; ')}>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${days.length * SLOT} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          {days.map((day, slot) => {
            const height = Math.max(FLOOR, (HEIGHT * day[field]) / (highest || 1));
            return (
              <Rect
                key={day.date}
                x={slot * SLOT + 1}
                y={HEIGHT - height}
                width={SLOT - 2}
                height={height}
                rx={1}
                fill={colors[day.solved ? tone : 'line']}
              />
            );
          })}
        </Svg>
      </View>
      <Directed isLeftToRight aria-hidden style={styles.ends}>
        {[days[0], days.at(-1)].map(({ date }) => (
          <Label key={date} variant="tiny" tone="muted">
            {dayAndMonth(date)}
          </Label>
        ))}
      </Directed>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  ends: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACE.sm, rowGap: 0 },
});

export default TrendChart;
