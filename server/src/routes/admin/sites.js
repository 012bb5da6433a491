import { siteSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { createSite, listSites, updateSite } from '../../services/sites.js';
import { createResourceRouter } from './resourceRouter.js';

export function createSiteRoutes(context) {
  return createResourceRouter(context, '/admin/sites', {
    listItems: listSites,
    createItem: createSite,
    updateItem: updateSite,
    newItemSchema: siteSchema,
    changesSchema: siteSchema.partial(),
  });
}
