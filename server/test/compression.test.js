import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCheck } from '../../dev/sample/recordBuilder.js';
import { setUpServerFixture } from '../../dev/testing/serverFixture.js';

const { org } = await setUpServerFixture();

test('a pull is compressed', async () => {
  await org.api.worker.get('/sync/pull').expect(200).expect('Content-Encoding', 'gzip');
});

test('the reply to a check upload is not compressed', async () => {
  const response = await org.api.worker.post('/checks').send(buildCheck(org.jsa)).expect(201);
  assert.equal(response.get('Content-Encoding'), undefined);
});
