import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';

/** Makes a hook that gives these styles in the current theme, built once for each palette. */
export const themedStyles = (stylesFor) => {
  const sheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(stylesFor(colors)));
    return sheets.get(colors);
  };
};
