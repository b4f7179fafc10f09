import { Directory, File, Paths } from 'expo-file-system';
import { createMediaFileService } from './mediaFiles';

const MEDIA_PATH = 'audio/1.m4a';
const BYTES = new Uint8Array([1, 2, 3]);

const mediaFiles = createMediaFileService();
const clearCache = () => new Directory(Paths.cache, 'media', 'ann').delete();

beforeEach(async () => {
  await mediaFiles.saveBytes('ann', MEDIA_PATH, BYTES);
  await mediaFiles.retainFile('ann', MEDIA_PATH);
});

it('keeps a retained file when the system clears the cache', async () => {
  clearCache();

  expect(await mediaFiles.readBytes('ann', MEDIA_PATH)).toEqual(BYTES);
});

it('lets the system remove a released file', async () => {
  await mediaFiles.releaseFile('ann', MEDIA_PATH);
  clearCache();

  expect(await mediaFiles.getFileUri('ann', MEDIA_PATH)).toBeUndefined();
});

it('keeps no partial file when the disk is full', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
    this.write(bytes.slice(0, 1));
  });

  await expect(mediaFiles.saveBytes('ann', 'audio/2.m4a', BYTES)).rejects.toThrow('received 1');

  expect(await mediaFiles.listFiles('ann')).toEqual([MEDIA_PATH]);
});

it('lists a retained file once', async () => {
  expect(await mediaFiles.listFiles('ann')).toEqual([MEDIA_PATH]);
});

it("does not find another user's file", async () => {
  expect(await mediaFiles.getFileUri('ben', MEDIA_PATH)).toBeUndefined();
});

it.each(['deleteFile', 'deleteAllFiles'])('removes both copies in %s', async (methodName) => {
  await mediaFiles[methodName]('ann', MEDIA_PATH);

  expect(await mediaFiles.listFiles('ann')).toEqual([]);
});
