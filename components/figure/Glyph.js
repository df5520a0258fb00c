import { Text } from 'react-native-svg';
import { BOLD, REGULAR } from '../../theme/type.js';

// Inter's digits are this tall, as a share of the font size.
const DIGIT_HEIGHT = 0.73;

/** A digit centred on a point, for inside an Svg. */
const Glyph = ({ x, y, size, color, isBold, children }) => (
  <Text
    x={x}
    y={y + (size * DIGIT_HEIGHT) / 2}
    textAnchor="middle"
    fontSize={size}
    fontFamily={isBold ? BOLD : REGULAR}
    fill={color}
  >
    {children}
  </Text>
);

export default Glyph;
