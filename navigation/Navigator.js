import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ArrivalProvider } from '../contexts/ArrivalContext.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { FrozenGames } from '../contexts/ProgressContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import useReducedMotion from '../hooks/useReducedMotion.js';
import HomeScreen from '../screens/HomeScreen.js';
import { prepareForOffline } from '../services/offline';
import AddressedBoard from './AddressedBoard.js';
import LaterScreen, { fetchLaterScreens } from './LaterScreen.js';
import { LINKING } from './linking.js';

const Stack = createNativeStackNavigator();

const LATER_SCREENS = [
  'Calendar',
  'Campaign',
  'Endless',
  'Board',
  'Lesson',
  'Stats',
  'Premium',
  'Settings',
];

// A finger that slides over the grid, or turns a lesson's card, must not leave the screen.
const WITHOUT_BACK_SWIPE = ['Board', 'Lesson'];

// Home and the Calendar stay mounted under the Board, where nobody sees them follow each move.
const FrozenWhenCovered = ({ children }) => (
  <FrozenGames isFrozen={!useIsFocused()}>{children}</FrozenGames>
);

const screenLayout = ({ route, navigation, children }) => (
  <ArrivalProvider>
    <FrozenWhenCovered>
      <AddressedBoard route={route} navigation={navigation}>
        {children}
      </AddressedBoard>
    </FrozenWhenCovered>
  </ArrivalProvider>
);

const fetchTheRest = () => {
  fetchLaterScreens();
  prepareForOffline();
};

const AT_HOME = { routes: [{ name: 'Home' }] };

/** It starts at the browser's address, unless it `startsAtHome`. */
const Navigator = ({ startsAtHome }) => {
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
      linking={LINKING}
      initialState={startsAtHome ? AT_HOME : undefined}
      onReady={fetchTheRest}
      theme={theme}
      direction={direction}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        {LATER_SCREENS.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={LaterScreen}
            options={{ gestureEnabled: !WITHOUT_BACK_SWIPE.includes(name) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
