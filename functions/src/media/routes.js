import { z } from 'zod';
import { MAX_UPLOAD_BODY_BYTES } from './decodeMedia.js';
import { getMedia } from './getMedia.js';
import { transcribeVoice } from './transcribeVoice.js';

/** Matches `<directory>/<id>.<extension>`, so that a path cannot leave the caller's directory. */
const mediaPathSchema = z.string().regex(/^[a-z]{1,16}\/[\w-]{1,80}\.\w{3}$/);

export const mediaRoutes = [
  {
    name: 'getMedia',
    method: 'get',
    // The export includes media, and needs no subscription.
    access: 'account',
    schema: z.strictObject({ path: mediaPathSchema }),
    handle: getMedia,
  },
  {
    name: 'transcribeVoice',
    access: 'entitled',
    schema: z.strictObject({ fileBase64: z.string() }),
    maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
    handle: transcribeVoice,
  },
];
