import { z } from 'zod';
import { startExperiment } from './startExperiment.js';
import { stopExperiment } from './stopExperiment.js';
import { OUTCOMES } from '../domain/insights.js';
import { dateSchema, idSchema } from '../http/schemas.js';

export const experimentRoutes = [
  {
    name: 'startExperiment',
    access: 'entitled',
    schema: z.strictObject({
      id: idSchema,
      itemId: idSchema,
      outcome: z.enum(OUTCOMES),
      isNotPrescribed: z.literal(true),
    }),
    handle: startExperiment,
  },
  {
    name: 'stopExperiment',
    access: 'entitled',
    schema: z.strictObject({ id: idSchema, date: dateSchema }),
    handle: stopExperiment,
  },
];
