import { z } from 'zod';
import { deleteGoal } from './deleteGoal.js';
import { setGoalCompletion } from './setGoalCompletion.js';
import { dateSchema, idSchema } from '../http/schemas.js';

export const goalRoutes = [
  {
    name: 'setGoalCompletion',
    access: 'entitled',
    schema: z.strictObject({ goalId: idSchema, date: dateSchema, met: z.boolean() }),
    handle: setGoalCompletion,
  },
  {
    name: 'deleteGoal',
    access: 'entitled',
    schema: z.strictObject({ goalId: idSchema }),
    handle: deleteGoal,
  },
];
