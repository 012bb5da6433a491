import { getAccount } from '../storage/accounts.js';
import { createStore } from './store.js';

/** The user's cached profile. State: `{ user, sites }`. */
export function createProfile({ userId, database, backend, callWithToken }) {
  const store = createStore({ user: null, sites: [] });

  async function reloadProfile() {
    const { user, sites } = await database.read((sql) => getAccount(sql, userId));
    // Most pulls change nothing, and an equal state must not re-render every screen.
    if (JSON.stringify({ user, sites }) !== JSON.stringify(store.getState())) store.setState({ user, sites });
  }

  const changePassword = (passwords) => callWithToken((token) => backend.changePassword(token, passwords));

  return { store, reloadProfile, changePassword };
}
