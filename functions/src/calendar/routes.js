import { z } from 'zod';
import { checkItem } from './checkItem.js';
import { deleteItem } from './deleteItem.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';

export const calendarRoutes = [
  {
    name: 'checkItem',
    access: 'entitled',
    schema: z.strictObject({
      itemId: idSchema,
      date: dateSchema,
      done: z.boolean(),
      at: instantSchema,
    }),
    handle: checkItem,
  },
  {
    name: 'deleteItem',
    access: 'entitled',
    schema: z.strictObject({ itemId: idSchema }),
    handle: deleteItem,
  },
];
