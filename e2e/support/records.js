import { findCheck } from '@midrail/server/src/queries/checks.js';
import { queryStops } from '@midrail/server/src/queries/stops.js';
import { loadJsaVersion } from '@midrail/server/src/services/jsaVersions.js';
import { loadCheckDetail } from '@midrail/server/src/services/recordDetail.js';
import { publishNextVersion } from '../../dev/testing/testOrganisation.js';

// The sample's history ends yesterday afternoon, so anything this recent was made by the test.
const IS_NEW = "received_at > now() - interval '1 hour'";

export function listNewChecks(server) {
  return server.queryRows(`SELECT id FROM checks WHERE ${IS_NEW} ORDER BY received_at`);
}

export async function getLatestCheck(server) {
  const { id } = (await listNewChecks(server)).at(-1);
  return loadCheckDetail(server.context, await findCheck(server.context.pool, id));
}

export function listNewStops(server) {
  return queryStops(server.context.pool, `SELECT * FROM stop_records WHERE ${IS_NEW} ORDER BY received_at`);
}

export async function republishJsa(server, title) {
  const [admin] = await server.queryRows('SELECT * FROM user_profiles WHERE is_admin');
  const [{ jsaId }] = await server.queryRows('SELECT jsa_id FROM jsa_versions WHERE title = $1', [title]);
  return publishNextVersion(server.context, admin, await loadJsaVersion(server.context, jsaId, 1));
}
