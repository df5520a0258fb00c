// The app's mark as SVG: one Sudoku box, with the streak's flame in its middle cell.
const ACCENT = '#3F5A85';
const CREAM = '#FBF5EA';
const AMBER = '#FBDF9A';
const STREAK = '#A84B06';
const NAVY = '#2A3F63';
const EMPTY_TILE = '#6480AD';

const CANVAS = 1024;
const TILE = 300;
const GAP = 30;
const BOX = 3 * TILE + 2 * GAP;
const CORNER = 62;
const EDGE_DEPTH = 14;

const FLAME = 'flame';
const CELLS = [5, null, 3, null, FLAME, null, 2, null, 9];

// Drawn in a tile's own coordinates. The inner tongue is open at the foot, so one colour suffices.
const FLAME_PATH = `M141 30 C180 48 203 82 199 126 C209 120 216 110 219 98 C233 119 241 145 241 173
  C241 219 214 252 176 262 C188 253 194 241 193 226 C191 197 164 186 156 156 C130 174 108 196 107 225
  C107 241 113 253 125 262 C86 252 59 219 59 175 C59 108 139 94 141 30 Z`;

const tile = (fill, drop = 0) =>
  `<rect y="${drop}" width="${TILE}" height="${TILE}" rx="${CORNER}" fill="${fill}"/>`;

const digit = (value, fill) =>
  `<text x="${TILE / 2}" y="234" font-family="Inter" font-size="232" text-anchor="middle"
    fill="${fill}">${value}</text>`;

const flame = (fill) => `<path d="${FLAME_PATH}" fill="${fill}"/>`;

const colourCell = (content) => {
  if (content === null) return tile(EMPTY_TILE);
  const face = content === FLAME ? tile(AMBER) + flame(STREAK) : tile(CREAM) + digit(content, NAVY);
  return tile(NAVY, EDGE_DEPTH) + face;
};

// In a mask, white is kept, black is cut out and grey is see-through.
const stencilCell = (content) => {
  if (content === null) return tile('#555');
  return tile('white') + (content === FLAME ? flame('black') : digit(content, 'black'));
};

const box = (drawCell, width) => {
  const margin = (CANVAS - width) / 2;
  const cells = CELLS.map((content, index) => {
    const x = (index % 3) * (TILE + GAP);
    const y = Math.floor(index / 3) * (TILE + GAP);
    return `<g transform="translate(${x} ${y})">${drawCell(content)}</g>`;
  });
  return `<g transform="translate(${margin} ${margin}) scale(${width / BOX})">${cells.join('')}</g>`;
};

const ground = (attributes) => `<rect width="${CANVAS}" height="${CANVAS}" ${attributes}/>`;

const svg = (...layers) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}">${layers.join('')}</svg>`;

// Android promises to show only a circle 66/108 of the canvas wide; the box's corners fit in it.
const SAFE_ZONE_WIDTH = 450;

export const storeIcon = svg(ground(`fill="${ACCENT}"`), box(colourCell, 800));

export const adaptiveIcon = svg(box(colourCell, SAFE_ZONE_WIDTH));

export const monochromeIcon = svg(
  `<mask id="stencil">${box(stencilCell, SAFE_ZONE_WIDTH)}</mask>`,
  ground('fill="white" mask="url(#stencil)"'),
);

// An installed web app is promised a circle 80% of the canvas wide.
export const maskableIcon = svg(ground(`fill="${ACCENT}"`), box(colourCell, 590));

export const splashIcon = svg(box(colourCell, 960));

export const favicon = svg(ground(`fill="${ACCENT}" rx="200"`), box(colourCell, 896));
