import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Outside the repository, because the emulator reloads the functions when a watched file changes.
const DEFAULT_DIRECTORY = join(tmpdir(), 'morrow-file-store');

/** Returns a FileStore that keeps each file as JSON in `directory`, named by its encoded path. */
export function createFakeFileStore({ directory = DEFAULT_DIRECTORY } = {}) {
  const getDiskPath = (path) => join(directory, encodeURIComponent(path));
  const createDirectory = () => fs.mkdir(directory, { recursive: true, mode: 0o700 });
  const deleteFile = (path) => fs.rm(getDiskPath(path), { force: true });

  async function listPaths(prefix) {
    await createDirectory();
    const paths = (await fs.readdir(directory)).map(decodeURIComponent);
    return paths.filter((path) => path.startsWith(prefix)).sort();
  }

  async function readFile(path) {
    try {
      const { base64, contentType } = JSON.parse(await fs.readFile(getDiskPath(path), 'utf8'));
      return { bytes: Buffer.from(base64, 'base64'), contentType };
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  }

  return {
    readFile,
    deleteFile,
    async saveFile(path, bytes, contentType) {
      await createDirectory();
      const base64 = Buffer.from(bytes).toString('base64');
      await fs.writeFile(getDiskPath(path), JSON.stringify({ base64, contentType }));
    },
    async listFiles(prefix) {
      const describeFile = async (path) => ({
        path,
        byteCount: (await readFile(path)).bytes.length,
      });
      return Promise.all((await listPaths(prefix)).map(describeFile));
    },
    async deleteFiles(prefix) {
      await Promise.all((await listPaths(prefix)).map(deleteFile));
    },
  };
}
