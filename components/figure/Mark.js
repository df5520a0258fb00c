import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { MARK_RADIUS as R, markCentre } from './geometry.js';
import Glyph from './Glyph.js';

const INKS = { plain: 'note', circle: 'onFill', square: 'onFill', struck: 'wrong', gone: 'note' };

/** One candidate. Each look has its own shape, so none depends on colour. */
const Mark = ({ cell, digit, look, wasCircle }) => {
  const { colors } = useTheme();
  const { x, y } = markCentre(cell, digit);
  const ink = colors[INKS[look]];
  const isBold = look !== 'plain' && look !== 'gone';

  return (
    <>
      {look === 'circle' && <Circle cx={x} cy={y} r={R} fill={colors.streak} />}
      {look === 'square' && (
        <Rect x={x - 6} y={y - 6} width={12} height={12} rx={1} fill={colors.accent} />
      )}
      {wasCircle && <Circle cx={x} cy={y} r={R} fill={colors.surface} stroke={ink} />}
      <Glyph x={x} y={y} size={11} color={ink} isBold={isBold}>
        {digit}
      </Glyph>
      {(look === 'struck' || look === 'gone') && (
        <Path d={`M${x - R} ${y + R}L${x + R} ${y - R}`} stroke={ink} strokeWidth={1.1} />
      )}
    </>
  );
};

export default Mark;
