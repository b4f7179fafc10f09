import JSZip from 'jszip';
import { READ_AHEAD_COUNT, writeArchive } from './writeArchive';

function buildFiles(fileCount, byteCount) {
  return Array.from({ length: fileCount }, (_, index) => ({
    path: `photos/${index}.jpg`,
    loadBytes: jest.fn(async () => new Uint8Array(byteCount).fill(index)),
  }));
}

it.each([0, 100_000])('writes each of 20 files of %i bytes', async (byteCount) => {
  const files = buildFiles(20, byteCount);
  const chunks = [];

  await writeArchive(files, (bytes) => chunks.push(bytes));

  const archive = await JSZip.loadAsync(Buffer.concat(chunks), { checkCRC32: true });
  for (const { path, loadBytes } of files) {
    const expectedBase64 = Buffer.from(await loadBytes()).toString('base64');
    expect(await archive.file(path).async('base64')).toBe(expectedBase64);
  }
});

it('loads only READ_AHEAD_COUNT files before it writes', async () => {
  const files = buildFiles(20, 10);
  let loadCount;

  await writeArchive(files, () => {
    loadCount ??= files.filter(({ loadBytes }) => loadBytes.mock.calls.length > 0).length;
  });

  expect(loadCount).toBe(READ_AHEAD_COUNT);
});

it('rejects if a later file fails to load', async () => {
  const files = buildFiles(20, 10);
  files[12].loadBytes.mockRejectedValue(new Error('Download failed'));

  await expect(writeArchive(files, () => {})).rejects.toThrow('Download failed');
});

it('rejects if writeBytes throws', async () => {
  const writeBytes = () => {
    throw new Error('Disk is full');
  };

  await expect(writeArchive(buildFiles(2, 10), writeBytes)).rejects.toThrow('Disk is full');
});
