import { z } from 'zod';
import { RESULT_LABELS } from '../labels.js';
import { idSchema, timestampSchema } from './fields.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;
const CURSOR_SEPARATOR = '_';

export function formatCursor({ receivedAt, id }) {
  return [receivedAt.toISOString(), id].join(CURSOR_SEPARATOR);
}

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([timestampSchema, idSchema]))
  .transform(([receivedAt, id]) => ({ receivedAt, id }));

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
