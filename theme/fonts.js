import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import createIconSet from '@expo/vector-icons/createIconSet';
import ICON_FONT from '../assets/icons/font.ttf';
import GLYPHS from '../assets/icons/glyphs.json' with { type: 'json' };
import { BOLD, REGULAR } from './type.js';

export const ICON_FAMILY = 'sudoku-icons';

/** The Material Community icons that the app uses. scripts/assets/iconFont.js picks them. */
export const IconSet = createIconSet(GLYPHS, ICON_FAMILY, ICON_FONT);

export const FONT_FILES = { [REGULAR]: Inter_400Regular, [BOLD]: Inter_700Bold, ...IconSet.font };
