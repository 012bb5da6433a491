import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { describeLengthLimit, isBlank, isTooLong, sanitizeText } from '../text.js';

// PostgreSQL returns uuids in lower case, and ids are compared as strings.
export const idSchema = z.guid().toLowerCase();

// PostgreSQL has no year 0000.
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((timestamp) => !timestamp.startsWith('0000'), 'Year must be 0001 or later');

export function createTextSchema(maxLength = LIMITS.textLength) {
  return z
    .string()
    .refine((text) => !isTooLong(text, maxLength), { error: describeLengthLimit(maxLength), abort: true })
    .overwrite(sanitizeText);
}

export function createRequiredTextSchema(blankMessage, maxLength = LIMITS.textLength) {
  return createTextSchema(maxLength)
    .trim()
    .refine((text) => !isBlank(text), blankMessage);
}

/** Accepts null or an absent key, and outputs null for both. */
export function makeNullable(schema) {
  return schema.nullable().default(null);
}

export function hasUniqueValues(values) {
  return new Set(values).size === values.length;
}

export const textSchema = createTextSchema();
