import { createAsset, updateAsset } from '@midrail/server/src/services/assets.js';
import { retireJsa, setControlOwner, setJsaAssets } from '@midrail/server/src/services/jsas.js';
import { reviewStop } from '@midrail/server/src/services/stopReview.js';
import { setUserSites } from '@midrail/server/src/services/users.js';
import { publishOutline } from '../../../../../dev/sample/publishOutline.js';
import { QUESTION_INDEXES, TEST_OUTLINE } from '../../../../../dev/testing/testJsa.js';
import { publishNextVersion } from '../../../../../dev/testing/testOrganisation.js';

// Supervisors and the owners of stop-work controls never change, so each stop's recipients are known.
const pickWorker = ({ org, random }) => random.pickItem([org.users.worker, org.users.coworker]);

async function publishNewJsa({ context, org, random, jsas }) {
  const siteId = random.pickItem([org.site, org.otherSite]).id;
  jsas.push(await publishOutline(context, org.admin, { siteId, outline: TEST_OUTLINE }));
}

function reviseJsa({ context, org, actionIndex }, jsa) {
  return publishNextVersion(context, org.admin, jsa, { title: `Revision ${actionIndex}` });
}

function withdrawJsa({ context, org }, jsa) {
  return retireJsa(context, org.admin, jsa.id);
}

async function linkNewAsset({ context, org, actionIndex, assets }, { id, siteId }) {
  const pin = String(100_000 + actionIndex);
  const asset = await createAsset(context, org.admin, {
    siteId,
    name: `Pump ${pin}`,
    type: 'equipment',
    pin,
    qrValue: `QR-${pin}`,
  });
  assets.push(asset);
  await setJsaAssets(context, org.admin, id, [asset.id]);
}

function archiveOrMoveAsset({ context, org, random, assets }) {
  const changes = random.pickItem([
    { archived: true },
    { siteId: org.site.id },
    { siteId: org.otherSite.id },
  ]);
  return updateAsset(context, org.admin, random.pickItem(assets).id, changes);
}

function changeControlOwner({ context, org }, jsa) {
  const { supervisor, otherSupervisor } = org.users;
  return setControlOwner(context, org.admin, jsa.id, {
    controlId: jsa.questions[QUESTION_INDEXES.ordinaryControl].controlId,
    ownerUserId: jsa.siteId === org.site.id ? supervisor.id : otherSupervisor.id,
  });
}

function changeWorkerSites(simulation) {
  const { context, org, random } = simulation;
  const sites = random.pickItem([[org.site], [org.otherSite], [org.site, org.otherSite]]);
  return setUserSites(
    context,
    org.admin,
    pickWorker(simulation).id,
    sites.map((site) => site.id),
  );
}

const CATALOGUE_EDITS = [
  publishNewJsa,
  reviseJsa,
  withdrawJsa,
  linkNewAsset,
  archiveOrMoveAsset,
  changeControlOwner,
  changeWorkerSites,
];

export async function seedCatalogue(simulation) {
  await publishNewJsa(simulation);
  await publishNewJsa(simulation);
}

export function editCatalogue(simulation) {
  const { random, jsas } = simulation;
  return random.pickItem(CATALOGUE_EDITS)(simulation, random.pickItem(jsas));
}

export async function resolveStop({ server, context, org, random }) {
  const stop = random.pickItem(
    await server.queryRows('SELECT id FROM stop_records WHERE site_id = $1 AND resolved_at IS NULL', [
      org.site.id,
    ]),
  );
  if (stop)
    await reviewStop(context, org.users.supervisor, stop.id, {
      status: 'resolved',
      supervisorNote: 'Made safe',
    });
}

export function revokeSessions(simulation) {
  return simulation.server.queryRows('DELETE FROM sessions WHERE user_id = $1', [pickWorker(simulation).id]);
}

export function changeFaultRate({ unreliableServer, random }) {
  unreliableServer.faultRate = random.pickItem([0, 0.25, 0.25, 0.6, 1]);
}

export function restartServer({ unreliableServer }) {
  return unreliableServer.restart();
}
