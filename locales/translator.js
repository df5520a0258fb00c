import { I18n, useMakePlural as pluralRule } from 'i18n-js';
import { dateFormats } from './dateFormats.js';
import { LANGUAGES } from './languages.js';

export const createTranslator = (language) => {
  const { load, pluralizer, direction = 'ltr', usesSystemFont = false } = LANGUAGES[language];
  const i18n = new I18n({ [language]: load() }, { locale: language, defaultLocale: language });
  i18n.pluralization.register(language, pluralRule({ pluralizer, includeZero: false }));

  const t = (key, values) => i18n.t(key, values);
  return { language, direction, usesSystemFont, t, ...dateFormats(t) };
};
