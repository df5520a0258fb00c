// Renders the app icons from the drawings in appIconArt.js.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../chromium.js';
import {
  adaptiveIcon,
  favicon,
  maskableIcon,
  monochromeIcon,
  splashIcon,
  storeIcon,
} from './appIconArt.js';

const ICONS = [
  // The App Store refuses an icon that has an alpha channel.
  { file: 'assets/icon.png', art: storeIcon, size: 1024, opaque: true },
  { file: 'assets/adaptive-icon.png', art: adaptiveIcon, size: 1024 },
  { file: 'assets/monochrome-icon.png', art: monochromeIcon, size: 1024 },
  { file: 'assets/splash-icon.png', art: splashIcon, size: 512 },
  { file: 'assets/favicon.png', art: favicon, size: 96 },
  { file: 'public/icons/192.png', art: storeIcon, size: 192, opaque: true },
  { file: 'public/icons/512.png', art: storeIcon, size: 512, opaque: true },
  { file: 'public/icons/maskable.png', art: maskableIcon, size: 512, opaque: true },
];

// The app's own typeface is embedded, so that the digits do not depend on installed fonts.
const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
);
const STYLE = `<style>
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')}) }
  body { margin: 0 }
  svg { display: block; text-rendering: geometricPrecision; will-change: transform }
</style>`;

const render = async (page, { art, size, opaque }) => {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(STYLE + art);
  await page.evaluate(() => document.fonts.load('1em Inter'));
  return page.screenshot({ omitBackground: !opaque });
};

const browser = await chromium.launch(chromiumOptions);
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    const png = await render(page, icon);
    writeFileSync(new URL(`../../${icon.file}`, import.meta.url), png);
    console.log(`${icon.file}: ${png.length} bytes`);
  }
} finally {
  await browser.close();
}
