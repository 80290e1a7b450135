const QUEUE_CACHE_NAME = 'rappo.queue';

const downloadUris = new Map();

async function readResponse({ uri, storedName }) {
  return storedName ? caches.match(storedName) : fetch(uri);
}

/** Keeps queued files in the browser's Cache Storage, and downloads in memory. */
export const files = {
  async persistFile(file) {
    const storedName = `/${crypto.randomUUID()}`;
    const cache = await caches.open(QUEUE_CACHE_NAME);
    await cache.put(storedName, await readResponse(file));
    return { ...file, storedName };
  },

  async deleteFile({ storedName }) {
    const cache = await caches.open(QUEUE_CACHE_NAME);
    await cache.delete(storedName);
  },

  async createFormPart(file) {
    const response = await readResponse(file);
    return response ? new File([await response.blob()], file.name, { type: file.type }) : null;
  },

  async loadDownload(path, fetchData) {
    if (!downloadUris.has(path)) {
      downloadUris.set(path, URL.createObjectURL(new Blob([await fetchData()])));
    }
    return downloadUris.get(path);
  },

  async clearCachedFiles() {
    downloadUris.forEach((uri) => URL.revokeObjectURL(uri));
    downloadUris.clear();
  },
};
