import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} ExportFileService
 * @property {(fileName: string) => { writeBytes: (bytes: Uint8Array) => void, close: () => void }} createFile
 * @property {(fileName: string) => Promise<void>} shareFile Opens the system's share sheet.
 * @property {() => void} deleteAllFiles
 */

/** @returns {ExportFileService} */
export function createExportFileService() {
  const directory = new Directory(Paths.cache, 'exports');

  return {
    createFile(fileName) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      return file.open(FileMode.WriteOnly);
    },
    shareFile: (fileName) =>
      shareAsync(new File(directory, fileName).uri, {
        mimeType: 'application/zip',
        UTI: 'public.zip-archive',
      }),
    deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
