import * as plurals from 'make-plural/plurals';

const NOT_IN_INTER = { usesSystemFont: true };
const RIGHT_TO_LEFT = { usesSystemFont: true, direction: 'rtl' };

// A language, by its tag:
//   name            what it calls itself
//   pluralizer      chooses the plural form for a count
//   usesSystemFont  true where Inter lacks its script
//   direction       `rtl`, or left out
export const LANGUAGES = {
  en: { name: 'English', pluralizer: plurals.en },
  es: { name: 'Español', pluralizer: plurals.es },
  'pt-BR': { name: 'Português (Brasil)', pluralizer: plurals.pt },
  fr: { name: 'Français', pluralizer: plurals.fr },
  de: { name: 'Deutsch', pluralizer: plurals.de },
  it: { name: 'Italiano', pluralizer: plurals.it },
  nl: { name: 'Nederlands', pluralizer: plurals.nl },
  pl: { name: 'Polski', pluralizer: plurals.pl },
  ru: { name: 'Русский', pluralizer: plurals.ru },
  uk: { name: 'Українська', pluralizer: plurals.uk },
  tr: { name: 'Türkçe', pluralizer: plurals.tr },
  id: { name: 'Bahasa Indonesia', pluralizer: plurals.id },
  hi: { name: 'हिन्दी', pluralizer: plurals.hi, ...NOT_IN_INTER },
  ja: { name: '日本語', pluralizer: plurals.ja, ...NOT_IN_INTER },
  ko: { name: '한국어', pluralizer: plurals.ko, ...NOT_IN_INTER },
  'zh-Hans': { name: '简体中文', pluralizer: plurals.zh, ...NOT_IN_INTER },
  'zh-Hant': { name: '繁體中文', pluralizer: plurals.zh, ...NOT_IN_INTER },
  ar: { name: 'العربية', pluralizer: plurals.ar, ...RIGHT_TO_LEFT },
  he: { name: 'עברית', pluralizer: plurals.he, ...RIGHT_TO_LEFT },
  fa: { name: 'فارسی', pluralizer: plurals.fa, ...RIGHT_TO_LEFT },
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
