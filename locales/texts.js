// Each language's texts, as a piece (see utils/piece.js). A phone has them all at hand, and
// evaluates only those that are asked for.
export const TEXTS = {
  en: { get: () => require('./en.json') },
  es: { get: () => require('./es.json') },
  'pt-BR': { get: () => require('./pt-BR.json') },
  fr: { get: () => require('./fr.json') },
  de: { get: () => require('./de.json') },
  it: { get: () => require('./it.json') },
  nl: { get: () => require('./nl.json') },
  pl: { get: () => require('./pl.json') },
  ru: { get: () => require('./ru.json') },
  uk: { get: () => require('./uk.json') },
  tr: { get: () => require('./tr.json') },
  id: { get: () => require('./id.json') },
  hi: { get: () => require('./hi.json') },
  ja: { get: () => require('./ja.json') },
  ko: { get: () => require('./ko.json') },
  'zh-Hans': { get: () => require('./zh-Hans.json') },
  'zh-Hant': { get: () => require('./zh-Hant.json') },
  ar: { get: () => require('./ar.json') },
  he: { get: () => require('./he.json') },
  fa: { get: () => require('./fa.json') },
};
