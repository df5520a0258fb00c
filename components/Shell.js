import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import Directed from './Directed.js';

/** What surrounds every screen. */
const Shell = ({ children }) => {
  const { colors } = useTheme();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Directed style={styles.fill}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      {children}
    </Directed>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Shell;
