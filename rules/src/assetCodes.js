const DIGEST_LENGTH = 16;

/**
 * Returns the digest by which a phone recognises a PIN or QR value from another site of its organisation.
 * `hashText` returns the SHA-256 of a string as hex, or a promise of it.
 */
export async function digestAssetCode(hashText, orgId, code) {
  return (await hashText(`${orgId}:${code}`)).slice(0, DIGEST_LENGTH);
}
