import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { SCORES } from '../../games/stats/profile.js';
import Label from '../Label.js';
import Row from '../Row.js';

const SIZE = 64;
const STROKE = 6;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;
const TONES = { focus: 'accent', logic: 'violet', memory: 'done' };

/** Focus, Logic and Memory. */
const Gauges = ({ profile }) => {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <Row wraps style={styles.row}>
      {SCORES.map((score) => (
        <View key={score} accessible style={styles.gauge}>
          <View style={styles.dial}>
            <Svg width={SIZE} height={SIZE} style={styles.ring}>
              <Circle {...RING} stroke={colors.peer} />
              <Circle
                {...RING}
                stroke={colors[TONES[score]]}
                strokeDasharray={[(LENGTH * profile[score]) / 100, LENGTH]}
              />
            </Svg>
            <Label testID={`gauge-${score}`} variant="title" maxSize={24}>
              {profile[score]}
            </Label>
          </View>
          <Label variant="small" tone="muted" isCentered>
            {t(`stats.scores.${score}`)}
          </Label>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  gauge: { flexGrow: 1, alignItems: 'center', minWidth: 76, maxWidth: '100%' },
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default Gauges;
