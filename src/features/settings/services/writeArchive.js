import JSZip from 'jszip';

/** The number of files that load while one is written. */
export const READ_AHEAD_COUNT = 6;
const BYTES_PER_YIELD = 1_000_000;

/**
 * Returns a paused ZIP `stream`, and for each of `files` a function that starts its load. Nothing
 * keeps a reference to the JSZip object, so a file's bytes are released once they are written.
 */
function createArchiveStream(files) {
  const archive = new JSZip();
  const loadTriggers = [];
  for (const { path, loadBytes } of files) {
    archive.file(path, new Promise((resolve) => loadTriggers.push(resolve)).then(loadBytes));
  }
  // Photos and audio are already compressed.
  const stream = archive.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  return { stream, loadTriggers };
}

/**
 * Passes a ZIP archive of `files` to `writeBytes` in chunks. Rejects if a load rejects or
 * `writeBytes` throws.
 *
 * @param {import('./listExportFiles').ExportFile[]} files
 */
export function writeArchive(files, writeBytes) {
  const { stream, loadTriggers } = createArchiveStream(files);
  const startLoads = (count) => loadTriggers.splice(0, count).forEach((startLoad) => startLoad());
  let previousFile;
  let bytesSinceYield = 0;

  function writeChunk(bytes, { currentFile }) {
    writeBytes(bytes);
    if (currentFile !== previousFile) startLoads(1);
    previousFile = currentFile;

    bytesSinceYield += bytes.length;
    if (bytesSinceYield < BYTES_PER_YIELD) return;
    bytesSinceYield = 0;
    // JSZip continues through setImmediate, a microtask in React Native, which blocks rendering.
    stream.pause();
    setTimeout(() => stream.resume());
  }

  return new Promise((resolve, reject) => {
    stream.on('data', (bytes, metadata) => {
      try {
        writeChunk(bytes, metadata);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
    startLoads(READ_AHEAD_COUNT);
  });
}
