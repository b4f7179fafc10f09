import { createStore } from 'zustand';

/** Returns an ExportFileService that keeps each file in `chunksByFileName` and records shares. */
export function createFakeExportFiles() {
  const store = createStore(() => ({ sharedFileNames: [] }));
  const chunksByFileName = new Map();

  return {
    store,
    chunksByFileName,
    createFile(fileName) {
      const chunks = [];
      return {
        writeBytes: (bytes) => chunks.push(bytes),
        close: () => chunksByFileName.set(fileName, chunks),
      };
    },
    async shareFile(fileName) {
      store.setState(({ sharedFileNames }) => ({
        sharedFileNames: [...sharedFileNames, fileName],
      }));
    },
    deleteAllFiles: () => chunksByFileName.clear(),
  };
}
