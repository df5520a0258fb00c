import { readFileSync, writeFileSync } from 'node:fs';

const fileOf = (set) => new URL(`../../data/${set}.json`, import.meta.url);

export const readSet = (set) => JSON.parse(readFileSync(fileOf(set), 'utf8'));

/** One entry a line, so that a diff shows which boards changed. */
export function writeSet(set, entries) {
  const lines = entries.map((entry) => JSON.stringify(entry));
  writeFileSync(fileOf(set), `[\n${lines.join(',\n')}\n]\n`);
}
