import { LIMITS } from './limits.js';

// Zero-width characters and NUL render as nothing, so they cannot count as content.
const VISIBLE_CHARACTER = /[^\s\0\u200b-\u200f\u2060]/;
// With the u flag, a valid surrogate pair is one code point and does not match.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

export function isBlank(text) {
  return !VISIBLE_CHARACTER.test(text ?? '');
}

/** Removes NUL and replaces lone surrogates, both of which PostgreSQL rejects. */
export function sanitizeText(text) {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE, '\ufffd');
}

/** Counts code points, so that `maxLength` is the same in every script. */
export function isTooLong(text, maxLength = LIMITS.textLength) {
  if (text.length <= maxLength) return false;
  return text.length > maxLength * 2 || Array.from(text).length > maxLength;
}

export function truncateText(text, maxLength = LIMITS.textLength) {
  return isTooLong(text, maxLength) ? Array.from(text).slice(0, maxLength).join('') : text;
}

export function formatInteger(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function describeLengthLimit(maxLength = LIMITS.textLength) {
  return `Shorten this to ${formatInteger(maxLength)} characters or fewer.`;
}

/** Returns the message for a `text` over `maxLength`, or null. */
export function findLengthError(text, maxLength = LIMITS.textLength) {
  return isTooLong(text, maxLength) ? describeLengthLimit(maxLength) : null;
}

/** Joins the non-empty `parts` of a detail line. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Names a check or a stop as a worker knows it, such as "Tank entry · Tank T-204". */
export function describeRecordSubject({ jsaTitle, assetName }) {
  return joinDetails(jsaTitle, assetName);
}

export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
