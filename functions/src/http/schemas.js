import { z } from 'zod';

/** Excludes `/` and `.`, so that an id cannot address another document or file path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,79}$/);
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ precision: 3 });
export const timeZoneSchema = z.string().min(1).max(64);
export const emptyBodySchema = z.strictObject({});
