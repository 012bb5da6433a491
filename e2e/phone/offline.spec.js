import { DAY_MS } from '@midrail/rules';
import { dropReply } from '../../dev/testing/testServer.js';
import { expect, FAILED_REQUEST_LOG, test } from '../support/fixtures.js';
import { listNewChecks } from '../support/records.js';

test.beforeEach(({ pages }) => pages.allowConsoleError(FAILED_REQUEST_LOG));

async function submitOfflineWithTwoPhotos(phone) {
  await phone.setOffline(true);
  await phone.startTankEntryAt(11);
  await phone.addPhoto();
  await phone.addPhoto();
  await phone.answerQuestions(['Yes']);
  await phone.submitCheck('Submitted, waiting to send');
  await phone.tapButton('Sync: 3 to send');
}

test('a check with two photos submitted in airplane mode shows as three queued items', async ({
  phone,
  server,
}) => {
  await submitOfflineWithTwoPhotos(phone);
  await expect(phone.page.getByText('Queued', { exact: true })).toHaveCount(3);
  expect(await listNewChecks(server)).toEqual([]);
});

test('after airplane mode the items reach done, and History shows the synced check with its photos', async ({
  phone,
}) => {
  await submitOfflineWithTwoPhotos(phone);
  await phone.setOffline(false);
  await expect(phone.page.getByText('Done', { exact: true })).toHaveCount(3);
  await phone.tapButton('Back');
  await phone.tapButton(/^History/);
  await phone.tapRow(/^Tank entry Today.*Synced/);
  await phone.scrollTo(phone.getButton('Photo 2 of 2'));
  await phone.expectPhotoLoaded('Photo 2 of 2');
});

test('a check sent again after its reply was dropped is stored once', async ({ phone, server }) => {
  server.interceptor = (request, response, next) => {
    if (request.method === 'POST' && request.path === '/checks') dropReply(response);
    next();
  };
  await phone.startTankEntryAt(12);
  await phone.submitCheck('Submitted, waiting to send');
  await phone.tapButton('Sync: 1 to send');
  await phone.expectText('Next try at');
  expect(await listNewChecks(server)).toHaveLength(1);

  server.interceptor = null;
  const repeatedUpload = phone.page.waitForResponse('**/checks');
  await phone.tapButton('Retry');
  await phone.expectText('Everything is sent');
  expect((await repeatedUpload).status()).toBe(200);
  expect(await listNewChecks(server)).toHaveLength(1);
});

test('a cold start with no network opens Home with the Offline badge', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.expectText('Hello Dana');
  await phone.expectText(/^Offline$/);
});

test('after 30 days offline, sign-in is needed and the queue then uploads', async ({ phone, server }) => {
  await submitOfflineWithTwoPhotos(phone);
  await phone.page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await phone.page.reload();
  await phone.expectText('Your session has ended');
  await phone.setOffline(false);
  await phone.signInAs('worker');
  await expect.poll(() => listNewChecks(server)).toHaveLength(1);
});

test("the next user of a phone does not see the first user's drafts, which come back with their owner", async ({
  phone,
}) => {
  await phone.startTankEntryAt(2);
  await phone.tapButton('Close check');
  await phone.signOut();
  await phone.signInAs('contractor');
  await phone.openTab('Drafts');
  await phone.expectText('No drafts');
  await phone.signOut();
  await phone.signInAs('worker');
  await phone.openTab('Drafts');
  await phone.expectText('1 of 11 answered');
});

test('a second tab says that the app is already open', async ({ phone, pages }) => {
  pages.allowConsoleError(/open in another tab/);
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Midrail is open in another tab.')).toBeVisible();
});
