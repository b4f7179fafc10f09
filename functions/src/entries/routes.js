import { z } from 'zod';
import { postEntry } from './postEntry.js';
import { MAX_ENTRY_LENGTH } from '../domain/entries.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';

export const entryRoutes = [
  {
    name: 'postEntry',
    access: 'entitled',
    schema: z.strictObject({
      id: idSchema,
      createdAt: instantSchema,
      localDate: dateSchema,
      kind: z.literal('text'),
      text: z.string().trim().min(1).max(MAX_ENTRY_LENGTH),
    }),
    handle: postEntry,
  },
];
