import assert from 'node:assert/strict';
import { QUESTION_INDEXES } from '../../../../../dev/testing/testJsa.js';
import { buildPhotoFileName } from '../../../../src/services/checks/photoEvidence.js';

const SERVER_QUERIES = {
  checks: `SELECT *, (
      SELECT json_agg(json_build_array(value, comment, photo_ids) ORDER BY question_index)
      FROM answers WHERE check_id = checks.id) AS answers
    FROM checks WHERE org_id = $1`,
  stops: `SELECT *, (SELECT string_agg(comment, '') FROM stop_revisions WHERE stop_id = stop.id) AS all_comments,
      ARRAY(SELECT user_id::text FROM alerts WHERE stop_id = stop.id AND kind <> 'resolution') AS alerted_user_ids
    FROM stop_records stop WHERE org_id = $1`,
  photos: `SELECT id, user_id, encode(sha256(content), 'hex') AS hash FROM photos
    WHERE user_id IN (SELECT id FROM users WHERE org_id = $1)`,
};

async function loadRowsById({ server, org }, queryName) {
  const rows = await server.queryRows(SERVER_QUERIES[queryName], [org.admin.orgId]);
  return new Map(rows.map((row) => [row.id, row]));
}

function assertPhotosStored({ expected }, photos, record, photoIds) {
  for (const photoId of photoIds) {
    const isReportedLost = expected.deletedPhotoIds.has(photoId) && record.lostPhotoIds.includes(photoId);
    if (!isReportedLost)
      assert.equal(photos.get(photoId)?.userId, record.userId, `Photo ${photoId} is missing`);
  }
}

function assertChecksStored(simulation, { checks, photos }) {
  const { checksById } = simulation.expected;
  assert.deepEqual(
    [...checks.keys()].filter((id) => !checksById.has(id)),
    [],
  );
  for (const [id, { userId, phone, answers, isSubmitted }] of checksById) {
    const check = checks.get(id);
    // A submit that was cut short must leave either the draft or the check.
    const isDraft = !isSubmitted && phone.queryRows('SELECT 1 FROM drafts WHERE id = ?', [id]).length > 0;
    assert.equal(check?.userId, isDraft ? undefined : userId, `Check ${id} is missing or has the wrong user`);
    if (isDraft) continue;
    assert.deepEqual(
      check.answers,
      answers.map(({ value, comment, photoIds }) => [value, comment, photoIds]),
    );
    assertPhotosStored(
      simulation,
      photos,
      check,
      answers.flatMap((answer) => answer.photoIds),
    );
  }
}

function assertStopsStored(simulation, { stops, photos }) {
  const { userIdsByStopId, stopFacts } = simulation.expected;
  for (const { id, userId } of stops.values())
    assert.equal(userId, userIdsByStopId.get(id), `Stop ${id} has the wrong user`);
  for (const { stopId, photoIds, adviser, note } of stopFacts) {
    const stop = stops.get(stopId);
    assert.ok(stop, `Stop ${stopId} is missing`);
    if (adviser) assert.equal(stop.adviser, adviser);
    if (note) assert.ok(stop.allComments.includes(note), `No revision of stop ${stopId} has ${note}`);
    assert.deepEqual(
      photoIds.filter((photoId) => !stop.photoIds.includes(photoId)),
      [],
    );
    assertPhotosStored(simulation, photos, stop, photoIds);
  }
}

function listExpectedRecipientIds({ admin, users, site, jsa }, stop) {
  const supervisor = stop.siteId === site.id ? users.supervisor : users.otherSupervisor;
  const isOwnedControl = stop.controlId === jsa.questions[QUESTION_INDEXES.stopControl].controlId;
  return [
    supervisor.id === stop.userId ? admin.id : supervisor.id,
    ...(isOwnedControl ? [users.owner.id] : []),
  ];
}

/** Compares PostgreSQL with what the users were told is saved. */
export async function assertRecordsStored(simulation) {
  const { org, expected } = simulation;
  const [checks, stops, photos] = await Promise.all(
    ['checks', 'stops', 'photos'].map((name) => loadRowsById(simulation, name)),
  );
  assertChecksStored(simulation, { checks, photos });
  assertStopsStored(simulation, { stops, photos });
  for (const { id, userId, hash } of photos.values()) {
    assert.equal(
      hash,
      expected.hashesByFileName.get(buildPhotoFileName(userId, id)),
      `Photo ${id} has the wrong content or user`,
    );
  }
  for (const stop of stops.values()) {
    assert.deepEqual(stop.alertedUserIds.sort(), listExpectedRecipientIds(org, stop).sort());
  }
}
