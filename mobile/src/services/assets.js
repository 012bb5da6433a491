import { digestAssetCode } from '@midrail/rules';
import { getAccount } from '../storage/accounts.js';
import {
  findAssetByPin,
  findAssetByQrValue,
  hasOtherSiteDigest,
  listAssetJsas,
  listAssetsByIds,
} from '../storage/catalogue.js';
import { UserError } from './userError.js';

/** Finds cached assets by their codes. A scanned value is only ever compared, never opened. */
export function createAssets({ userId, database, device }) {
  async function resolveCode(findAsset, code) {
    const asset = await database.read((sql) => findAsset(sql, userId, code));
    if (asset) return asset;
    const { user } = await database.read((sql) => getAccount(sql, userId));
    const digest = await digestAssetCode(device.hashText, user.orgId, code);
    const isAtOtherSite = await database.read((sql) => hasOtherSiteDigest(sql, userId, digest));
    throw new UserError(isAtOtherSite ? 'Not available for your sites.' : 'No asset found for this code.');
  }

  async function readAssetDetail(sql, assetId) {
    const [asset] = await listAssetsByIds(sql, userId, [assetId]);
    return asset ? { asset, jsas: await listAssetJsas(sql, userId, assetId) } : null;
  }

  return {
    resolvePin: (pin) => resolveCode(findAssetByPin, pin),
    resolveQrValue: (qrValue) => resolveCode(findAssetByQrValue, qrValue.trim()),
    getAssetDetail: (assetId) => database.read((sql) => readAssetDetail(sql, assetId)),
  };
}
