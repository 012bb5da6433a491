import { insertAsset } from '../queries/assets.js';
import { changeCatalogue } from './catalogueChange.js';

export function createAsset(context, actor, asset) {
  return changeCatalogue(context, actor, (client, stamp) =>
    insertAsset(client, { ...asset, orgId: actor.orgId }, stamp),
  );
}
