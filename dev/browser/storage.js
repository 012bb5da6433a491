import { createStore, del, get, set } from 'idb-keyval';

const tokens = createStore('midrail-tokens', 'tokens');
const files = createStore('midrail-photos', 'photos');
const objectUrlsByFileName = new Map();

export const tokenStore = {
  readToken: async (userId) => (await get(userId, tokens)) ?? null,
  writeToken: (userId, token) => set(userId, token, tokens),
  deleteToken: (userId) => del(userId, tokens),
};

const readBlob = async (fileName) => (await get(fileName, files)) ?? null;

export const photoFiles = {
  async saveFile(cacheUri, fileName) {
    const response = await fetch(cacheUri);
    await set(fileName, await response.blob(), files);
  },
  deleteCacheFile: async (uri) => URL.revokeObjectURL(uri),
  async findUri(fileName) {
    const blob = await readBlob(fileName);
    if (!blob) return null;
    if (!objectUrlsByFileName.has(fileName)) objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
    return objectUrlsByFileName.get(fileName);
  },
  createUploadPart: readBlob,
  async readBytes(fileName) {
    const blob = await readBlob(fileName);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  deleteFile: (fileName) => del(fileName, files),
};
