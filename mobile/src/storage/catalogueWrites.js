// Every write binds one JSON array and expands it with json_each: one statement per row is 100 times slower.

async function deleteRows(sql, table, userId, { isFull, ids, idColumn = 'id' }) {
  if (isFull) {
    await sql.run(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  } else if (ids.length > 0) {
    const statement = `DELETE FROM ${table} WHERE user_id = ? AND ${idColumn} IN (SELECT value FROM json_each(?))`;
    await sql.run(statement, [userId, JSON.stringify(ids)]);
  }
}

async function writeAssets(sql, userId, { isFull, assets, removedAssetIds }) {
  await deleteRows(sql, 'assets', userId, { isFull, ids: removedAssetIds });
  if (assets.length === 0) return;
  const rows = assets.map(({ id, siteId, name, type, qrValue, pin }) => [
    id,
    siteId,
    name,
    type,
    qrValue,
    pin,
  ]);
  await sql.run(
    `INSERT OR REPLACE INTO assets (user_id, id, site_id, name, type, qr_value, pin)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [userId, JSON.stringify(rows)],
  );
}

async function replaceOtherSiteDigests(sql, userId, digests) {
  await sql.run('DELETE FROM other_site_digests WHERE user_id = ?', [userId]);
  await sql.run(
    'INSERT OR IGNORE INTO other_site_digests (user_id, digest) SELECT ?, value FROM json_each(?)',
    [userId, JSON.stringify(digests)],
  );
}

function buildJsaListing({ id, siteId, version, title, activity, assetIds, questions }) {
  return { id, siteId, version, title, activity, assetIds, questionCount: questions.length };
}

function deleteUnusedJsaVersions(sql, userId) {
  return sql.run(
    `DELETE FROM jsa_versions WHERE user_id = ?1 AND (jsa_id, version) IN (
       SELECT jsa_id, version FROM jsa_versions WHERE user_id = ?1
       EXCEPT SELECT id, version FROM jsas WHERE user_id = ?1
       EXCEPT SELECT jsa_id, jsa_version FROM drafts WHERE user_id = ?1
       EXCEPT SELECT jsa_id, jsa_version FROM checks WHERE user_id = ?1)`,
    [userId],
  );
}

/** A pull sets `shouldReplace`, because it adds control owners and assets, which change within a version. */
export function insertJsaVersions(sql, userId, jsas, { shouldReplace = false } = {}) {
  // With the id and version in the key, SQLite need not parse each document a second time to find them.
  const jsasByKey = Object.fromEntries(jsas.map((jsa) => [JSON.stringify([jsa.id, jsa.version]), jsa]));
  return sql.run(
    `INSERT OR ${shouldReplace ? 'REPLACE' : 'IGNORE'} INTO jsa_versions (user_id, jsa_id, version, document)
     SELECT ?, key ->> 0, key ->> 1, value FROM json_each(?)`,
    [userId, JSON.stringify(jsasByKey)],
  );
}

async function writeAssetLinks(sql, userId, { isFull, jsas, retiredJsaIds }) {
  const ids = [...retiredJsaIds, ...jsas.map((jsa) => jsa.id)];
  await deleteRows(sql, 'jsa_assets', userId, { isFull, ids, idColumn: 'jsa_id' });
  const links = jsas.flatMap((jsa) => jsa.assetIds.map((assetId) => [assetId, jsa.id]));
  await sql.run(
    'INSERT INTO jsa_assets (user_id, asset_id, jsa_id) SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
    [userId, JSON.stringify(links)],
  );
}

async function writeJsas(sql, userId, { isFull, jsas, retiredJsaIds }) {
  if (!isFull && jsas.length === 0 && retiredJsaIds.length === 0) return;
  await deleteRows(sql, 'jsas', userId, { isFull, ids: retiredJsaIds });
  await sql.run(
    `INSERT OR REPLACE INTO jsas (user_id, id, version, document)
     SELECT ?, value ->> 'id', value ->> 'version', value FROM json_each(?)`,
    [userId, JSON.stringify(jsas.map(buildJsaListing))],
  );
  await writeAssetLinks(sql, userId, { isFull, jsas, retiredJsaIds });
  await insertJsaVersions(sql, userId, jsas, { shouldReplace: true });
  await deleteUnusedJsaVersions(sql, userId);
}

export async function writeCatalogueChanges(sql, userId, pull) {
  await writeAssets(sql, userId, pull);
  await writeJsas(sql, userId, pull);
  if (pull.otherSiteDigests) await replaceOtherSiteDigests(sql, userId, pull.otherSiteDigests);
}
