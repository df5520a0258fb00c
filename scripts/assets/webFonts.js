// Cuts Inter down for the web, to the scripts of the languages that use it.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { range } from '../../utils/collections.js';

const UNICODE_RANGES = {
  latin: [0x20, 0x17f],
  apostrophe: [0x2bc, 0x2bc],
  cyrillic: [0x400, 0x45f],
  ukrainianGhe: [0x490, 0x491],
  punctuation: [0x2000, 0x206f],
  currencies: [0x20a0, 0x20bf],
  numero: [0x2116, 0x2116],
  arrows: [0x2190, 0x2193],
  mathematics: [0x2212, 0x2265],
};

const characters = String.fromCodePoint(
  ...Object.values(UNICODE_RANGES).flatMap(([first, last]) => range(last - first + 1, first)),
);

for (const weight of ['400Regular', '700Bold']) {
  const font = await subsetFont(
    readFileSync(`node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
    characters,
    // Names 13 and 14 are the font's licence.
    {
      targetFormat: 'woff2',
      keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'tnum'],
      preserveNameIds: [13, 14],
    },
  );
  writeFileSync(`public/fonts/Inter_${weight}.woff2`, font);
  console.log(`public/fonts/Inter_${weight}.woff2: ${font.length} bytes`);
}
