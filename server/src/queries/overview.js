import { buildCondition } from '../database/conditions.js';
import { queryRow, queryRows } from '../database/rows.js';
import { HAS_STOP } from './recordLists.js';
import { CHECK_TIME, STOP_CONDITIONS, STOP_TIME } from './recordSearch.js';

// $1 is a JSON list of { siteId, weekStarts }. The first of weekStarts is the start of the period.
const PERIODS = `periods AS MATERIALIZED (
  SELECT "siteId" AS site_id, "weekStarts" AS week_starts, "weekStarts"[1] AS starts_at
  FROM json_to_recordset($1) AS input ("siteId" uuid, "weekStarts" timestamptz[]))`;
const PERIOD_CHECKS = `periods JOIN checks r ON r.site_id = periods.site_id AND ${CHECK_TIME} >= starts_at`;
const PERIOD_STOPS = `periods JOIN stop_events r ON r.site_id = periods.site_id AND ${STOP_TIME} >= starts_at`;

/** Lists `{ weekIndex, result, checkCount }`, where `weekIndex` is a zero-based index into `weekStarts`. */
export function countWeeklyResults(db, periods) {
  return queryRows(
    db,
    `WITH ${PERIODS}
     SELECT width_bucket(${CHECK_TIME}, week_starts) - 1 AS week_index,
       CASE WHEN ${HAS_STOP} THEN 'stopped' ELSE r.answers_result END AS result, count(*)::int AS check_count
     FROM ${PERIOD_CHECKS} GROUP BY 1, 2`,
    [JSON.stringify(periods)],
  );
}

export function measureTimeToSeen(db, periods) {
  return queryRow(
    db,
    `WITH ${PERIODS}, delays AS (
       SELECT greatest(0, extract(epoch FROM seen_at - ${STOP_TIME}))::float8 AS seconds
       FROM ${PERIOD_STOPS} JOIN stop_acknowledgements ON stop_id = r.id
     )
     SELECT count(*)::int AS seen_count, max(seconds) AS longest_seconds,
       percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds) AS median_seconds
     FROM delays`,
    [JSON.stringify(periods)],
  );
}

export function countStops(db, filters) {
  const { condition, values } = buildCondition(STOP_CONDITIONS, filters);
  return queryRow(
    db,
    `SELECT count(*)::int AS total_count, count(*) FILTER (WHERE seen.stop_id IS NULL)::int AS unseen_count
     FROM stop_events r LEFT JOIN stop_acknowledgements seen ON seen.stop_id = r.id WHERE ${condition}`,
    values,
  );
}

/**
 * Lists the critical controls of published JSAs, worst first. Checks are grouped by their arrays before
 * unnesting, because most checks of a JSA have the same outcome. `lastVerifiedAt` looks beyond the period.
 */
export function listControlPerformance(db, periods) {
  return queryRows(
    db,
    `WITH ${PERIODS}, check_groups AS (
       SELECT jsa_id, verified_control_ids, failed_control_ids, skipped_control_ids,
         count(*) AS check_count, max(${CHECK_TIME}) AS latest_at
       FROM ${PERIOD_CHECKS} GROUP BY 1, 2, 3, 4
     ), check_totals AS (
       SELECT jsa_id, control_id,
         sum(check_count) FILTER (WHERE outcome = 'verified') AS verified_count,
         sum(check_count) FILTER (WHERE outcome = 'failed') AS failed_count,
         sum(check_count) FILTER (WHERE outcome = 'skipped') AS skipped_count,
         max(latest_at) FILTER (WHERE outcome = 'verified') AS last_verified_at
       FROM check_groups, LATERAL (
         SELECT unnest(verified_control_ids), 'verified'
         UNION ALL SELECT unnest(failed_control_ids), 'failed'
         UNION ALL SELECT unnest(skipped_control_ids), 'skipped'
       ) outcomes (control_id, outcome) GROUP BY 1, 2
     ), stop_totals AS (
       SELECT r.jsa_id, r.control_id, count(*) AS stop_count,
         count(DISTINCT r.check_id) FILTER (WHERE submitted.id IS NULL) AS unsubmitted_count
       FROM ${PERIOD_STOPS}
       LEFT JOIN checks submitted ON submitted.id = r.check_id AND submitted.user_id = r.user_id GROUP BY 1, 2
     ), performance AS MATERIALIZED (
       SELECT c.jsa_id, c.control_id, c.description, v.title AS jsa_title, sites.name AS site_name, sites.time_zone,
         coalesce(verified_count, 0)::int AS verified_count,
         (coalesce(failed_count, 0) + coalesce(unsubmitted_count, 0))::int AS failed_count,
         coalesce(unsubmitted_count, 0)::int AS unsubmitted_count,
         coalesce(skipped_count, 0)::int AS skipped_count, coalesce(stop_count, 0)::int AS stop_count,
         coalesce(last_verified_at, (
           SELECT ${CHECK_TIME} FROM checks r
           WHERE r.jsa_id = c.jsa_id AND ${CHECK_TIME} < starts_at AND c.control_id = ANY (verified_control_ids)
           ORDER BY 1 DESC LIMIT 1
         )) AS last_verified_at
       FROM periods
       JOIN sites ON sites.id = periods.site_id
       JOIN jsas j ON j.site_id = sites.id AND j.status = 'published'
       JOIN jsa_versions v ON v.jsa_id = j.id AND v.version = j.version
       JOIN published_controls c ON c.jsa_id = j.id AND c.critical
       LEFT JOIN check_totals ON (check_totals.jsa_id, check_totals.control_id) = (c.jsa_id, c.control_id)
       LEFT JOIN stop_totals ON (stop_totals.jsa_id, stop_totals.control_id) = (c.jsa_id, c.control_id)
     )
     SELECT * FROM performance
     ORDER BY failed_count::float8 / greatest(1, failed_count + verified_count) DESC, stop_count DESC,
       last_verified_at NULLS FIRST, skipped_count DESC, jsa_title, description`,
    [JSON.stringify(periods)],
  );
}

/** Compiling the overview's aggregates takes PostgreSQL longer than running them. Lasts until commit. */
export async function disableJit(client) {
  await client.query('SET LOCAL jit = off');
}

export function summarizeMailFailures(db, orgId) {
  return queryRow(
    db,
    `SELECT count(*)::int AS failing_count, (array_agg(email_error ORDER BY created_at DESC))[1] AS latest_error
     FROM alerts WHERE org_id = $1 AND email_error IS NOT NULL`,
    [orgId],
  );
}
