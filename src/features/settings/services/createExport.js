import JSZip from 'jszip';
import { listExportFiles } from './listExportFiles';
import { splitIntoParts } from '../utils/splitIntoParts';

/** Only one part's files are in memory at a time. */
const MAX_PART_BYTES = 100_000_000;
const DOWNLOAD_CONCURRENCY = 6;
const BYTES_PER_YIELD = 1_000_000;

async function loadArchive(files, addProgress) {
  const archive = new JSZip();
  for (let index = 0; index < files.length; index += DOWNLOAD_CONCURRENCY) {
    await Promise.all(
      files
        .slice(index, index + DOWNLOAD_CONCURRENCY)
        .map(async ({ path, byteCount, loadBytes }) => {
          archive.file(path, await loadBytes());
          addProgress(byteCount);
        }),
    );
  }
  return archive;
}

function writeArchive(archive, fileHandle, addProgress) {
  // Photos and audio are already compressed.
  const stream = archive.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  let unreportedBytes = 0;

  function writeChunk(bytes) {
    fileHandle.writeBytes(bytes);
    unreportedBytes += bytes.length;
    if (unreportedBytes < BYTES_PER_YIELD) return;

    addProgress(unreportedBytes);
    unreportedBytes = 0;
    // JSZip continues through setImmediate, a microtask in React Native, which blocks rendering.
    stream.pause();
    setTimeout(() => stream.resume());
  }

  return new Promise((resolve, reject) => {
    stream.on('data', (bytes) => {
      try {
        writeChunk(bytes);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}

/**
 * Writes all of the user's data to ZIP files, and resolves to their names. Rejects if `signal` is
 * aborted. `onProgress` receives a fraction from 0 to 1.
 */
export async function createExport({ session, services, today, signal, onProgress }) {
  const { exportFiles, mediaFiles } = services;
  function throwIfCancelled() {
    if (signal.aborted) throw new Error('The export was cancelled');
  }

  exportFiles.deleteAllFiles();
  const files = await listExportFiles({ session, mediaFiles, throwIfCancelled });
  // Each byte counts twice: when it is loaded and when it is written.
  const totalBytes = 2 * files.reduce((sum, file) => sum + file.byteCount, 0);
  let completedBytes = 0;
  function addProgress(byteCount) {
    throwIfCancelled();
    completedBytes += byteCount;
    onProgress(Math.min(1, completedBytes / totalBytes));
  }

  const parts = splitIntoParts(files, MAX_PART_BYTES);
  const fileNames = parts.map(
    (_, index) => `morrow-${today}${parts.length > 1 ? `-part-${index + 1}` : ''}.zip`,
  );
  for (const [index, part] of parts.entries()) {
    const archive = await loadArchive(part, addProgress);
    const fileHandle = exportFiles.createFile(fileNames[index]);
    await writeArchive(archive, fileHandle, addProgress).finally(() => fileHandle.close());
  }
  return fileNames;
}
