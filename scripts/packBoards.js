// Writes data/packed.json, the form in which the app ships the boards: npm run puzzles:pack
import { writeFileSync } from 'node:fs';
import { packGivens } from '../data/packing.js';
import { keyedBy } from '../utils/collections.js';
import { readSet } from './pipeline/dataFiles.js';

const packed = keyedBy(['daily', 'campaign', 'endless'], (set) => {
  const puzzles = readSet(set);
  return {
    givens: puzzles.map(({ givens }) => packGivens(givens)),
    ratings: puzzles.map(({ rating }) => rating),
  };
});

writeFileSync(new URL('../data/packed.json', import.meta.url), `${JSON.stringify(packed)}\n`);
console.log('Wrote data/packed.json.');
