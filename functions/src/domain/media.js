export const MAX_RECORDING_DURATION_MS = 5 * 60 * 1000;
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_MEDIA_BYTES = 5 * 1024 * 1024;
export const WAVEFORM_LENGTH = 32;

/** The file of each entry kind that has one. `field` is the Entry field that holds its mediaPath. */
export const MEDIA_FORMATS = {
  photo: { field: 'photoUrl', directory: 'photos', extension: 'jpg', contentType: 'image/jpeg' },
  voice: { field: 'audioUrl', directory: 'audio', extension: 'm4a', contentType: 'audio/mp4' },
};

/** Returns the path of an entry's file, relative to its owner's directory on a device or server. */
export function getMediaPath({ id, kind }) {
  const { directory, extension } = MEDIA_FORMATS[kind];
  return `${directory}/${id}.${extension}`;
}

/** Returns the FileStore path of `mediaPath`. Without one, the prefix of all the user's files. */
export function getStoragePath(uid, mediaPath = '') {
  return `users/${uid}/${mediaPath}`;
}
