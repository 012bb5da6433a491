const CACHE_QUERIES = {
  account: 'SELECT pull_stamp, document FROM accounts WHERE user_id = ?',
  assets: 'SELECT * FROM assets WHERE user_id = ? ORDER BY id',
  digests: 'SELECT digest FROM other_site_digests WHERE user_id = ? ORDER BY digest',
  jsas: 'SELECT * FROM jsas WHERE user_id = ? ORDER BY id',
  assetLinks: 'SELECT * FROM jsa_assets WHERE user_id = ? ORDER BY asset_id, jsa_id',
  currentVersions: `
    SELECT v.document FROM jsas
    LEFT JOIN jsa_versions v ON (v.user_id, v.jsa_id, v.version) = (jsas.user_id, jsas.id, jsas.version)
    WHERE jsas.user_id = ? ORDER BY jsas.id`,
  lists: 'SELECT name, document FROM pulled_lists WHERE user_id = ? ORDER BY name',
};

/** Returns everything that pulls have written for `userId`, in a form that two phones can be compared by. */
export function readCache(phone, userId) {
  return Object.fromEntries(
    Object.entries(CACHE_QUERIES).map(([name, statement]) => [name, phone.queryRows(statement, [userId])]),
  );
}
