// Stands in for the file system, the share sheet and the document picker.
import { basename } from 'node:path';

const CACHE = 'file:///cache/';

export const fileModules = (phone) => {
  const texts = new Map();

  class FileSystemDirectory {
    constructor(uri) {
      this.uri = uri;
    }

    validatePath() {}
  }

  class FileSystemFile extends FileSystemDirectory {
    get size() {
      return Buffer.byteLength(texts.get(this.uri));
    }

    create({ overwrite } = {}) {
      if (texts.has(this.uri) && !overwrite) throw new Error(`${this.uri} exists already.`);
      texts.set(this.uri, '');
    }

    write(text) {
      texts.set(this.uri, text);
    }

    async text() {
      return texts.get(this.uri);
    }
  }

  return {
    FileSystem: { cacheDirectory: CACHE, FileSystemDirectory, FileSystemFile },
    ExpoSharing: {
      shareAsync: async (uri) => {
        phone.sharedFiles.push({ name: basename(uri), text: texts.get(uri) });
      },
    },
    ExpoDocumentPicker: {
      getDocumentAsync: async () => {
        if (!phone.fileToPick) return { canceled: true, assets: null };
        const { name, text } = phone.fileToPick;
        const uri = `${CACHE}DocumentPicker/${name}`;
        texts.set(uri, text);
        return { canceled: false, assets: [{ name, uri }] };
      },
    },
  };
};
