import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoService } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks the native modules: decoding applies `orientation`, and resizing keeps the aspect ratio. */
function mockPickedImage({ width, height, orientation = 1 }) {
  const sourceFile = new File(Paths.cache, 'picked.jpg');
  sourceFile.write('GPS tags');
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: sourceFile.uri, width, height }] });

  let size = orientation === 6 ? { width: height, height: width } : { width, height };
  ImageManipulator.manipulate.mockReturnValue({
    resize(target) {
      const scale = target.width ? target.width / size.width : target.height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: `encoded.${format}` }),
    }),
  });
  return sourceFile;
}

const pickPhoto = () => createPhotoService().pickPhoto('library');

it('returns 1200 × 1600 for 4000 × 3000 with EXIF orientation 6', async () => {
  mockPickedImage({ width: 4000, height: 3000, orientation: 6 });

  expect(await pickPhoto()).toMatchObject({ width: 1200, height: 1600 });
});

it('encodes an 800 × 600 photo again without enlarging it', async () => {
  mockPickedImage({ width: 800, height: 600 });

  expect(await pickPhoto()).toEqual({ uri: 'encoded.jpeg', width: 800, height: 600 });
});

it("deletes the picker's copy, which has the metadata", async () => {
  const sourceFile = mockPickedImage({ width: 800, height: 600 });

  await pickPhoto();

  expect(sourceFile.exists).toBe(false);
});
