import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles.js';
import Icon from '../Icon.js';
import Label from '../Label.js';

const TONES = {
  completed: 'onFill',
  inProgress: 'accent',
  today: 'accent',
  missed: 'ink',
  future: 'muted',
};

/** Each status has its own shape: a disc, a dashed, a thick or a thin ring, or none. */
const DayMark = ({ status, day, hasTick, size = 36 }) => {
  const styles = useStyles();
  const tone = TONES[status];
  const isBold = tone !== 'ink' && tone !== 'muted';

  return (
    <View style={[styles.mark, styles[status], { width: size, height: size }]}>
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
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  completed: { backgroundColor: colors.done },
  inProgress: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  today: { borderWidth: 3, borderColor: colors.accent },
  missed: { borderWidth: 1, borderColor: colors.muted },
}));

export default DayMark;
