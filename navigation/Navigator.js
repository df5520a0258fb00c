import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import useReducedMotion from '../hooks/useReducedMotion.js';
import BoardScreen from '../screens/BoardScreen.js';
import CalendarScreen from '../screens/CalendarScreen.js';
import CampaignScreen from '../screens/CampaignScreen.js';
import EndlessScreen from '../screens/EndlessScreen.js';
import HomeScreen from '../screens/HomeScreen.js';
import LessonScreen from '../screens/LessonScreen.js';
import PremiumScreen from '../screens/PremiumScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';
import StatsScreen from '../screens/StatsScreen.js';

const Stack = createNativeStackNavigator();

// A finger that slides over the grid, or turns a lesson's card, must not leave the screen.
const NO_BACK_SWIPE = { gestureEnabled: false };

const Navigator = () => {
  const { colors } = useTheme();
  const { t, direction } = useLocale();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors.isDark,
      colors: { ...DefaultTheme.colors, background: colors.pageTop },
    }),
    [colors],
  );

  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="Campaign" component={CampaignScreen} />
        <Stack.Screen name="Endless" component={EndlessScreen} />
        <Stack.Screen name="Board" component={BoardScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Lesson" component={LessonScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="Stats" component={StatsScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
