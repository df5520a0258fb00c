import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles.js';
import Icon from '../Icon.js';
import Label from '../Label.js';

const TONES = {
  completed: 'onFill',
  late: 'ink',
  inProgress: 'accent',
  today: 'accent',
  missed: 'ink',
  future: 'muted',
};

/** Each status has its own shape: a disc, a square, a dashed, thick or thin ring, or none. */
const DayMark = ({ status, day, hasTick, size = 36 }) => {
  const styles = useStyles();
  const tone = TONES[status];
  const isBold = !['missed', 'future'].includes(status);
  const borderRadius = size / (status === 'late' ? 4 : 2);

  return (
    <View style={[styles.mark, styles[status], { width: size, height: size, borderRadius }]}>
      {hasTick && <Icon name="check" size={18} tone={tone} />}
      {!hasTick && day && (
        <Label variant={isBold ? 'value' : 'small'} tone={tone} maxSize={20}>
          {day}
        </Label>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  mark: { alignItems: 'center', justifyContent: 'center' },
  completed: { backgroundColor: colors.done },
  late: {
    borderWidth: 1,
    borderColor: colors.done,
    backgroundColor: colors.guide,
  },
  inProgress: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  today: { borderWidth: 3, borderColor: colors.accent },
  missed: { borderWidth: 1, borderColor: colors.muted },
}));

export default DayMark;
