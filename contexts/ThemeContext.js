import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { styleDocument, useDeviceTextScale } from '../services/device';
import { PALETTES, themeInForce } from '../theme/palettes.js';
import { LARGE_TEXT_SCALE, MAX_TEXT_SCALE, textStyles } from '../theme/type.js';
import { useLocale } from './LocaleContext.js';
import { useIsPremium } from './PremiumContext.js';
import { useSaved } from './ProgressContext.js';

const ThemeContext = createContext(null);

/** `{ name, colors, text, textScale, isLargeText }` */
export const useTheme = () => useContext(ThemeContext);

export const ThemeProvider = ({ children }) => {
  const isDeviceDark = useColorScheme() === 'dark';
  const name = themeInForce(useSaved('settings').theme, useIsPremium(), isDeviceDark);
  const { language, direction, usesSystemFont } = useLocale();
  const textScale = Math.min(useDeviceTextScale(), MAX_TEXT_SCALE);
  const colors = PALETTES[name];

  useLayoutEffect(
    () => styleDocument({ language, direction, colors }),
    [language, direction, colors],
  );

  const theme = useMemo(
    () => ({
      name,
      colors,
      text: StyleSheet.create(textStyles(textScale, usesSystemFont)),
      textScale,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
    }),
    [name, colors, textScale, usesSystemFont],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};
