import { matchesSearch } from '../../lib/matchesSearch.js';

/** Applies the URL's filters, which the list passes on to the label sheet. */
export function filterAssets(assets, { assetId, siteId, archived, search }) {
  return assets.filter(
    (asset) =>
      asset.archived === Boolean(archived) &&
      (!assetId || asset.id === assetId) &&
      (!siteId || asset.siteId === siteId) &&
      matchesSearch(search, asset.name, asset.pin, asset.qrValue),
  );
}
