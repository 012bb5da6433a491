import { DAY_MS, LIMITS, MINUTE_MS } from '@midrail/rules';
import {
  activateAccount,
  getAccount,
  listAccountsWithToken,
  updateAccountStatus,
  updateLastAuthenticatedAt,
} from '../../storage/accounts.js';
import { createSerialQueue } from '../../storage/serialQueue.js';
import { countUnsentItems } from '../../storage/syncItems.js';
import { HttpError, UnexpectedReplyError } from '../backend/backendErrors.js';
import { createStore } from '../store.js';
import { applyPull } from '../sync/applyPull.js';
import { createTokenVault } from './tokenVault.js';

/** Owns who is signed in, and every user's token. State: `{ userId, isRestored, expiredEmail }`. */
export function createSession({ database, device, backend, clock }) {
  const store = createStore({ userId: null, isRestored: false, expiredEmail: null });
  const vault = createTokenVault(device.tokenStore);
  const lastRecordedReplyTimes = new Map();
  // A transition writes both the keychain and SQLite, so two must not interleave.
  const enqueueTransition = createSerialQueue();

  const readAccount = (userId) => database.read((sql) => getAccount(sql, userId));

  async function dropSession(userId) {
    const { status, user } = await readAccount(userId);
    await database.write((sql) => updateAccountStatus(sql, userId, 'inactive'));
    if (status === 'active') store.setState({ userId: null, expiredEmail: user.email });
    await vault.deleteToken(userId);
  }

  /** Ends the session after 30 days with no reply. A signed-out user's token is left for the server to refuse. */
  function expireIfStale(userId) {
    return enqueueTransition(async () => {
      const { status, lastAuthenticatedAt, pullStamp } = await readAccount(userId);
      const nowMs = clock.now();
      if (status !== 'active' || nowMs - lastAuthenticatedAt <= LIMITS.phoneSessionMs) return;
      // A reply cannot predate the server's stamp. If it seems to, a slow clock has since been corrected.
      const stampMs = Date.parse(pullStamp);
      const isClockCorrected = lastAuthenticatedAt < stampMs - DAY_MS && nowMs > stampMs - DAY_MS;
      await (isClockCorrected ? extendSession(userId) : dropSession(userId));
    });
  }

  function expireToken(userId, rejectedToken) {
    return enqueueTransition(async () => {
      if ((await vault.getToken(userId)) === rejectedToken) await dropSession(userId);
    });
  }

  async function extendSession(userId) {
    const nowMs = clock.now();
    if (Math.abs(nowMs - (lastRecordedReplyTimes.get(userId) ?? Infinity)) < MINUTE_MS) return;
    await database.write((sql) => updateLastAuthenticatedAt(sql, userId, nowMs), { isSilent: true });
    lastRecordedReplyTimes.set(userId, nowMs);
  }

  /**
   * Runs `request(token)` with the token of `userId`. A 401 ends that user's session.
   * A reply that fails `isExpectedReply` did not come from the server, and does not extend the session.
   */
  async function callWithToken(userId, request, isExpectedReply = () => true) {
    const token = await vault.getToken(userId);
    try {
      if (!token) throw new HttpError(401, 'Sign in to continue.');
      const reply = await request(token);
      if (!isExpectedReply(reply)) throw new UnexpectedReplyError();
      // A full disk must not turn a good reply into a failure. The next reply writes the time again.
      await extendSession(userId).catch(() => {});
      return reply;
    } catch (error) {
      if (error.status === 401) await expireToken(userId, token);
      throw error;
    }
  }

  // SQLite says who is signed in, not the keychain: a token can outlive a reinstall, and a read can fail.
  async function restoreSession() {
    const accounts = await database.read(listAccountsWithToken);
    const activeAccount = accounts.find((account) => account.status === 'active');
    if (activeAccount) store.setState({ userId: activeAccount.userId, isRestored: true });
  }

  async function signIn(credentials) {
    const { token, ...pull } = await backend.login(credentials);
    if (!token || !pull.user) throw new UnexpectedReplyError();
    const userId = pull.user.id;
    await enqueueTransition(async () => {
      const previousToken = await vault.getToken(userId).catch(() => null);
      await vault.saveToken(userId, token);
      await database.write(async (sql) => {
        await activateAccount(sql, userId, clock.now());
        await applyPull(sql, pull, clock.now());
      });
      store.setState({ userId, isRestored: false, expiredEmail: null });
      // Best effort: a token that is not revoked here is no longer stored, and expires on the server.
      if (previousToken && previousToken !== token) backend.logout(previousToken).catch(() => {});
    });
  }

  /** Keeps the token, so that unsent work still uploads. `revokeIfDrained` finishes the sign-out. */
  function signOut() {
    return enqueueTransition(async () => {
      const { userId } = store.getState();
      await database.write((sql) => updateAccountStatus(sql, userId, 'draining'));
      store.setState({ userId: null, expiredEmail: null });
    });
  }

  async function revokeIfDrained(userId) {
    const token = await enqueueTransition(async () => {
      const { status } = await readAccount(userId);
      const { unsentCount } = await database.read((sql) => countUnsentItems(sql, userId));
      if (status !== 'draining' || unsentCount > 0) return null;
      const storedToken = await vault.getToken(userId);
      if (!storedToken) await dropSession(userId);
      return storedToken;
    });
    if (!token) return;
    await backend.logout(token).catch((error) => {
      if (error.status !== 401) throw error;
    });
    await expireToken(userId, token);
  }

  return {
    store,
    getToken: vault.getToken,
    callWithToken,
    restoreSession,
    signIn,
    signOut,
    expireIfStale,
    revokeIfDrained,
  };
}
