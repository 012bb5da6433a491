import { findCheck } from '@midrail/server/src/queries/checks.js';
import { queryStops } from '@midrail/server/src/queries/stops.js';
import { loadJsaVersion } from '@midrail/server/src/services/jsaVersions.js';
import { loadCheckDetail } from '@midrail/server/src/services/recordDetail.js';
import { buildChoice, buildCriticalControl, buildHazard, buildStep } from '../../dev/sample/jsaBuilder.js';
import { publishOutline } from '../../dev/sample/publishOutline.js';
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

/** Publishes a one-question JSA at the first site. Returns its title. */
export async function publishLongWordedJsa(server) {
  const [admin] = await server.queryRows('SELECT * FROM user_profiles WHERE is_admin');
  const [site] = await server.queryRows("SELECT id FROM sites WHERE name = 'North Quarry'");
  const question =
    'Has the hydraulic accumulator on the secondary cone crusher been bled down to zero at both test points, ' +
    'with the bleed valve locked open, the gauge tapped to show that it is not stuck, and the result ' +
    'witnessed by a second competent person who has also signed the group isolation permit for today?';
  const control = buildCriticalControl(
    'Stored hydraulic energy released, proven at two points and witnessed by a second competent person',
    buildChoice(question, { stopsWork: true }),
  );
  const hazard = buildHazard(
    'Sudden movement of the bowl or high-pressure oil injection through the skin',
    'critical',
    control,
  );
  const outline = {
    title: 'Secondary cone crusher mantle and bowl liner replacement during a planned shutdown',
    activity: 'Hochdruckhydraulikanlageninstandhaltungsarbeiten',
    steps: [
      buildStep(
        'Release every source of stored energy before anyone reaches into the crushing chamber',
        hazard,
      ),
    ],
  };
  await publishOutline(server.context, admin, { siteId: site.id, outline });
  return outline.title;
}
