export async function isOwnerOfControl(db, userId, { jsaId, controlId }) {
  const { rowCount } = await db.query(
    'SELECT FROM control_owners WHERE owner_user_id = $1 AND jsa_id = $2 AND control_id = $3',
    [userId, jsaId, controlId],
  );
  return rowCount > 0;
}

export async function isOwnerOfCheckedControl(db, userId, check) {
  const { rowCount } = await db.query(
    `SELECT FROM control_owners JOIN answers USING (control_id)
     WHERE owner_user_id = $1 AND jsa_id = $2 AND check_id = $3 LIMIT 1`,
    [userId, check.jsaId, check.id],
  );
  return rowCount > 0;
}
