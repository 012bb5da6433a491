import { IANAZone } from 'luxon';
import { NotFoundError } from '../errors.js';
import { findSite, insertSite, listOrganisationSites, updateSiteRow } from '../queries/sites.js';
import { createFieldError } from '../validation.js';
import { changeCatalogue } from './catalogueChange.js';

const getSubject = ({ id, name }) => ({ type: 'site', id, name });
const describeSite = ({ name, timeZone }) => ({ Name: name, 'Time zone': timeZone });

function assertTimeZone(timeZone) {
  if (!IANAZone.isValidZone(timeZone))
    throw createFieldError('timeZone', 'Choose a time zone from the list.');
}

/** Returns the site that a request's `siteId` field names, if it is in the actor's organisation. */
export async function getChosenSite(db, actor, siteId) {
  const site = await findSite(db, actor.orgId, siteId);
  if (!site) throw createFieldError('siteId', 'Choose one of your sites.');
  return site;
}

export function listSites({ pool }, actor) {
  return listOrganisationSites(pool, actor.orgId);
}

export function createSite(context, actor, fields) {
  return changeCatalogue(context, actor, async (client, _stamp, writeLog) => {
    assertTimeZone(fields.timeZone);
    const site = await insertSite(client, { ...fields, orgId: actor.orgId });
    await writeLog({ subject: getSubject(site), action: 'created', after: describeSite(site) });
    return site;
  });
}

export function updateSite(context, actor, siteId, changes) {
  return changeCatalogue(context, actor, async (client, _stamp, writeLog) => {
    const previous = await findSite(client, actor.orgId, siteId);
    if (!previous) throw new NotFoundError();
    const fields = { ...previous, ...changes };
    assertTimeZone(fields.timeZone);
    const site = await updateSiteRow(client, siteId, fields);
    await writeLog({
      subject: getSubject(site),
      action: 'updated',
      before: describeSite(previous),
      after: describeSite(site),
    });
    return site;
  });
}
