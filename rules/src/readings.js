import { LIMITS } from './limits.js';
import { describeLengthLimit, isBlank } from './text.js';

const DECIMAL_NUMBER = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is one thousand in some locales and one in others.
const AMBIGUOUS_COMMA = /^[-+]?[1-9]\d{0,2},\d{3}$/;

/** Parses a typed reading. Returns `{ number }`, or `{ error }` with a message for the user. */
export function parseReading(input) {
  if (isBlank(input)) return { error: 'Enter the reading to continue.' };
  const text = input.trim().replace('\u2212', '-');
  if (text.length > LIMITS.readingLength) return { error: describeLengthLimit(LIMITS.readingLength) };
  if (!DECIMAL_NUMBER.test(text)) return { error: 'Type a number only, such as 20.9 or -5.' };
  if (AMBIGUOUS_COMMA.test(text)) {
    return {
      error: `${text} can be read two ways. Type ${text.replace(',', '')} or ${text.replace(',', '.')}.`,
    };
  }
  return { number: Number(text.replace(',', '.')) };
}

/** `min` and `max` are inclusive, and null means unbounded. */
export function isInRange({ min, max }, number) {
  return number >= (min ?? -Infinity) && number <= (max ?? Infinity);
}

export function hasRange({ min, max }) {
  return min !== null || max !== null;
}

export function formatQuantity(amount, unit) {
  return unit ? `${amount} ${unit}` : String(amount);
}

/** Returns text such as "19.5 to 23.5 %", or null when the question has no limit. */
export function describeRange({ min, max, unit }) {
  if (min !== null && max !== null) return `${min} to ${formatQuantity(max, unit)}`;
  if (max !== null) return `up to ${formatQuantity(max, unit)}`;
  if (min !== null) return `at least ${formatQuantity(min, unit)}`;
  return null;
}
