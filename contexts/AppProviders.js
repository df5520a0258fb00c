import { ClockProvider } from './ClockContext.js';
import { LocaleProvider } from './LocaleContext.js';
import { PremiumProvider } from './PremiumContext.js';
import { ProgressProvider } from './ProgressContext.js';
import { ThemeProvider } from './ThemeContext.js';

const AppProviders = ({ store, children }) => (
  <ClockProvider>
    <ProgressProvider store={store}>
      <PremiumProvider>
        <LocaleProvider>
          <ThemeProvider>{children}</ThemeProvider>
        </LocaleProvider>
      </PremiumProvider>
    </ProgressProvider>
  </ClockProvider>
);

export default AppProviders;
