// Cuts the Material Community font, of over 7,000 icons, down to those that the app names.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { ICON_LIBRARY, usedIcons } from './usedIcons.js';

const glyphs = usedIcons();
const font = await subsetFont(
  readFileSync(`${ICON_LIBRARY}/Fonts/MaterialCommunityIcons.ttf`),
  String.fromCodePoint(...Object.values(glyphs)),
  // iOS registers a font under its PostScript name, which is name 6.
  { targetFormat: 'sfnt', preserveNameIds: [6] },
);

writeFileSync('assets/icons/glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
writeFileSync('assets/icons/font.ttf', font);
console.log(`assets/icons/: ${Object.keys(glyphs).length} icons in ${font.length} bytes`);
