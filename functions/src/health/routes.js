import { z } from 'zod';
import { syncHealth } from './syncHealth.js';
import { addDays } from '../domain/dates.js';
import { HEALTH_TYPES, MAX_READINGS_PER_REQUEST } from '../domain/healthSamples.js';
import { dateSchema, idSchema, instantSchema, timeZoneSchema } from '../http/schemas.js';

/** Bounds the number of monthly documents that one request reads. */
const MIN_DATE = '2020-01-01';

const minDateCheck = z.refine((value) => value >= MIN_DATE, `must be >= ${MIN_DATE}`);

const readingSchema = z.strictObject({
  type: z.enum(HEALTH_TYPES),
  date: dateSchema.check(minDateCheck),
  value: z.number().nonnegative().nullable(),
  timeZone: timeZoneSchema,
  method: z.enum(['sdnn', 'rmssd']).optional(),
});

/** A local date is at most one day after the UTC date of `readAt`. */
function hasNoFutureReading({ readAt, readings }) {
  const maxDate = addDays(readAt, 1);
  return readings.every(({ date }) => date <= maxDate);
}

export const healthRoutes = [
  {
    name: 'syncHealth',
    access: 'entitled',
    maxBodyBytes: 256 * 1024,
    schema: z
      .strictObject({
        deviceId: idSchema,
        readAt: instantSchema.check(minDateCheck),
        timeZone: timeZoneSchema,
        readings: z.array(readingSchema).min(1).max(MAX_READINGS_PER_REQUEST),
      })
      .refine(hasNoFutureReading, {
        path: ['readings'],
        error: 'date must not be after readAt',
        when: ({ issues }) => issues.length === 0,
      }),
    handle: syncHealth,
  },
];
