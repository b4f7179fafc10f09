import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PX } from '@morrow/functions/domain/media';

/**
 * @typedef {object} PhotoService
 * @property {() => Promise<boolean>} requestCameraPermission
 * @property {(source: 'camera' | 'library') => Promise<{ uri: string, width: number, height: number } | null>} pickPhoto
 *   Resolves to a temporary, upright JPEG without metadata, or to null if the user cancels.
 */

const JPEG_QUALITY = 0.8;

/** Encodes the pixels again even if they fit, because that is what drops the EXIF and GPS tags. */
async function encodePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  // Unlike the picker's, these dimensions always have the EXIF orientation applied.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** @returns {PhotoService} */
export function createPhotoService() {
  return {
    async requestCameraPermission() {
      return (await ImagePicker.requestCameraPermissionsAsync()).granted;
    },
    async pickPhoto(source) {
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
      if (canceled) return null;

      // The picker's copy in the cache directory still has its metadata.
      const [{ uri }] = assets;
      return encodePhoto(uri).finally(() => new File(uri).delete());
    },
  };
}
