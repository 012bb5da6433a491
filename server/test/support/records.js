import { randomUUID } from 'node:crypto';
import { drawPhoto } from '../../../dev/sample/drawPhoto.js';
import { buildCheck, buildStop } from '../../../dev/sample/recordBuilder.js';
import { QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';

export const JPEG = drawPhoto({ width: 16, height: 16 });
export const RESOLUTION = { status: 'resolved', supervisorNote: 'Valves relocked.' };
export const FAILED_ANSWER = { value: 'no', comment: 'Not in place.' };
/** Check overrides that fail "Rescue kit", a critical control that does not stop work. */
export const CRITICAL_FAILURE = { answerOverrides: { [QUESTION_INDEXES.criticalControl]: FAILED_ANSWER } };

export const listIds = (records) => records.map((record) => record.id);

export function buildResumption(adviser = 'Sam Reed') {
  return { adviser, resumedAt: new Date().toISOString() };
}

export async function getJson(api, path, query = {}) {
  return (await api.get(path).query(query).expect(200)).body;
}

/** Uploads a new check and returns the stored record. */
export async function createCheck(api, jsa, overrides) {
  return (await api.post('/checks').send(buildCheck(jsa, overrides)).expect(201)).body;
}

/** Uploads a new stop and returns the stored record. */
export async function createStop(api, jsa, overrides) {
  return (await api.post('/stop-events').send(buildStop(jsa, overrides)).expect(201)).body;
}

/** Sends a stored `stop` again with `changes`, and returns the stored record. */
export async function resendStop(api, stop, changes) {
  return (
    await api
      .post('/stop-events')
      .send({ ...stop, ...changes })
      .expect(200)
  ).body;
}

export async function patchStop(api, stop, review) {
  return (await api.patch(`/stop-events/${stop.id}`).send(review).expect(200)).body;
}

export function postPhoto(api, { id = randomUUID(), checkId = randomUUID(), content = JPEG } = {}) {
  const takenAt = new Date().toISOString();
  return api.post('/photos').field({ id, checkId, takenAt }).attach('file', content, 'photo.jpg');
}

/** Calls `sendRequest` twenty times at once, and counts the replies by status. */
export async function sendTwentyAtOnce(sendRequest) {
  const responses = await Promise.all(Array.from({ length: 20 }, () => sendRequest()));
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}
