import { readFileSync, writeFileSync } from 'node:fs';
import { textOfSet } from './released.js';

const fileOf = (set) => new URL(`../../data/${set}.json`, import.meta.url);

export const readSet = (set) => JSON.parse(readFileSync(fileOf(set), 'utf8'));

export const writeSet = (set, entries) => writeFileSync(fileOf(set), textOfSet(entries));
