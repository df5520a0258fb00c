import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { dateFormats } from './dateFormats.js';
import { LANGUAGES } from './languages.js';
import { TEXTS } from './texts';

/** On the web, the language's texts must have arrived. */
export const createTranslator = (language, deviceTag) => {
  const { pluralizer, direction = 'ltr', usesSystemFont = false } = LANGUAGES[language];
  const i18n = new I18n({}, { locale: language, defaultLocale: language });
  // The constructor would copy every text first.
  i18n.translations = { [language]: TEXTS[language].get() };
  i18n.pluralization.register(language, pluralRule({ pluralizer, includeZero: false }));

  const t = (key, values) => i18n.t(key, values);
  return { language, direction, usesSystemFont, t, ...dateFormats(t, language, deviceTag) };
};
