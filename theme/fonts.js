import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import ICON_FONT from '../assets/icons/font.ttf';
import { BOLD, ICON_FAMILY, REGULAR } from './type.js';

const FILES = { [REGULAR]: Inter_400Regular, [BOLD]: Inter_700Bold, [ICON_FAMILY]: ICON_FONT };

/** Also true once they have failed to load, since the system's font will do. */
export const useAreFontsReady = () => {
  const [areLoaded, error] = useFonts(FILES);
  return areLoaded || Boolean(error);
};
