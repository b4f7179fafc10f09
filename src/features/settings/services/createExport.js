import { listExportFiles } from './listExportFiles';
import { writeArchive } from './writeArchive';
import { splitIntoParts } from '../utils/splitIntoParts';

const MAX_PART_BYTES = 100_000_000;

/**
 * Writes all of the user's data to ZIP files, and resolves to their names. Rejects if `signal` is
 * aborted. `onProgress` receives a fraction from 0 to 1, at most once per percent.
 */
export async function createExport({ session, services, today, signal, onProgress }) {
  const { exportFiles, mediaFiles } = services;
  function throwIfCancelled() {
    if (signal.aborted) throw new Error('The export was cancelled');
  }

  exportFiles.deleteAllFiles();
  const files = await listExportFiles({ session, mediaFiles, throwIfCancelled });
  const totalBytes = files.reduce((sum, file) => sum + file.byteCount, 0);
  let writtenBytes = 0;
  let reportedPercent = 0;
  function addProgress(byteCount) {
    writtenBytes += byteCount;
    const percent = Math.min(100, Math.floor((100 * writtenBytes) / totalBytes));
    if (percent > reportedPercent) onProgress(percent / 100);
    reportedPercent = percent;
  }

  const parts = splitIntoParts(files, MAX_PART_BYTES);
  const fileNames = parts.map(
    (_, index) => `morrow-${today}${parts.length > 1 ? `-part-${index + 1}` : ''}.zip`,
  );
  for (const [index, part] of parts.entries()) {
    throwIfCancelled();
    const fileHandle = exportFiles.createFile(fileNames[index]);
    await writeArchive(part, (bytes) => {
      throwIfCancelled();
      fileHandle.writeBytes(bytes);
      addProgress(bytes.length);
    }).finally(() => fileHandle.close());
  }
  return fileNames;
}
