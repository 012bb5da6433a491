import { idSchema } from '@midrail/rules/src/schemas/fields.js';
import { NotFoundError, ValidationError } from './errors.js';

const MAX_REPORTED_ISSUES = 50;

/** Returns `input` parsed by the zod `schema`, or throws a ValidationError that names each field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const details = error.issues.slice(0, MAX_REPORTED_ISSUES).map(({ path, message }) => ({ path, message }));
  const [{ path, message }] = details;
  throw new ValidationError(`${path.join('.') || 'body'}: ${message}`, details);
}

/** Parses a uuid from the URL path. A malformed id cannot name a resource, so it is a 404. */
export function parsePathId(value) {
  const { data, error } = idSchema.safeParse(value);
  if (error) throw new NotFoundError();
  return data;
}

export function createFieldError(field, message) {
  return new ValidationError(message, [{ path: [field], message }]);
}
