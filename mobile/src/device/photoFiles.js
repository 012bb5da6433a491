import { Directory, File, Paths } from 'expo-file-system';

// Resolved on every call: only relative file names are stored.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName) => new File(getDirectory(), fileName);

async function findUri(fileName) {
  const file = getFile(fileName);
  return file.exists ? file.uri : null;
}

export const photoFiles = {
  /** Moves a file out of the cache, which the system may purge. */
  async saveFile(cacheUri, fileName) {
    getDirectory().create({ idempotent: true });
    await new File(cacheUri).move(getFile(fileName));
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
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
