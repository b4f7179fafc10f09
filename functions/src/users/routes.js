import { z } from 'zod';
import { createUser } from './createUser.js';
import { emptyBodySchema, timeZoneSchema } from '../http/schemas.js';

export const userRoutes = [
  {
    name: 'createUser',
    access: 'token',
    schema: z.strictObject({ timezone: timeZoneSchema }),
    handle: createUser,
  },
  {
    // Firestore rules give no reason for a refusal. The app calls this route to learn it.
    name: 'checkAccess',
    access: 'entitled',
    schema: emptyBodySchema,
    handle: async () => ({}),
  },
];
