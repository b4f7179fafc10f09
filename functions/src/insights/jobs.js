import { enqueueDueUsers } from './enqueueDueUsers.js';
import { updatePatterns } from './patterns/updatePatterns.js';
import { createWeeklyInsight } from './weekly/createWeeklyInsight.js';

/** Every time zone's offset is a multiple of 15 minutes. */
const EVERY_QUARTER_HOUR = '*/15 * * * *';

export const insightJobs = [
  {
    name: 'runPatterns',
    schedule: EVERY_QUARTER_HOUR,
    run: (dependencies, { now }) =>
      enqueueDueUsers(dependencies, {
        taskName: 'updatePatterns',
        dueField: 'nextPatternRunAt',
        now,
      }),
  },
  {
    name: 'buildWeeklyInsight',
    schedule: EVERY_QUARTER_HOUR,
    run: (dependencies, { now }) =>
      enqueueDueUsers(dependencies, {
        taskName: 'createWeeklyInsight',
        dueField: 'nextWeeklyInsightAt',
        now,
      }),
  },
  { name: 'updatePatterns', run: updatePatterns },
  { name: 'createWeeklyInsight', run: createWeeklyInsight },
];
