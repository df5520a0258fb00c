import { readFileSync } from 'node:fs';
import { PALETTES, themeInForce } from '../palettes.js';

const PAGES = ['pageTop', 'pageBottom', 'surface'];
const CELLS = ['surface', 'selected', 'peer', 'sameDigit', 'guide'];

// Each text colour, with every background that it can be drawn on.
const BACKGROUNDS = {
  ink: [...PAGES, ...CELLS],
  entry: CELLS,
  note: CELLS,
  wrong: [...PAGES, ...CELLS],
  muted: PAGES,
  accent: PAGES,
  streak: PAGES,
  done: PAGES,
  violet: PAGES,
  onFill: ['accent', 'entry', 'wrong', 'streak', 'done', 'violet', 'muted'],
};

const luminanceOf = (hex) => {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrastOf = (...colours) => {
  const [darker, lighter] = colours.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

describe.each(Object.entries(PALETTES))('%s', (name, colors) => {
  test('holds every text colour to WCAG AA on each of its backgrounds', () => {
    const faint = Object.entries(BACKGROUNDS).flatMap(([text, backgrounds]) =>
      backgrounds
        .filter((background) => contrastOf(colors[text], colors[background]) < 4.5)
        .map((background) => `${text} on ${background}`),
    );
    expect(faint).toEqual([]);
  });

  test('is the colour of the web page before the app has loaded', () => {
    const selector = name === 'warmLight' ? 'html' : `html[data-theme='${name}']`;
    expect(readFileSync('public/index.html', 'utf8').replace(/\s+/g, ' ')).toContain(
      `${selector} { background: ${colors.pageTop.toLowerCase()}; }`,
    );
  });
});

test('a Premium theme falls back to warm light without Premium, as does an unknown one', () => {
  expect(themeInForce('twilight', true)).toBe('twilight');
  expect(themeInForce('twilight', false)).toBe('warmLight');
  expect(themeInForce('calmDark', false)).toBe('calmDark');
  expect(themeInForce('constructor', true)).toBe('warmLight');
});

test('the theme follows the device until the player chooses one', () => {
  expect(themeInForce(null, false, true)).toBe('calmDark');
  expect(themeInForce(null, false, false)).toBe('warmLight');
  expect(themeInForce('warmLight', false, true)).toBe('warmLight');
});
