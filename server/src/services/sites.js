import { insertSite } from '../queries/sites.js';
import { changeCatalogue } from './catalogueChange.js';

export function createSite(context, actor, site) {
  return changeCatalogue(context, actor, (client) => insertSite(client, { ...site, orgId: actor.orgId }));
}
