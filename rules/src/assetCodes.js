const DIGEST_LENGTH = 16;

export const PIN_LENGTH = 6;

/** Keeps only the digits of a typed or pasted PIN, such as "482 913". */
export function normalizePin(text) {
  return text.replace(/\D/g, '');
}

export function formatPin(pin) {
  return pin.replace(/^(\d{3})(?=\d)/, '$1 ');
}

/**
 * Returns the digest by which a phone recognises a PIN or QR value from another site of its organisation.
 * `hashText` returns the SHA-256 of a string as hex, or a promise of it.
 */
export async function digestAssetCode(hashText, orgId, code) {
  return (await hashText(`${orgId}:${code}`)).slice(0, DIGEST_LENGTH);
}
