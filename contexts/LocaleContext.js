import { createContext, useContext, useMemo, useState } from 'react';
import { chooseLanguage } from '../locales/languages.js';
import { TEXTS } from '../locales/texts';
import { createTranslator } from '../locales/translator.js';
import { deviceLanguageTags } from '../services/device';
import { useClock } from './ClockContext.js';
import { useSaved } from './ProgressContext.js';
import usePiece from './usePiece.js';

const LocaleContext = createContext(null);
const FailureContext = createContext(null);

/** `t`, the date formats, and the language's tag and direction. */
export const useLocale = () => useContext(LocaleContext);

/** Null, or `{ retry }` when a browser could not fetch the player's language. */
export const useLanguageFailure = () => useContext(FailureContext);

export const LocaleProvider = ({ children }) => {
  // Asks again on waking: Android can change the language with no restart.
  useClock();
  const deviceTags = deviceLanguageTags();
  const wanted = chooseLanguage(useSaved('settings').language, deviceTags);
  const { value: texts, failure } = usePiece(TEXTS[wanted]);

  // The last language stays until the next has arrived. At launch, nothing is shown until then.
  const [arrived, setArrived] = useState(texts && wanted);
  if (texts && arrived !== wanted) setArrived(wanted);
  if (failure && !arrived) setArrived('en');

  const [deviceTag] = deviceTags;
  const translator = useMemo(
    () => arrived && createTranslator(arrived, deviceTag),
    [arrived, deviceTag],
  );
  if (!translator) return null;

  return (
    <FailureContext value={failure}>
      <LocaleContext value={translator}>{children}</LocaleContext>
    </FailureContext>
  );
};
