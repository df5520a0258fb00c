import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { cellKind, positionOf } from '../../games/sudoku/board.js';
import { CELL, INSET, SIDE, cellCentre, cellCorner, linkPath } from './geometry.js';
import Glyph from './Glyph.js';
import GridLines from './GridLines.js';
import Mark from './Mark.js';

const INKS = { given: 'ink', entry: 'entry', wrong: 'wrong' };

/** Draws a hint's or a lesson's figure. */
const Figure = ({ figure, puzzle, size }) => {
  const { board, shades, marks, links, isOneDigit, focus } = figure;
  const { colors } = useTheme();
  const { t } = useLocale();
  const cells = focus.map((cell) => t('spoken.position', positionOf(cell))).join('; ');

  const renderDigit = (digit, cell) => {
    const kind = cellKind(board, puzzle, cell);
    return (
      kind !== 'empty' && (
        <Glyph
          key={cell}
          {...cellCentre(cell)}
          size={24}
          color={colors[INKS[kind]]}
          isBold={kind === 'given'}
        >
          {digit}
        </Glyph>
      )
    );
  };

  return (
    <View
      testID="figure"
      accessible
      role="img"
      aria-label={cells ? t('spoken.figureCells', { cells }) : t('spoken.figure')}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`}>
        <Rect width={SIDE} height={SIDE} fill={colors.surface} />
        {Object.entries(shades).map(([cell, shade]) => (
          <Rect key={cell} {...cellCorner(cell)} width={CELL} height={CELL} fill={colors[shade]} />
        ))}
        <GridLines cellSize={CELL} inset={INSET} />
        {[...board].map(renderDigit)}
        {links.length > 0 && (
          <Path
            d={links.map((link) => linkPath(link, isOneDigit)).join('')}
            fill="none"
            stroke={colors.violet}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {marks.map((mark) => (
          <Mark key={`${mark.cell}-${mark.digit}`} {...mark} hasCellToItself={isOneDigit} />
        ))}
      </Svg>
    </View>
  );
};

export default memo(Figure);
