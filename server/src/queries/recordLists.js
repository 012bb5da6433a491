import { buildCondition } from '../database/conditions.js';
import { queryRow, queryRows } from '../database/rows.js';
import { CHECK_COLUMNS } from './checks.js';
import { queryStops } from './stops.js';

export const matchColumn = (column) => (value, bind) => `r.${column} = ${bind(value)}`;

// Each condition reads a check or a stop under the alias "r".
const RECORD_CONDITIONS = {
  orgId: matchColumn('org_id'),
  userId: matchColumn('user_id'),
  siteIds: (siteIds, bind) => `r.site_id = ANY (${bind(siteIds)})`,
  receivedFrom: (time, bind) => `r.received_at >= ${bind(time)}`,
  cursor: ({ time, id }, bind) => `(r.received_at, r.id) < (${bind(time)}, ${bind(id)})`,
};

export const HAS_STOP = 'EXISTS (SELECT FROM stop_events WHERE check_id = r.id AND user_id = r.user_id)';
export const IS_RESOLVED = 'EXISTS (SELECT FROM stop_resolutions WHERE stop_id = r.id)';

// The view's result is a CASE expression, which no index serves.
export function matchResult(result, bind) {
  return result === 'stopped' ? HAS_STOP : `r.answers_result = ${bind(result)} AND NOT ${HAS_STOP}`;
}

const CHECK_CONDITIONS = { ...RECORD_CONDITIONS, result: matchResult };

const STOP_CONDITIONS = {
  ...RECORD_CONDITIONS,
  ids: (ids, bind) => `r.id = ANY (${bind(ids)})`,
  isResolved: (isResolved) => (isResolved ? IS_RESOLVED : `NOT ${IS_RESOLVED}`),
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

/**
 * A null `limit` lists every match. The stops are picked from the table first, and LIMIT 1 keeps the view
 * out of that plan, so that its joins run only for the rows returned.
 */
export function listStops(db, filters, limit = null) {
  const { condition, values, bind } = buildCondition(STOP_CONDITIONS, filters);
  return queryStops(
    db,
    `SELECT r.*
     FROM (SELECT r.id FROM stop_events r WHERE ${condition} ${NEWEST_FIRST} LIMIT ${bind(limit)}) page,
       LATERAL (SELECT * FROM stop_records WHERE id = page.id LIMIT 1) r
     ${NEWEST_FIRST}`,
    values,
  );
}
