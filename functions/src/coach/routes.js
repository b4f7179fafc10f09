import { z } from 'zod';
import { streamCoachReply } from './streamCoachReply.js';
import { createStreamHandler } from '../http/eventStream.js';
import { idSchema } from '../http/schemas.js';

export const coachRoutes = [
  {
    name: 'streamCoachReply',
    access: 'entitled',
    schema: z.strictObject({ entryId: idSchema }),
    handle: createStreamHandler(streamCoachReply),
  },
];
