import { buildCondition } from '../database/conditions.js';
import { queryRows } from '../database/rows.js';
import { matchColumn } from './recordLists.js';

const CONDITIONS = {
  orgId: matchColumn('org_id'),
  siteId: matchColumn('site_id'),
  ids: (ids, bind) => `r.id = ANY (${bind(ids)})`,
  assetId: (assetId, bind) => `r.id IN (SELECT jsa_id FROM jsa_assets WHERE asset_id = ${bind(assetId)})`,
};

/** Lists JSAs without their content. The title is the published one, or the draft's before version 1. */
export function listJsaSummaries(db, filters) {
  const { condition, values } = buildCondition(CONDITIONS, filters);
  return queryRows(
    db,
    `SELECT r.id, r.site_id, sites.name AS site_name, r.status, r.version, r.draft IS NOT NULL AS has_draft,
       coalesce(v.title, r.draft ->> 'title') AS title, coalesce(v.activity, r.draft ->> 'activity') AS activity,
       v.published_at, ARRAY(SELECT asset_id FROM jsa_assets WHERE jsa_id = r.id) AS asset_ids
     FROM jsas r JOIN sites ON sites.id = r.site_id
     LEFT JOIN jsa_versions v ON v.jsa_id = r.id AND v.version = r.version
     WHERE ${condition} ORDER BY lower(coalesce(v.title, r.draft ->> 'title')), sites.name, r.id`,
    values,
  );
}
