const SELECT_ASSETS = 'SELECT id, site_id AS siteId, name, type, pin FROM assets';

/** Returns the listing (no steps or questions) of a published JSA, or null once it is retired. */
export function findJsaListing(sql, userId, jsaId) {
  return sql.getDocument('SELECT document FROM jsas WHERE user_id = ? AND id = ?', [userId, jsaId]);
}

/** Lists every published JSA's listing, with the names of its assets in `assetNames`. */
export function listJsaListings(sql, userId) {
  // One JSON value crosses the native bridge faster than thousands of rows.
  return sql.getDocument(
    `SELECT json_group_array(json_set(json_remove(jsas.document, '$.assetIds'), '$.assetNames', json((
       SELECT json_group_array(assets.name) FROM json_each(jsas.document, '$.assetIds') AS link
       CROSS JOIN assets ON assets.user_id = jsas.user_id AND assets.id = link.value
     )))) AS document FROM jsas WHERE user_id = ?`,
    [userId],
  );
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
