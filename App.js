import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import CrashNotice from './components/CrashNotice.js';
import ErrorBoundary from './components/ErrorBoundary.js';
import LanguageGate from './components/LanguageGate.js';
import ReadGate from './components/ReadGate.js';
import Shell from './components/Shell.js';
import AppProviders from './contexts/AppProviders.js';
import useVault from './hooks/useVault.js';
import Navigator from './navigation/Navigator.js';
import { FONT_FILES } from './theme/fonts.js';

// Shell hides it, once there is a whole screen in the player's theme to show.
SplashScreen.preventAutoHideAsync();

const App = () => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { vault, openings, reopen } = useVault();
  if (!vault || !(areFontsLoaded || fontError)) return null;

  const inApp = (content) => (
    <AppProviders vault={vault}>
      <Shell>{content}</Shell>
    </AppProviders>
  );

  // The boundary is outside the providers, so that it catches a fault in the rules too.
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ErrorBoundary key={openings} fallback={(leave) => inApp(<CrashNotice onLeave={leave} />)}>
        {inApp(
          <ReadGate isWhollyRead={vault.isWhollyRead} onRetry={reopen}>
            <LanguageGate>
              <Navigator />
            </LanguageGate>
          </ReadGate>,
        )}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
};

export default App;
