import { keyedBy } from '../utils/collections.js';

/** Data URLs, because an audio element asks for byte ranges, which the offline cache cannot give. */
export const loadSoundSources = async () => {
  const { default: urls } = await import('../assets/sounds/dataUrls.json');
  return keyedBy(Object.keys(urls), (name) => ({ uri: urls[name] }));
};
