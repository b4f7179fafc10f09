import { Directory, File, Paths } from 'expo-file-system';

/**
 * The photos and recordings on this device. They are in the cache directory, which the system may
 * clear. A retained file also has a copy in the document directory, until the server has it.
 *
 * @typedef {object} MediaFileService
 * @property {(uid: string, mediaPath: string, sourceUri: string) => Promise<void>} importFile
 *   Moves a temporary file into the cache.
 * @property {(uid: string, mediaPath: string, bytes: Uint8Array) => Promise<void>} saveBytes
 * @property {(uid: string, mediaPath: string) => Promise<void>} retainFile
 * @property {(uid: string, mediaPath: string) => Promise<void>} releaseFile
 * @property {(uid: string, mediaPath: string) => Promise<string | undefined>} getFileUri
 * @property {(uid: string, mediaPath: string) => Promise<string | undefined>} readBase64
 * @property {(uid: string, mediaPath: string) => Promise<Uint8Array | undefined>} readBytes
 * @property {(uid: string) => Promise<string[]>} listFiles Resolves to mediaPaths.
 * @property {(uid: string, mediaPath: string) => Promise<void>} deleteFile
 * @property {(uid: string) => Promise<void>} deleteAllFiles
 */

function getUserDirectories(uid) {
  return [Paths.cache, Paths.document].map((root) => new Directory(root, 'media', uid));
}

function getCopies(uid, mediaPath) {
  const [cached, retained] = getUserDirectories(uid).map((root) => new File(root, mediaPath));
  return { cached, retained };
}

function findCopy(uid, mediaPath) {
  return Object.values(getCopies(uid, mediaPath)).find((file) => file.exists);
}

function prepareDestination(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Deletes what a full disk leaves of `file`, as that would later be read as the whole file. */
async function writeCompleteFile(file, expectedSize, writeContent) {
  try {
    await writeContent(prepareDestination(file));
    if (file.size !== expectedSize) {
      throw new Error(`file.size must be ${expectedSize}, received ${file.size}`);
    }
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

function copyFile(source, destination) {
  return writeCompleteFile(destination, source.size, (file) => source.copy(file));
}

/** @returns {MediaFileService} */
export function createMediaFileService() {
  return {
    async importFile(uid, mediaPath, sourceUri) {
      await new File(sourceUri).move(prepareDestination(getCopies(uid, mediaPath).cached));
    },
    async saveBytes(uid, mediaPath, bytes) {
      const { cached } = getCopies(uid, mediaPath);
      await writeCompleteFile(cached, bytes.length, (file) => file.write(bytes));
    },
    async retainFile(uid, mediaPath) {
      const { cached, retained } = getCopies(uid, mediaPath);
      if (!retained.exists) await copyFile(cached, retained);
    },
    releaseFile: async (uid, mediaPath) => deleteIfExists(getCopies(uid, mediaPath).retained),
    async getFileUri(uid, mediaPath) {
      // The URI is always the cached copy's, so it stays valid when the file is released.
      const { cached, retained } = getCopies(uid, mediaPath);
      if (!cached.exists && retained.exists) await copyFile(retained, cached);
      return cached.exists ? cached.uri : undefined;
    },
    readBase64: async (uid, mediaPath) => findCopy(uid, mediaPath)?.base64(),
    readBytes: async (uid, mediaPath) => findCopy(uid, mediaPath)?.bytes(),
    async listFiles(uid) {
      const mediaPaths = getUserDirectories(uid)
        .flatMap((root) => (root.exists ? root.list() : []))
        .flatMap((directory) => directory.list().map((file) => `${directory.name}/${file.name}`));
      return [...new Set(mediaPaths)];
    },
    async deleteFile(uid, mediaPath) {
      Object.values(getCopies(uid, mediaPath)).forEach(deleteIfExists);
    },
    deleteAllFiles: async (uid) => getUserDirectories(uid).forEach(deleteIfExists),
  };
}
