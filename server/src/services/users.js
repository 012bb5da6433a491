import { findUser, insertUser, replaceSiteGrants } from '../queries/users.js';
import { changeCatalogue } from './catalogueChange.js';

export function createUser(context, actor, { siteIds, ...user }) {
  const { orgId } = actor;
  return changeCatalogue(context, actor, async (client, stamp) => {
    const userId = await insertUser(client, { ...user, orgId }, stamp);
    await replaceSiteGrants(client, { orgId, userId, siteIds }, stamp);
    return findUser(client, userId);
  });
}

export function setUserSites(context, actor, userId, siteIds) {
  return changeCatalogue(context, actor, (client, stamp) =>
    replaceSiteGrants(client, { orgId: actor.orgId, userId, siteIds }, stamp),
  );
}
