import { hash } from 'node:crypto';
import * as deviceActions from './deviceActions.js';
import {
  assertCacheEqualsFreshPull,
  assertQueueDrainsUnattended,
  assertRetryDrainsQueue,
} from './phoneInvariants.js';
import { createRandom } from './random.js';
import * as serverActions from './serverActions.js';
import { assertRecordsStored } from './serverInvariants.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { createUnreliableServer } from './unreliableServer.js';
import * as userActions from './userActions.js';

const ACTION_COUNT = 50;

const ACTION_WEIGHTS = [
  [userActions.submitCheck, 9],
  [userActions.raiseStop, 5],
  [userActions.addStopEvidence, 5],
  [userActions.deleteDraft, 1],
  [userActions.switchUser, 2],
  [deviceActions.scheduleKill, 6],
  [deviceActions.changeNetwork, 4],
  [deviceActions.changeHardwareFaults, 2],
  [deviceActions.setWallTime, 2],
  [deviceActions.waitInForeground, 2],
  [deviceActions.waitInBackground, 2],
  [deviceActions.deletePhotoFile, 1],
  [serverActions.editCatalogue, 5],
  [serverActions.resolveStop, 1],
  [serverActions.revokeSessions, 1],
  [serverActions.changeFaultRate, 3],
  [serverActions.restartServer, 1],
];
const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => Array(weight).fill(action));

async function runActions(simulation, phones) {
  const { random, expected } = simulation;
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    const [phone, action] = [random.pickItem(phones), random.pickItem(WEIGHTED_ACTIONS)];
    // Each action draws from its own source, so that one cut short does not change those that follow.
    const actionRandom = createRandom(`${simulation.seed}:action:${actionIndex}`);
    await phone.runAction(() => action({ ...simulation, actionIndex, random: actionRandom }, phone));
    for (const [fileName, content] of phone.hardware.documentFiles) {
      expected.hashesByFileName.set(fileName, hash('sha256', content));
    }
  }
}

/**
 * Runs random actions on three phones, removes every fault, and asserts that nothing was lost. `seed` fixes
 * the actions and the sequence of faults. Requests really race, so a failing seed may need several runs.
 */
export async function runSimulation({ server, org, seed }) {
  const phones = [];
  for (const user of [org.users.worker, org.users.worker, org.users.coworker]) {
    const phone = await createSimulatedPhone(server);
    await phone.signIn(user);
    phones.push(phone);
  }
  const unreliableServer = createUnreliableServer(server, createRandom(`${seed}:faults`));
  const simulation = {
    server,
    context: server.context,
    org,
    seed,
    random: createRandom(seed),
    unreliableServer,
    jsas: [org.jsa],
    assets: [org.asset],
    expected: {
      checksById: new Map(),
      userIdsByStopId: new Map(),
      stopFacts: [],
      hashesByFileName: new Map(),
      deletedPhotoIds: new Set(),
    },
  };

  try {
    await serverActions.seedCatalogue(simulation);
    await runActions(simulation, phones);
    unreliableServer.faultRate = 0;
    for (const phone of phones) await assertQueueDrainsUnattended(simulation, phone);
    for (const phone of phones) await assertCacheEqualsFreshPull(simulation, phone);
    for (const phone of phones) await assertRetryDrainsQueue(simulation, phone);
    await assertRecordsStored(simulation);
  } finally {
    phones.forEach((phone) => phone.close());
    await unreliableServer.close();
  }
}
