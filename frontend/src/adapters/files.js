import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} name
 * @property {string} type
 * @property {number} size
 * @property {string} [storedName] Set by `persistFile`.
 */

const QUEUE_DIRECTORY = 'queue';
const DOWNLOAD_DIRECTORY = 'downloads';
// Expo's modules write their copies of picked files to these directories of the cache.
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** iOS moves the document directory on an app update, so a stored `uri` can be outdated. */
function resolveFile({ uri, storedName }) {
  return storedName ? new File(Paths.document, QUEUE_DIRECTORY, storedName) : new File(uri);
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Returns a writable file at the relative `path`, which `clearCachedFiles` deletes. */
export function prepareDownloadFile(path) {
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY, path);
  createParentDirectory(file);
  return file;
}

export const files = {
  /** Copies a picked `LocalFile` out of the cache, which the operating system may empty. */
  async persistFile(file) {
    const storedName = randomUUID();
    const copy = resolveFile({ storedName });
    createParentDirectory(copy);
    await resolveFile(file).copy(copy);
    return { ...file, uri: copy.uri, storedName };
  },

  async deleteFile(file) {
    deleteIfExists(resolveFile(file));
  },

  /** Returns the value with which `FormData` sends `file`, or null if it no longer exists. */
  async createFormPart(file) {
    const source = resolveFile(file);
    return source.exists ? { uri: source.uri, name: file.name, type: file.type } : null;
  },

  /** Returns the URI of the download at the relative `path`. Calls `fetchData` if it is missing. */
  async loadDownload(path, fetchData) {
    const file = prepareDownloadFile(path);
    if (!file.exists) {
      const data = new Uint8Array(await fetchData());
      // A full disk must not leave a truncated file under the final name.
      const partialFile = new File(`${file.uri}.partial`);
      partialFile.write(data);
      partialFile.moveSync(file, { overwrite: true });
    }
    return file.uri;
  },

  async clearCachedFiles() {
    for (const name of [DOWNLOAD_DIRECTORY, ...PICKER_DIRECTORIES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};
