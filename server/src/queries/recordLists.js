import { buildCondition } from '../database/conditions.js';
import { queryRow, queryRows } from '../database/rows.js';
import { CHECK_COLUMNS } from './checks.js';
import { queryStops } from './stops.js';

const matchColumn = (column) => (value, bind) => `r.${column} = ${bind(value)}`;

// Each condition reads the record view under the alias "r".
const RECORD_CONDITIONS = {
  orgId: matchColumn('org_id'),
  userId: matchColumn('user_id'),
  siteIds: (siteIds, bind) => `r.site_id = ANY (${bind(siteIds)})`,
  receivedFrom: (time, bind) => `r.received_at >= ${bind(time)}`,
  cursor: ({ receivedAt, id }, bind) => `(r.received_at, r.id) < (${bind(receivedAt)}, ${bind(id)})`,
};

const CHECK_CONDITIONS = {
  ...RECORD_CONDITIONS,
  // The view's result is a CASE expression, which no index serves.
  result: (result, bind) =>
    result === 'stopped'
      ? '(r.id, r.user_id) IN (SELECT check_id, user_id FROM stop_events)'
      : `r.answers_result = ${bind(result)} AND r.result <> 'stopped'`,
};

const STOP_CONDITIONS = {
  ...RECORD_CONDITIONS,
  ids: (ids, bind) => `r.id = ANY (${bind(ids)})`,
  isResolved: (isResolved) =>
    `${isResolved ? '' : 'NOT'} EXISTS (SELECT FROM stop_resolutions WHERE stop_id = r.id)`,
};

const NEWEST_FIRST = 'ORDER BY r.received_at DESC, r.id DESC';

export function listChecks(db, filters, limit) {
  const { condition, values, bind } = buildCondition(CHECK_CONDITIONS, filters);
  return queryRows(
    db,
    `SELECT ${CHECK_COLUMNS} FROM check_records r WHERE ${condition} ${NEWEST_FIRST} LIMIT ${bind(limit)}`,
    values,
  );
}

export async function countChecks(db, filters) {
  const { condition, values } = buildCondition(CHECK_CONDITIONS, filters);
  const { checkCount } = await queryRow(
    db,
    `SELECT count(*)::int AS check_count FROM check_records r WHERE ${condition}`,
    values,
  );
  return checkCount;
}

/** A null `limit` lists every match. */
export function listStops(db, filters, limit = null) {
  const { condition, values, bind } = buildCondition(STOP_CONDITIONS, filters);
  return queryStops(
    db,
    `SELECT * FROM stop_records r WHERE ${condition} ${NEWEST_FIRST} LIMIT ${bind(limit)}`,
    values,
  );
}
