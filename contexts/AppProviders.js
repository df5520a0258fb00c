import { ClockProvider } from './ClockContext.js';
import { LocaleProvider } from './LocaleContext.js';
import { PremiumProvider } from './PremiumContext.js';
import { ProgressProvider } from './ProgressContext.js';
import { ThemeProvider } from './ThemeContext.js';

const AppProviders = ({ vault, children }) => (
  <ClockProvider>
    <ProgressProvider vault={vault}>
      <PremiumProvider>
        <LocaleProvider>
          <ThemeProvider>{children}</ThemeProvider>
        </LocaleProvider>
      </PremiumProvider>
    </ProgressProvider>
  </ClockProvider>
);

export default AppProviders;
