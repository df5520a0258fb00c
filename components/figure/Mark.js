import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { MARK_RADIUS as R, markPlace } from './geometry.js';
import Glyph from './Glyph.js';

const INKS = { plain: 'note', circle: 'onFill', square: 'onFill', struck: 'wrong', gone: 'note' };

// Falling to the right, since a rising stroke would lie along the stem of a 7 or a 2.
const STRIKE = 'M-5 -5L5 5';

/** One candidate. Each look has its own shape, so none depends on colour. */
const Mark = ({ cell, digit, look, wasCircle, hasCellToItself }) => {
  const { colors } = useTheme();
  const isStressed = look !== 'plain' && look !== 'gone';
  const { x, y, scale } = markPlace(cell, digit, isStressed && hasCellToItself);
  const ink = colors[INKS[look]];

  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {look === 'circle' && <Circle r={R} fill={colors.streak} />}
      {look === 'square' && (
        <Rect x={-6} y={-6} width={12} height={12} rx={1} fill={colors.accent} />
      )}
      {wasCircle && <Circle r={R} fill={colors.surface} stroke={ink} />}
      <Glyph x={0} y={0} size={11} color={ink} isBold={isStressed}>
        {digit}
      </Glyph>
      {(look === 'struck' || look === 'gone') && <Path d={STRIKE} stroke={ink} strokeWidth={1} />}
    </G>
  );
};

export default Mark;
