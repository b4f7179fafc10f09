import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/storage/SessionContext';

/** Returns a function that resolves to a local URI of `mediaPath`, downloading the file if needed. */
export function useMediaFile(mediaPath) {
  const { mediaFiles } = useServices();
  const { api, uid } = useSession();

  return async function loadFileUri() {
    const localUri = await mediaFiles.getFileUri(uid, mediaPath);
    if (localUri) return localUri;

    const buffer = await api.sendRequest(
      `getMedia?path=${encodeURIComponent(mediaPath)}`,
      { method: 'GET' },
      (response) => response.arrayBuffer(),
    );
    await mediaFiles.saveBytes(uid, mediaPath, new Uint8Array(buffer));
    return mediaFiles.getFileUri(uid, mediaPath);
  };
}
