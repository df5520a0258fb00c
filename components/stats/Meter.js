import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles.js';

/** A bar filled to `share`, from 0 to 1. */
const Meter = ({ share }) => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${share * 100}%` }]} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.peer },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));

export default Meter;
