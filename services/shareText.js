// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { Share } from 'react-native';

/** Resolves to whether the text was copied, which a browser with no share sheet does instead. */
export const shareText = async (text) => {
  await Share.share({ message: text });
  return { isCopied: false };
};
