import { z } from 'zod';
import { deleteEntry } from './deleteEntry.js';
import { editEntry } from './editEntry.js';
import { postEntry } from './postEntry.js';
import { searchEntries } from './searchEntries.js';
import { hasValidText, TEXT_LIMITS } from '../domain/entries.js';
import { MAX_RECORDING_DURATION_MS, WAVEFORM_LENGTH } from '../domain/media.js';
import { isSearchable, MAX_SEARCH_LENGTH } from '../domain/searchTerms.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { MAX_UPLOAD_BODY_BYTES } from '../media/decodeMedia.js';

const textEntrySchema = z.strictObject({
  id: idSchema,
  createdAt: instantSchema,
  localDate: dateSchema,
  kind: z.literal('text'),
  text: z.string().trim(),
});

// A repeated call needs no file, and the device may have released it.
const mediaEntrySchema = textEntrySchema.extend({ fileBase64: z.string().optional() });

const newEntrySchema = z.discriminatedUnion('kind', [
  textEntrySchema,
  mediaEntrySchema.extend({ kind: z.literal('photo'), aspectRatio: z.number().positive() }),
  mediaEntrySchema.extend({
    kind: z.literal('voice'),
    transcript: z.string().max(TEXT_LIMITS.voice.maxLength).optional(),
    durationMs: z.int().positive().max(MAX_RECORDING_DURATION_MS),
    waveform: z.array(z.number().min(0).max(1)).max(WAVEFORM_LENGTH),
  }),
]);

export const entryRoutes = [
  {
    name: 'postEntry',
    access: 'entitled',
    schema: newEntrySchema.refine(hasValidText, {
      path: ['text'],
      error: 'Length is out of range for this kind',
    }),
    maxBodyBytes: MAX_UPLOAD_BODY_BYTES,
    handle: postEntry,
  },
  {
    name: 'editEntry',
    access: 'entitled',
    schema: z.strictObject({ id: idSchema, text: z.string().trim(), editedAt: instantSchema }),
    handle: editEntry,
  },
  {
    name: 'deleteEntry',
    access: 'entitled',
    schema: z.strictObject({ id: idSchema, includesReply: z.boolean().optional() }),
    handle: deleteEntry,
  },
  {
    name: 'searchEntries',
    access: 'entitled',
    schema: z.strictObject({
      searchText: z
        .string()
        .max(MAX_SEARCH_LENGTH)
        .refine(isSearchable, 'Must contain a searchable word'),
      cursor: z.strictObject({ createdAt: instantSchema, id: idSchema }).optional(),
    }),
    handle: searchEntries,
  },
];
