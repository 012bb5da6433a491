import { z } from 'zod';
import { RESULT_LABELS, STOP_STATUS_LABELS } from '../labels.js';
import { idSchema, timestampSchema } from './fields.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;
const DEFAULT_OVERVIEW_DAYS = 90;
const MAX_OVERVIEW_DAYS = 366;
const CURSOR_SEPARATOR = '_';

export function formatCursor(time, id) {
  return [time.toISOString(), id].join(CURSOR_SEPARATOR);
}

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([timestampSchema, idSchema]))
  .transform(([time, id]) => ({ time, id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const teamReviewQuerySchema = pageQuerySchema.extend({
  stopCursor: cursorSchema.optional(),
  siteId: idSchema.optional(),
  userId: idSchema.optional(),
  result: z.enum(Object.keys(RESULT_LABELS)).optional(),
});

const dateSchema = z.iso.date().regex(/^[12]/, 'Enter a year from 1000 to 2999.');

/** `from` and `to` are inclusive dates in each record's site time zone. */
const recordFiltersSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  siteId: idSchema,
  assetId: idSchema,
  jsaId: idSchema,
  userId: idSchema,
  controlId: idSchema,
});

export const checkFiltersSchema = recordFiltersSchema
  .extend({
    result: z.enum(Object.keys(RESULT_LABELS)),
    controlOutcome: z.enum(['verified', 'failed', 'skipped']),
  })
  .partial();

export const stopFiltersSchema = recordFiltersSchema
  .extend({ status: z.enum(['unresolved', ...Object.keys(STOP_STATUS_LABELS)]) })
  .partial();

export const overviewQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(MAX_OVERVIEW_DAYS).default(DEFAULT_OVERVIEW_DAYS),
  siteId: idSchema.optional(),
});

export const changeLogQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().pipe(z.int32()).optional(),
  subjectType: z.enum(['site', 'user', 'asset', 'jsa', 'schedule']).optional(),
  actorId: idSchema.optional(),
});
