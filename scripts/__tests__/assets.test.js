import { readFileSync, readdirSync } from 'node:fs';
import GLYPHS from '../../assets/icons/glyphs.json' with { type: 'json' };
import DATA_URLS from '../../assets/sounds/dataUrls.json' with { type: 'json' };
import { usedIcons } from '../assets/usedIcons.js';

test('the icon font has every icon that the code names (else run scripts/assets/iconFont.js)', () => {
  expect(usedIcons()).toHaveProperty('fire');
  expect(GLYPHS).toMatchObject(usedIcons());
});

test('the web has the same sounds as the phones', () => {
  const files = readdirSync('assets/sounds').filter((file) => file.endsWith('.wav'));
  const onPhones = files.map((file) => [
    file.replace('.wav', ''),
    `data:audio/wav;base64,${readFileSync(`assets/sounds/${file}`, 'base64')}`,
  ]);
  expect(DATA_URLS).toEqual(Object.fromEntries(onPhones));
});
