import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { BOLD, REGULAR } from './type.js';

export const FONT_FILES = {
  [REGULAR]: Inter_400Regular,
  [BOLD]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};
