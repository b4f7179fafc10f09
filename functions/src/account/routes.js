import { z } from 'zod';
import { deleteAll, getAccountStatus } from './deleteAll.js';
import { ENTITY_NAMES, exportAll } from './exportAll.js';
import { emptyBodySchema, idSchema } from '../http/schemas.js';

const cursorSchema = z.strictObject({
  entity: z.enum(ENTITY_NAMES),
  afterId: z
    .string()
    .regex(/^[^/]+$/)
    .optional(),
});

export const accountRoutes = [
  {
    name: 'exportAll',
    access: 'account',
    schema: z.strictObject({ cursor: cursorSchema.optional() }),
    handle: exportAll,
  },
  // A retry has to work after the user document is marked deleted.
  { name: 'deleteAll', access: 'token', schema: emptyBodySchema, handle: deleteAll },
  // A deleted user has no token. This tells their other phones to clear their local data.
  {
    name: 'getAccountStatus',
    access: 'public',
    schema: z.strictObject({ uid: idSchema }),
    handle: getAccountStatus,
  },
];
