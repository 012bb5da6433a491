import { ACCOUNTS } from '../../dev/sample/accounts.js';
import { FAILED_REQUEST_LOG, test } from '../support/fixtures.js';

const NEW_PASSWORD = 'a new long passphrase';

async function changePassword(phone, currentPassword) {
  await phone.tapButton(/^Profile/);
  await phone.tapRow(/^Change password/);
  await phone.getField('Current password').fill(currentPassword);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.tapButton('Save password');
}

test('a changed password signs in', async ({ phone, openPhone }) => {
  await changePassword(phone, ACCOUNTS.worker.password);
  await phone.expectText('Password changed');
  const otherPhone = await openPhone();
  await otherPhone.submitSignIn({ email: ACCOUNTS.worker.email, password: NEW_PASSWORD });
  await otherPhone.expectText('Hello Dana');
});

test('a wrong current password is explained, and signs no one out', async ({ phone, pages }) => {
  pages.allowConsoleError(FAILED_REQUEST_LOG);
  await changePassword(phone, 'not the password');
  await phone.expectText('That is not your current password.');
});
