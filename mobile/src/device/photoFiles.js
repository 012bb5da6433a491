import { Directory, File, Paths } from 'expo-file-system';

// Resolved on every call: only relative file names are stored.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName) => new File(getDirectory(), fileName);

async function findUri(fileName) {
  const file = getFile(fileName);
  return file.exists ? file.uri : null;
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

export const photoFiles = {
  /** Moves a file out of the cache, which the system may purge. */
  async saveFile(cacheUri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(cacheUri).move(getFile(fileName));
  },
  /** Deletes the picker's full-size copy. A file outside the cache is the user's own, and is left alone. */
  async deleteCacheFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
  findUri,
  async createUploadPart(fileName) {
    const uri = await findUri(fileName);
    return uri && { uri, name: fileName, type: 'image/jpeg' };
  },
  async readBytes(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.bytes() : null;
  },
  deleteFile: async (fileName) => deleteIfExists(getFile(fileName)),
};
