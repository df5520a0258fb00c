// A browser fetches only the language in use. English comes with the first script, so that there
// is always a language in which to say that another did not arrive.
import { keyedBy } from '../utils/collections.js';
import { createPiece } from '../utils/piece.js';
import ENGLISH from './en.json' with { type: 'json' };
import { LANGUAGES } from './languages.js';

const fetchFile = require.context('.', false, /\.json$/, 'lazy');

export const TEXTS = keyedBy(Object.keys(LANGUAGES), (language) =>
  language === 'en'
    ? { get: () => ENGLISH }
    : createPiece(async () => (await fetchFile(`./${language}.json`)).default),
);
