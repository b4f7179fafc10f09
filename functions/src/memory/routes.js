import { z } from 'zod';
import { correctDayTag, dismissSuggestion, editFact, forgetFact } from './editMemory.js';
import { FACT_CATEGORIES, MAX_FACT_LENGTH } from '../domain/facts.js';
import { TAGS } from '../domain/tags.js';
import { dateSchema, idSchema } from '../http/schemas.js';

export const memoryRoutes = [
  {
    name: 'editFact',
    access: 'entitled',
    schema: z.strictObject({
      factId: idSchema,
      text: z.string().trim().min(1).max(MAX_FACT_LENGTH),
      category: z.enum(FACT_CATEGORIES),
      isPinned: z.boolean(),
    }),
    handle: editFact,
  },
  {
    name: 'forgetFact',
    access: 'entitled',
    schema: z.strictObject({ factId: idSchema }),
    handle: forgetFact,
  },
  {
    name: 'correctDayTag',
    access: 'entitled',
    schema: z.strictObject({ date: dateSchema, tag: z.enum(TAGS), isPresent: z.boolean() }),
    handle: correctDayTag,
  },
  {
    name: 'dismissSuggestion',
    access: 'entitled',
    schema: z.strictObject({ replyId: idSchema, suggestionId: idSchema }),
    handle: dismissSuggestion,
  },
];
