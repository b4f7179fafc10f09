import { useServices } from '@/services/ServicesContext';
import { downloadMedia } from '@/storage/mediaRequests';
import { useSession } from '@/storage/SessionContext';

/** Returns a function that resolves to a local URI of `mediaPath`, downloading the file if needed. */
export function useMediaFile(mediaPath) {
  const { mediaFiles } = useServices();
  const { api, uid } = useSession();

  return async function loadFileUri() {
    const localUri = await mediaFiles.getFileUri(uid, mediaPath);
    if (localUri) return localUri;

    await mediaFiles.saveBytes(uid, mediaPath, await downloadMedia(api, mediaPath));
    return mediaFiles.getFileUri(uid, mediaPath);
  };
}
