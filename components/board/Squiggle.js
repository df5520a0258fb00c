import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';

/** Under a wrong digit, so that it shows without colour. */
const Squiggle = () => (
  <Svg testID="squiggle" width="100%" height="100%" viewBox="0 0 40 40" style={styles.over}>
    <Path
      d="M10 36l4-3 4 3 4-3 4 3 4-3"
      fill="none"
      stroke={useTheme().colors.wrong}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

const styles = StyleSheet.create({ over: { position: 'absolute', pointerEvents: 'none' } });

export default Squiggle;
