import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles.js';
import Icon from '../Icon.js';
import Label from '../Label.js';

const SIZE = 34;
const RING_SIZE = 40;
const SIZE_IN_RING = 30;

const TONES = {
  completed: 'onFill',
  late: 'ink',
  inProgress: 'accent',
  today: 'accent',
  missed: 'ink',
  future: 'muted',
};

/** Each status has its own shape: a disc, a square, a dashed or thin ring, or none. */
export const StatusShape = ({ status, size, style, children }) => {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / (status === 'late' ? 4 : 2) };
  return <View style={[styles.centered, styles[status], shape, style]}>{children}</View>;
};

/** Today has a thick ring, around whatever shape its status has. */
const DayMark = ({ status, day, isToday, hasTick }) => {
  const styles = useStyles();
  const tone = TONES[status];
  const isBold = !['missed', 'future'].includes(status);

  const shape = (
    <StatusShape
      status={status}
      size={isToday ? SIZE_IN_RING : SIZE}
      style={!isToday && styles.unringed}
    >
      {hasTick ? (
        <Icon name="check" size={18} tone={tone} />
      ) : (
        <Label variant={isBold ? 'value' : 'small'} tone={tone} maxSize={isToday ? 17 : 20}>
          {day}
        </Label>
      )}
    </StatusShape>
  );

  return isToday ? (
    <View testID="today-ring" style={[styles.centered, styles.ring]}>
      {shape}
    </View>
  ) : (
    shape
  );
};

const useStyles = themedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  unringed: { marginVertical: (RING_SIZE - SIZE) / 2 },
  completed: { backgroundColor: colors.done },
  late: { borderWidth: 1, borderColor: colors.done, backgroundColor: colors.guide },
  inProgress: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  missed: { borderWidth: 1, borderColor: colors.muted },
}));

export default DayMark;
