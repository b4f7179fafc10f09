import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { MAX_MEDIA_BYTES, MEDIA_FORMATS } from '../domain/media.js';

/** Fits a file of MAX_MEDIA_BYTES as base64, and the entry's other fields. */
export const MAX_UPLOAD_BODY_BYTES = MAX_MEDIA_BYTES * 1.5;

const SIGNATURES = {
  photo: { offset: 0, signature: Buffer.from('ffd8ff', 'hex') },
  voice: { offset: 4, signature: Buffer.from('ftyp') },
};

/** Returns `{ bytes, contentType }`. Throws if the file is too large or not the type of `kind`. */
export function decodeMedia(kind, fileBase64 = '') {
  const bytes = Buffer.from(fileBase64, 'base64');
  const { contentType } = MEDIA_FORMATS[kind];
  const { offset, signature } = SIGNATURES[kind];

  if (bytes.length > MAX_MEDIA_BYTES) {
    const message = `fileBase64 must hold <= ${MAX_MEDIA_BYTES} bytes, received ${bytes.length}`;
    throw new ApiError(HTTP_STATUS.contentTooLarge, 'content_too_large', message);
  }
  if (!signature.equals(bytes.subarray(offset, offset + signature.length))) {
    const message = `fileBase64 must hold a file of type ${contentType}`;
    throw new ApiError(HTTP_STATUS.unsupportedMediaType, 'unsupported_media', message);
  }
  return { bytes, contentType };
}
