import { queryRow } from '../database/rows.js';

export async function insertOrganisation(db, name, now) {
  const { orgId } = await queryRow(
    db,
    `WITH organisation AS (INSERT INTO organisations (name) VALUES ($1) RETURNING id)
     INSERT INTO catalogue_stamps (org_id, updated_at) SELECT id, $2 FROM organisation RETURNING org_id`,
    [name, now],
  );
  return orgId;
}

/** Raises the organisation's stamp, even if `now` has gone backwards, and holds its row lock until commit. */
export async function advanceCatalogueStamp(client, orgId, now) {
  const { updatedAt } = await queryRow(
    client,
    `UPDATE catalogue_stamps SET updated_at = greatest($2, updated_at + interval '1 millisecond')
     WHERE org_id = $1 RETURNING updated_at`,
    [orgId, now],
  );
  return updatedAt;
}

export function findOrganisation(db, orgId) {
  return queryRow(db, 'SELECT id, name FROM organisations WHERE id = $1', [orgId]);
}

export function findOrganisationByName(db, name) {
  return queryRow(db, 'SELECT id, name FROM organisations WHERE lower(name) = lower($1)', [name]);
}
