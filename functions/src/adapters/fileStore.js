import { getStorage } from 'firebase-admin/storage';
import { HTTP_STATUS } from '../domain/ApiError.js';

/**
 * @typedef {object} FileStore
 * @property {(path: string, bytes: Buffer, contentType: string) => Promise<void>} saveFile
 * @property {(path: string) => Promise<{ bytes: Buffer, contentType: string } | null>} readFile
 * @property {(prefix: string) => Promise<{ path: string, byteCount: number }[]>} listFiles
 * @property {(path: string) => Promise<void>} deleteFile A missing file is not an error.
 * @property {(prefix: string) => Promise<void>} deleteFiles
 */

// EUROPE-WEST2 (London), EUROPE-WEST6 (Zurich) and their dual-regions are outside the EU.
const EU_LOCATION_PATTERN =
  /^(EU|EUR4|EUROPE-(CENTRAL2|NORTH[12]|SOUTHWEST1|WEST(1|3|4|8|9|10|12)))$/i;

/**
 * Returns the adapter for a Cloud Storage bucket. It saves nothing to a bucket outside the EU.
 *
 * @returns {FileStore}
 */
export function createFileStore({ bucketName }) {
  const bucket = getStorage().bucket(bucketName);
  let location;

  async function assertEuLocation() {
    location ??= (await bucket.getMetadata())[0].location;
    if (!EU_LOCATION_PATTERN.test(location)) {
      throw new Error(`Bucket ${bucketName} must be in the EU, but its location is ${location}`);
    }
  }

  return {
    async saveFile(path, bytes, contentType) {
      await assertEuLocation();
      await bucket.file(path).save(bytes, { contentType, resumable: false });
    },
    async readFile(path) {
      const file = bucket.file(path);
      try {
        const [[{ contentType }], [bytes]] = await Promise.all([
          file.getMetadata(),
          file.download(),
        ]);
        return { bytes, contentType };
      } catch (error) {
        if (error.code === HTTP_STATUS.notFound) return null;
        throw error;
      }
    },
    async listFiles(prefix) {
      const [files] = await bucket.getFiles({ prefix });
      return files.map(({ name, metadata }) => ({ path: name, byteCount: Number(metadata.size) }));
    },
    async deleteFile(path) {
      await bucket.file(path).delete({ ignoreNotFound: true });
    },
    deleteFiles: (prefix) => bucket.deleteFiles({ prefix }),
  };
}
