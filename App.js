import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import ErrorBoundary, { CrashNotice } from './components/ErrorBoundary.js';
import LanguageGate from './components/LanguageGate.js';
import ReadGate from './components/ReadGate.js';
import Shell from './components/Shell.js';
import AppProviders from './contexts/AppProviders.js';
import useOpenedStore from './hooks/useOpenedStore.js';
import Navigator from './navigation/Navigator.js';
import { useAreFontsReady } from './theme/fonts';

// Shell hides it, once there is a whole screen in the player's theme to show.
SplashScreen.preventAutoHideAsync();

const App = () => {
  const areFontsReady = useAreFontsReady();
  const store = useOpenedStore();
  // A browser's address would lead straight back to the screen that crashed.
  const [hasCrashed, setHasCrashed] = useState(false);
  if (!store || !areFontsReady) return null;

  const inApp = (content) => (
    <AppProviders store={store}>
      <Shell>{content}</Shell>
    </AppProviders>
  );

  const crashNotice = (leave) => {
    const goHome = () => {
      setHasCrashed(true);
      leave();
    };
    return inApp(<CrashNotice onLeave={goHome} />);
  };

  // The boundary is outside the providers, so that it catches a fault in the rules too.
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary fallback={crashNotice}>
        {inApp(
          <ReadGate>
            <LanguageGate>
              <Navigator startsAtHome={hasCrashed} />
            </LanguageGate>
          </ReadGate>,
        )}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
};

export default App;
