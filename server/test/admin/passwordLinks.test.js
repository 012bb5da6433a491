import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { DAY_MS } from '@midrail/rules';
import { PASSWORD_LINK_DAYS } from '@midrail/rules/src/schemas/passwordLinks.js';
import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import supertest from 'supertest';
import { TEST_PASSWORD } from '../../../dev/testing/testOrganisation.js';
import { assertFieldError, setUpAdminFixture } from './adminFixture.js';

const NEW_PASSWORD = 'a new long password';

const mailer = createTransport({ streamTransport: true, buffer: true }, { from: 'midrail@midrail.test' });
const sendMail = mock.method(mailer, 'sendMail');
const { server, context, org } = await setUpAdminFixture({ mailer });

async function issueLink() {
  const { body } = await org.adminApi.post(`/admin/users/${org.users.worker.id}/password-link`).expect(201);
  return { ...body, token: new URL(body.url).hash.slice(1) };
}

const patchWorker = (changes) =>
  org.adminApi.patch(`/admin/users/${org.users.worker.id}`).send(changes).expect(200);
const redeemLink = ({ token }, newPassword = NEW_PASSWORD) =>
  supertest(server.url).post('/admin/password-link/redeem').send({ token, newPassword });

test('a link sets the password that the phone signs in with', async () => {
  await redeemLink(await issueLink()).expect(204);
  await supertest(server.url)
    .post('/auth/login')
    .send({ email: org.users.worker.email, password: NEW_PASSWORD })
    .expect(200);
});

test("setting a password ends the user's sessions", async () => {
  await redeemLink(await issueLink()).expect(204);
  await org.api.worker.get('/sync/pull').expect(401);
});

test('a link works once, even when it is used twice at the same time', async () => {
  const link = await issueLink();
  const responses = await Promise.all([redeemLink(link), redeemLink(link)]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [204, 404]);
});

test('a refused password does not use up the link', async () => {
  const link = await issueLink();
  await assertFieldError(redeemLink(link, 'short'), 'newPassword');
  await redeemLink(link).expect(204);
});

const CANCELLATIONS = {
  'it expires': () => context.clock.advanceTime(PASSWORD_LINK_DAYS * DAY_MS),
  'a newer link is issued': issueLink,
  'the email is corrected': () => patchWorker({ email: `corrected-${org.users.worker.email}` }),
  'the person is deactivated': () => patchWorker({ active: false }),
  'the password is changed': () =>
    org.api.worker.post('/auth/password').send({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD }),
};

for (const [cause, cancelLink] of Object.entries(CANCELLATIONS)) {
  test(`a link stops working when ${cause}`, async () => {
    const link = await issueLink();
    await cancelLink();
    await redeemLink(link).expect(404);
  });
}

test('the e-mail holds the link, and markup and line breaks in a name stay text', async () => {
  await patchWorker({ displayName: '<b>Dana</b>\r\nBcc: other@midrail.test' });
  const { url } = await issueLink();
  const email = await simpleParser((await sendMail.mock.calls.at(-1).result).message);
  assert.ok(email.text.includes(url));
  assert.ok(email.text.includes('<b>Dana</b>'));
  assert.equal(email.html, false);
  assert.equal(email.bcc, undefined);
});

test('a link whose e-mail fails is reported as such and still works', async () => {
  sendMail.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection refused')));
  const link = await issueLink();
  assert.equal(link.emailStatus, 'failed');
  await redeemLink(link).expect(204);
});
