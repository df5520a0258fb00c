import { getDocumentAsync } from 'expo-document-picker';

// A browser may ask where to save before it reads the file.
const DOWNLOAD_LIFETIME_MS = 60_000;

export const offerFile = async (name, text) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
};

export const chooseFile = async () => {
  const { canceled, assets } = await getDocumentAsync({
    type: ['.json', 'application/json'],
    base64: false,
  });
  return canceled ? null : assets[0].file;
};
