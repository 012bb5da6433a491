import { TokenUnavailableError } from '../backend/backendErrors.js';

/** Caches the keychain's tokens in memory, one per user. */
export function createTokenVault(tokenStore) {
  const tokensByUserId = new Map();
  return {
    /** Returns the token, or null when there is none. A failed read throws and is not cached. */
    async getToken(userId) {
      if (tokensByUserId.has(userId)) return tokensByUserId.get(userId);
      const token = await tokenStore.readToken(userId).catch((error) => {
        throw new TokenUnavailableError(error);
      });
      // A sign-in may have stored a newer token during the read.
      if (!tokensByUserId.has(userId)) tokensByUserId.set(userId, token);
      return tokensByUserId.get(userId);
    },
    async saveToken(userId, token) {
      await tokenStore.writeToken(userId, token);
      tokensByUserId.set(userId, token);
    },
    async deleteToken(userId) {
      tokensByUserId.set(userId, null);
      // A token left in the keychain is never used, because SQLite says who has a session.
      await tokenStore.deleteToken(userId).catch(() => {});
    },
  };
}
