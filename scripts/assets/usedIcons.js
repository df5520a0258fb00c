import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { keyedBy } from '../../utils/collections.js';

export const ICON_LIBRARY =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.includes('__tests__'))
    .map((path) => readFileSync(join(folder, path), 'utf8'));

/** By name, the code point of each icon that a screen or a component has in quotes. */
export const usedIcons = () => {
  const all = JSON.parse(readFileSync(`${ICON_LIBRARY}/glyphmaps/MaterialCommunityIcons.json`));
  const code = ['components', 'screens'].flatMap(sourcesIn).join('\n');
  const quoted = code.match(/(?<=['"])[a-z0-9-]+(?=['"])/g);
  return keyedBy(quoted.filter((name) => Object.hasOwn(all, name)).sort(), (name) => all[name]);
};
