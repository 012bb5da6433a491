import { readFileSync } from 'node:fs';

const accountList = JSON.parse(readFileSync(new URL('../accounts.json', import.meta.url), 'utf8'));

/** The test logins, keyed by the local part of their email. */
export const ACCOUNTS = Object.fromEntries(
  accountList.map((account) => [account.email.split('@')[0], account]),
);
