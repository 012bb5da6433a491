import { buildCondition } from '../database/conditions.js';
import { queryRow, queryRows } from '../database/rows.js';
import { matchColumn } from './recordLists.js';

const CONDITIONS = {
  orgId: matchColumn('org_id'),
  actorId: matchColumn('actor_id'),
  subjectType: matchColumn('subject_type'),
  cursor: (id, bind) => `r.id < ${bind(id)}`,
};

export async function insertLogEntry(db, actor, { subject, action, changes, createdAt }) {
  await db.query(
    `INSERT INTO change_log (org_id, actor_id, actor_name, subject_type, subject_id, subject_name, action,
       changes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      actor.orgId,
      actor.id,
      actor.displayName,
      subject.type,
      subject.id,
      subject.name,
      action,
      JSON.stringify(changes),
      createdAt,
    ],
  );
}

export function findLatestLogEntry(db, subjectId, actions) {
  return queryRow(
    db,
    'SELECT * FROM change_log WHERE subject_id = $1 AND action = ANY ($2) ORDER BY id DESC LIMIT 1',
    [subjectId, actions],
  );
}

export function listLogEntries(db, filters, limit) {
  const { condition, values, bind } = buildCondition(CONDITIONS, filters);
  return queryRows(
    db,
    `SELECT * FROM change_log r WHERE ${condition} ORDER BY id DESC LIMIT ${bind(limit)}`,
    values,
  );
}
