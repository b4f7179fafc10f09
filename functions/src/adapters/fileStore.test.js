import '../../../dev/functions/setEmulatorEnvironment';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createFileStore } from './fileStore.js';
import { createFakeFileStore } from '../../../dev/functions/fakes/fakeFileStore';
import { JPEG_BYTES } from '../../../test/support/journalFixtures.mjs';
import { startStorageServer } from '../../../test/support/startStorageServer';

const PATH = 'users/ann/photos/1.jpg';
const OTHER_USER_PATH = 'users/anna/photos/1.jpg';

let cleanUp;
afterEach(() => cleanUp());

async function openDiskStore() {
  const directory = await fs.mkdtemp(join(tmpdir(), 'file-store-test-'));
  cleanUp = () => fs.rm(directory, { recursive: true });
  return createFakeFileStore({ directory });
}

async function openBucketStore(location = 'EUROPE-WEST1') {
  const { url, stopServer } = await startStorageServer({ location });
  process.env.STORAGE_EMULATOR_HOST = url;
  const app = initializeApp();
  cleanUp = () => Promise.all([stopServer(), deleteApp(app)]);
  return createFileStore({ bucketName: 'test-bucket' });
}

describe.each([
  ['disk fake', openDiskStore],
  ['Cloud Storage adapter', openBucketStore],
])('FileStore contract: %s', (_name, openStore) => {
  let fileStore;
  beforeEach(async () => {
    fileStore = await openStore();
    await fileStore.saveFile(PATH, JPEG_BYTES, 'image/jpeg');
    await fileStore.saveFile(OTHER_USER_PATH, JPEG_BYTES, 'image/jpeg');
  });

  it('reads the bytes and content type that it saved', async () => {
    expect(await fileStore.readFile(PATH)).toEqual({
      bytes: JPEG_BYTES,
      contentType: 'image/jpeg',
    });
  });

  it('reads a deleted file as null', async () => {
    await fileStore.deleteFile(PATH);

    expect(await fileStore.readFile(PATH)).toBeNull();
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(fileStore.deleteFile('users/ann/photos/2.jpg')).resolves.toBeUndefined();
  });

  it('lists only the files under a prefix', async () => {
    expect(await fileStore.listFiles('users/ann/')).toEqual([
      { path: PATH, byteCount: JPEG_BYTES.length },
    ]);
  });

  it('deletes only the files under a prefix', async () => {
    await fileStore.deleteFiles('users/ann/');

    expect(await fileStore.listFiles('users/')).toMatchObject([{ path: OTHER_USER_PATH }]);
  });
});

it.each(['US', 'EUROPE-WEST2', 'EUROPE-WEST6'])(
  'refuses to save to a bucket in %s',
  async (location) => {
    const fileStore = await openBucketStore(location);

    await expect(fileStore.saveFile(PATH, JPEG_BYTES, 'image/jpeg')).rejects.toThrow(
      'must be in the EU',
    );
  },
);
