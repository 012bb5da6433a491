import { assetChangesSchema, newAssetSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { createAsset, listAssets, updateAsset } from '../../services/assets.js';
import { createResourceRouter } from './resourceRouter.js';

export function createAssetRoutes(context) {
  return createResourceRouter(context, '/admin/assets', {
    listItems: listAssets,
    createItem: createAsset,
    updateItem: updateAsset,
    newItemSchema: newAssetSchema,
    changesSchema: assetChangesSchema,
  });
}
