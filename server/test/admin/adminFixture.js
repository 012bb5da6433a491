import assert from 'node:assert/strict';
import { beforeEach } from 'node:test';
import { buildCheck, buildStop } from '../../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../../dev/testing/serverFixture.js';
import { createApiClient } from '../../../dev/testing/testOrganisation.js';

/** Extends the server fixture with `org.adminApi`, a console session's client, and request shortcuts. */
export async function setUpAdminFixture(serverOptions) {
  const fixture = await setUpServerFixture(serverOptions);
  const { server, org } = fixture;
  beforeEach(async () => {
    org.adminApi = await createApiClient(server, org.admin, 'console');
  });

  const getAdminJson = async (path, query = {}) =>
    (await org.adminApi.get(path).query(query).expect(200)).body;
  const uploadRecord = async (userName, path, record) =>
    (await org.api[userName].post(path).send(record).expect(201)).body;
  return {
    ...fixture,
    getAdminJson,
    listAdminItems: async (path, query) => (await getAdminJson(path, query)).items,
    pullAsWorker: async (since = '') =>
      (await org.api.worker.get('/sync/pull').query({ since }).expect(200)).body,
    uploadCheck: (overrides, userName = 'worker') =>
      uploadRecord(userName, '/checks', buildCheck(org.jsa, overrides)),
    uploadStop: (overrides, userName = 'worker') =>
      uploadRecord(userName, '/stop-events', buildStop(org.jsa, overrides)),
  };
}

/** Asserts that `request` is refused with an error for `fieldName`. */
export async function assertFieldError(request, fieldName) {
  const { body } = await request.expect(422);
  assert.equal(body.details[0].path.join('.'), fieldName);
}
