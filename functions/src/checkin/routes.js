import { z } from 'zod';
import { deleteCheckIn } from './deleteCheckIn.js';
import { editCheckIn } from './editCheckIn.js';
import { postCheckIn } from './postCheckIn.js';
import { hasLogValues, MAX_RATING, MAX_TEXT_LENGTHS } from '../domain/checkIns.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';

const EMPTY_MESSAGE = 'At least one of mood, energy, intention and note is required';

const ratingSchema = z.int().min(1).max(MAX_RATING);
const valuesSchema = z
  .strictObject({
    mood: ratingSchema,
    energy: ratingSchema,
    intention: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.intention),
    note: z.string().trim().min(1).max(MAX_TEXT_LENGTHS.note),
  })
  .partial();

export const checkInRoutes = [
  {
    name: 'postCheckIn',
    access: 'entitled',
    schema: z.strictObject({
      id: idSchema,
      createdAt: instantSchema,
      localDate: dateSchema,
      checkIn: valuesSchema
        .extend({ isMorning: z.boolean().optional() })
        // A blank morning check-in still gets the coach's greeting.
        .refine((checkIn) => checkIn.isMorning || hasLogValues(checkIn), EMPTY_MESSAGE),
    }),
    handle: postCheckIn,
  },
  {
    name: 'editCheckIn',
    access: 'entitled',
    schema: z.strictObject({
      id: idSchema,
      values: valuesSchema.refine(hasLogValues, EMPTY_MESSAGE),
      editedAt: instantSchema,
    }),
    handle: editCheckIn,
  },
  {
    name: 'deleteCheckIn',
    access: 'entitled',
    schema: z.strictObject({ id: idSchema, includesReply: z.boolean() }),
    handle: deleteCheckIn,
  },
];
