/** Returns a MediaFileService that holds each file in memory as a data URI. */
export function createFakeMediaFiles() {
  const filesByUid = {};
  const getFiles = (uid) => (filesByUid[uid] ??= new Map());
  const getFileUri = async (uid, mediaPath) => getFiles(uid).get(mediaPath)?.uri;
  const readBase64 = async (uid, mediaPath) => (await getFileUri(uid, mediaPath))?.split(',')[1];

  return {
    getFileUri,
    readBase64,
    async importFile(uid, mediaPath, uri) {
      getFiles(uid).set(mediaPath, { uri });
    },
    async saveBytes(uid, mediaPath, bytes) {
      const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      getFiles(uid).set(mediaPath, { uri: `data:application/octet-stream;base64,${base64}` });
    },
    async retainFile(uid, mediaPath) {
      getFiles(uid).get(mediaPath).isRetained = true;
    },
    async releaseFile(uid, mediaPath) {
      delete getFiles(uid).get(mediaPath)?.isRetained;
    },
    async readBytes(uid, mediaPath) {
      const base64 = await readBase64(uid, mediaPath);
      return base64 && Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    },
    listFiles: async (uid) => [...getFiles(uid).keys()],
    async deleteFile(uid, mediaPath) {
      getFiles(uid).delete(mediaPath);
    },
    deleteAllFiles: async (uid) => getFiles(uid).clear(),
    /** Deletes the files that are not retained, as the system does when storage is low. */
    clearCache(uid) {
      filesByUid[uid] = new Map([...getFiles(uid)].filter(([, file]) => file.isRetained));
    },
  };
}
