import { createContext, useContext, useMemo } from 'react';
import { chooseLanguage } from '../locales/languages.js';
import { createTranslator } from '../locales/translator.js';
import { deviceLanguageTags } from '../services/device';
import { useClock } from './ClockContext.js';
import { useSaved } from './ProgressContext.js';

const LocaleContext = createContext(null);

/** `t`, the date formats, and the language's tag and direction. */
export const useLocale = () => useContext(LocaleContext);

export const LocaleProvider = ({ children }) => {
  // Asks again on waking: Android can change the language with no restart.
  useClock();
  const language = chooseLanguage(useSaved('settings').language, deviceLanguageTags());
  const translator = useMemo(() => createTranslator(language), [language]);
  return <LocaleContext value={translator}>{children}</LocaleContext>;
};
