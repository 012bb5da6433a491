import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { describeLengthLimit, isBlank, isTooLong, sanitizeText } from '../text.js';

// PostgreSQL returns uuids in lower case, and ids are compared as strings.
export const idSchema = z.guid().toLowerCase();

const UTC_MILLISECONDS = /\.\d{3}Z$/;
const STORABLE_YEAR = /^(?!0000)\d{4}-/;

// Converted to UTC, because PostgreSQL rejects some offsets and fractions that ISO 8601 allows.
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) =>
    UTC_MILLISECONDS.test(timestamp) ? timestamp : new Date(timestamp).toISOString(),
  )
  .regex(STORABLE_YEAR, 'Year must be from 0001 to 9999');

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

/** Like `z.array`, but stops at the first invalid item. Reporting a million of them would stall the server. */
export function createListSchema(itemSchema, maxLength) {
  return z
    .array(z.unknown())
    .max(maxLength)
    .transform((items, context) => {
      const parsedItems = [];
      for (const [index, item] of items.entries()) {
        const { data, error } = itemSchema.safeParse(item);
        if (error) {
          const [{ path, message }] = error.issues;
          context.issues.push({ code: 'custom', input: item, path: [index, ...path], message });
          return z.NEVER;
        }
        parsedItems.push(data);
      }
      return parsedItems;
    });
}

export function hasUniqueValues(values) {
  return new Set(values).size === values.length;
}

export const textSchema = createTextSchema();
