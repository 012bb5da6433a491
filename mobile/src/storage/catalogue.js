const SELECT_ASSETS = 'SELECT id, site_id AS siteId, name, type, pin FROM assets';

/** Returns the listing (no steps or questions) of a published JSA, or null once it is retired. */
export function findJsaListing(sql, userId, jsaId) {
  return sql.getDocument('SELECT document FROM jsas WHERE user_id = ? AND id = ?', [userId, jsaId]);
}

// The next two read most of a table. A scan is far faster than lookups in random uuid order,
// and one JSON value crosses to JavaScript faster than thousands of rows.
export function listJsaListings(sql, userId) {
  return sql.getDocument(
    'SELECT json_group_array(json(document)) AS document FROM jsas NOT INDEXED WHERE user_id = ?',
    [userId],
  );
}

export async function getAssetNamesById(sql, userId) {
  const statement =
    'SELECT json_group_array(json_array(id, name)) AS document FROM assets NOT INDEXED WHERE user_id = ?';
  return new Map(await sql.getDocument(statement, [userId]));
}

export function findJsaVersion(sql, userId, jsaId, version) {
  return sql.getDocument(
    'SELECT document FROM jsa_versions WHERE user_id = ? AND jsa_id = ? AND version = ?',
    [userId, jsaId, version],
  );
}

export function listAssetsByIds(sql, userId, assetIds) {
  return sql.getRows(
    `${SELECT_ASSETS} WHERE user_id = ? AND id IN (SELECT value FROM json_each(?)) ORDER BY name COLLATE NOCASE`,
    [userId, JSON.stringify(assetIds)],
  );
}

export function findAssetByPin(sql, userId, pin) {
  return sql.getRow(`${SELECT_ASSETS} INDEXED BY assets_by_pin WHERE user_id = ? AND pin = ?`, [userId, pin]);
}

export function findAssetByQrValue(sql, userId, qrValue) {
  return sql.getRow(`${SELECT_ASSETS} INDEXED BY assets_by_qr_value WHERE user_id = ? AND qr_value = ?`, [
    userId,
    qrValue,
  ]);
}

export async function hasOtherSiteDigest(sql, userId, digest) {
  return (
    (await sql.getRow('SELECT 1 FROM other_site_digests WHERE user_id = ? AND digest = ?', [
      userId,
      digest,
    ])) !== null
  );
}

/** Lists the current version of each JSA linked to the asset. */
export function listAssetJsas(sql, userId, assetId) {
  return sql.getDocuments(
    `SELECT v.document FROM jsa_assets link
     CROSS JOIN jsas ON jsas.user_id = link.user_id AND jsas.id = link.jsa_id
     CROSS JOIN jsa_versions v ON v.user_id = jsas.user_id AND v.jsa_id = jsas.id AND v.version = jsas.version
     WHERE link.user_id = ? AND link.asset_id = ? ORDER BY jsas.document ->> 'title'`,
    [userId, assetId],
  );
}
