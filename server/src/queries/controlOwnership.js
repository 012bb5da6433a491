import { queryRows } from '../database/rows.js';

/** Lists `{ jsaId, controlId }` for those of `controlIds` that the user owns. */
export function listOwnedControls(db, userId, controlIds) {
  return queryRows(
    db,
    'SELECT jsa_id, control_id FROM control_owners WHERE owner_user_id = $1 AND control_id = ANY ($2)',
    [userId, controlIds],
  );
}

export async function isOwnerOfCheckedControl(db, userId, check) {
  const { rowCount } = await db.query(
    `SELECT FROM control_owners JOIN answers USING (control_id)
     WHERE owner_user_id = $1 AND jsa_id = $2 AND check_id = $3 LIMIT 1`,
    [userId, check.jsaId, check.id],
  );
  return rowCount > 0;
}
