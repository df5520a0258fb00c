import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import Directed from './Directed.js';

/** What surrounds every screen. */
const Shell = ({ children }) => {
  const barIcons = useTheme().colors.isDark ? 'light' : 'dark';

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Directed style={styles.fill}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      {children}
    </Directed>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Shell;
