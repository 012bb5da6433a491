import { isDeepStrictEqual } from 'node:util';
import { EMPLOYMENT_LABELS, ROLE_LABELS } from '@midrail/rules';
import { NotFoundError } from '../errors.js';
import { listAdministrators } from '../queries/alerts.js';
import { deletePasswordLink } from '../queries/passwordLinks.js';
import { deleteUserSessions } from '../queries/sessions.js';
import { listSitesByIds } from '../queries/sites.js';
import {
  findUser,
  insertUser,
  listOrganisationUsers,
  replaceSiteGrants,
  updateUserRow,
} from '../queries/users.js';
import { createFieldError } from '../validation.js';
import { changeCatalogue } from './catalogueChange.js';
import { formatFlag } from './changeLog.js';

const LAST_ADMINISTRATOR_MESSAGE =
  'This is the last administrator. Make someone else an administrator first.';

export function getUserSubject({ id, displayName }) {
  return { type: 'user', id, name: displayName };
}

export async function describeUser(db, user) {
  const sites = await listSitesByIds(db, user.siteIds);
  return {
    Name: user.displayName,
    Email: user.email,
    Role: ROLE_LABELS[user.role],
    Employment: EMPLOYMENT_LABELS[user.employment],
    Sites: sites.map((site) => site.name).join(', '),
    Administrator: formatFlag(user.isAdmin),
    Active: formatFlag(user.active),
  };
}

export async function getUser(db, actor, userId) {
  const user = await findUser(db, userId);
  if (user?.orgId !== actor.orgId) throw new NotFoundError();
  return user;
}

/** Returns the user that a request's `ownerUserId` field names, if they can work at `siteId`. */
export async function getChosenOwner(db, ownerUserId, siteId) {
  const owner = await findUser(db, ownerUserId);
  if (!owner?.active || !owner.siteIds.includes(siteId)) {
    throw createFieldError('ownerUserId', "Choose someone who works at this JSA's site.");
  }
  return owner;
}

async function grantSites(client, { orgId, userId, siteIds }, stamp) {
  const sites = await listSitesByIds(client, siteIds);
  if (sites.filter((site) => site.orgId === orgId).length !== siteIds.length) {
    throw createFieldError('siteIds', 'Choose from your own sites.');
  }
  await replaceSiteGrants(client, { orgId, userId, siteIds }, stamp);
}

export function listUsers({ pool }, actor) {
  return listOrganisationUsers(pool, actor.orgId);
}

export function createUser(context, actor, { siteIds, ...fields }) {
  const { orgId } = actor;
  return changeCatalogue(context, actor, async (client, stamp, writeLog) => {
    const userId = await insertUser(client, { ...fields, orgId }, stamp);
    await grantSites(client, { orgId, userId, siteIds }, stamp);
    const user = await findUser(client, userId);
    await writeLog({
      subject: getUserSubject(user),
      action: 'created',
      after: await describeUser(client, user),
    });
    return user;
  });
}

export function updateUser(context, actor, userId, changes) {
  const { orgId } = actor;
  return changeCatalogue(context, actor, async (client, stamp, writeLog) => {
    const previous = await getUser(client, actor, userId);
    const user = { ...previous, ...changes };
    // A link that went to a mistyped address must stop working.
    if (!user.active || user.email !== previous.email) await deletePasswordLink(client, userId);
    await updateUserRow(client, user);
    // Otherwise reactivation would revive the token on a lost phone.
    if (!user.active) await deleteUserSessions(client, userId, null);
    // The stamp lock serialises this test, so two administrators cannot remove each other at once.
    if ((await listAdministrators(client, orgId)).length === 0) {
      throw createFieldError(user.isAdmin ? 'active' : 'isAdmin', LAST_ADMINISTRATOR_MESSAGE);
    }
    // Replacing the grants makes the user's phone download everything again.
    if (!isDeepStrictEqual(new Set(user.siteIds), new Set(previous.siteIds))) {
      await grantSites(client, { orgId, userId, siteIds: user.siteIds }, stamp);
    }
    await writeLog({
      subject: getUserSubject(user),
      action: 'updated',
      before: await describeUser(client, previous),
      after: await describeUser(client, user),
    });
    return user;
  });
}

export function setUserSites(context, actor, userId, siteIds) {
  return updateUser(context, actor, userId, { siteIds });
}
