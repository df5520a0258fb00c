// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Mail and chat apps on Android often hand a JSON file on under another type.
const JSON_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

/** Opens the share sheet. The file stays in the cache, as another app may read it long after. */
export const offerFile = async (name, text) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};

/** Resolves to the file that the player chose, with its `size` and `text()`, or to null. */
export const chooseFile = async () => {
  const { canceled, assets } = await getDocumentAsync({ type: JSON_TYPES });
  return canceled ? null : new File(assets[0].uri);
};
