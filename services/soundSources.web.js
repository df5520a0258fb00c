// Part of the bundle, so that a page that has shown Home needs the network no more.
import DATA_URLS from '../assets/sounds/dataUrls.json' with { type: 'json' };
import { keyedBy } from '../utils/collections.js';

export default keyedBy(Object.keys(DATA_URLS), (name) => ({ uri: DATA_URLS[name] }));
