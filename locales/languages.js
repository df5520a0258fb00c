import * as plurals from 'make-plural/plurals';

const NOT_IN_INTER = { usesSystemFont: true };
const RIGHT_TO_LEFT = { usesSystemFont: true, direction: 'rtl' };

/** Each file is required on demand, so that start-up evaluates only the language in use. */
export const LANGUAGES = {
  en: { name: 'English', pluralizer: plurals.en, load: () => require('./en.json') },
  es: { name: 'Español', pluralizer: plurals.es, load: () => require('./es.json') },
  'pt-BR': {
    name: 'Português (Brasil)',
    pluralizer: plurals.pt,
    load: () => require('./pt-BR.json'),
  },
  fr: { name: 'Français', pluralizer: plurals.fr, load: () => require('./fr.json') },
  de: { name: 'Deutsch', pluralizer: plurals.de, load: () => require('./de.json') },
  it: { name: 'Italiano', pluralizer: plurals.it, load: () => require('./it.json') },
  nl: { name: 'Nederlands', pluralizer: plurals.nl, load: () => require('./nl.json') },
  pl: { name: 'Polski', pluralizer: plurals.pl, load: () => require('./pl.json') },
  ru: { name: 'Русский', pluralizer: plurals.ru, load: () => require('./ru.json') },
  uk: { name: 'Українська', pluralizer: plurals.uk, load: () => require('./uk.json') },
  tr: { name: 'Türkçe', pluralizer: plurals.tr, load: () => require('./tr.json') },
  id: { name: 'Bahasa Indonesia', pluralizer: plurals.id, load: () => require('./id.json') },
  hi: { name: 'हिन्दी', pluralizer: plurals.hi, load: () => require('./hi.json'), ...NOT_IN_INTER },
  ja: { name: '日本語', pluralizer: plurals.ja, load: () => require('./ja.json'), ...NOT_IN_INTER },
  ko: { name: '한국어', pluralizer: plurals.ko, load: () => require('./ko.json'), ...NOT_IN_INTER },
  'zh-Hans': {
    name: '简体中文',
    pluralizer: plurals.zh,
    load: () => require('./zh-Hans.json'),
    ...NOT_IN_INTER,
  },
  'zh-Hant': {
    name: '繁體中文',
    pluralizer: plurals.zh,
    load: () => require('./zh-Hant.json'),
    ...NOT_IN_INTER,
  },
  ar: {
    name: 'العربية',
    pluralizer: plurals.ar,
    load: () => require('./ar.json'),
    ...RIGHT_TO_LEFT,
  },
  he: { name: 'עברית', pluralizer: plurals.he, load: () => require('./he.json'), ...RIGHT_TO_LEFT },
  fa: { name: 'فارسی', pluralizer: plurals.fa, load: () => require('./fa.json'), ...RIGHT_TO_LEFT },
};

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

// Portuguese has one file, and Android still reports two languages by their withdrawn codes.
const ALIASES = { pt: 'pt-BR', iw: 'he', in: 'id' };

const nearestLanguage = (tag) => {
  const [base, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (base !== 'zh') return ALIASES[base] ?? base;
  const isTraditional =
    subtags.includes('hant') ||
    (!subtags.includes('hans') && subtags.some((tag) => TRADITIONAL_CHINESE_REGIONS.includes(tag)));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
};

/** The player's choice, else the first of the device's languages that we have, else English. */
export const chooseLanguage = (override, deviceTags) =>
  [override, ...deviceTags.map(nearestLanguage)].find((tag) => Object.hasOwn(LANGUAGES, tag)) ??
  'en';
