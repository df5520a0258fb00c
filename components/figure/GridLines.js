import { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';

/** The rules of a 9×9 grid, for inside an Svg. The frame is `inset` wide, around the cells. */
const GridLines = ({ cellSize, inset }) => {
  const { colors } = useTheme();
  const side = 9 * cellSize;
  const rules = (positions, offset) =>
    positions
      .map((position) => inset + position * cellSize + offset)
      .map((at) => `M${at} ${inset}v${side}M${inset} ${at}h${side}`)
      .join('');

  // The half pixel keeps a one-pixel line sharp.
  return (
    <>
      <Path d={rules([1, 2, 4, 5, 7, 8], 0.5)} stroke={colors.line} strokeWidth={1} />
      <Path d={rules([3, 6], 0)} stroke={colors.frame} strokeWidth={2} />
      <Rect
        x={inset / 2}
        y={inset / 2}
        width={side + inset}
        height={side + inset}
        fill="none"
        stroke={colors.frame}
        strokeWidth={inset}
      />
    </>
  );
};

export default GridLines;
