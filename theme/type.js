import { keyedBy } from '../utils/collections.js';

export const REGULAR = 'Inter_400Regular';
export const BOLD = 'Inter_700Bold';

/** The Material Community icons that the app uses. scripts/assets/iconFont.js picks them. */
export const ICON_FAMILY = 'sudoku-icons';

export const MAX_TEXT_SCALE = 2;

/** From here on, rows of text stack and the Board may scroll. */
export const LARGE_TEXT_SCALE = 1.3;

// Headings are large already, and stop growing where doubled body text does.
const LARGEST_SCALED_SIZE = 32;

const VARIANTS = {
  display: { size: 28, isBold: true },
  heading: { size: 20, isBold: true },
  title: { size: 18, isBold: true },
  strong: { size: 16, isBold: true },
  body: { size: 16 },
  value: { size: 14, isBold: true },
  small: { size: 13 },
  caption: { size: 11, isBold: true },
  tiny: { size: 11 },
};

/** Scripts that Inter lacks take the system's font, and most need taller lines. */
export const textStyles = (scale, usesSystemFont) =>
  keyedBy(Object.keys(VARIANTS), (variant) => {
    const { size, isBold } = VARIANTS[variant];
    const fontSize = Math.min(size * scale, LARGEST_SCALED_SIZE);
    const face = usesSystemFont
      ? { fontWeight: isBold ? '700' : '400' }
      : { fontFamily: isBold ? BOLD : REGULAR };
    return { ...face, fontSize, lineHeight: Math.round(fontSize * (usesSystemFont ? 1.45 : 1.3)) };
  });
