import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// With the default accessibility, a background sync cannot read the token on a locked iPhone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const buildKey = (userId) => `token.${userId}`;

export const tokenStore = {
  readToken: (userId) => getItemAsync(buildKey(userId), OPTIONS),
  writeToken: (userId, token) => setItemAsync(buildKey(userId), token, OPTIONS),
  deleteToken: (userId) => deleteItemAsync(buildKey(userId), OPTIONS),
};
