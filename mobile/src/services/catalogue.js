import { getAccount } from '../storage/accounts.js';
import { findJsaListing, findJsaVersion, listAssetsByIds } from '../storage/catalogue.js';
import { readPulledList } from '../storage/pulledLists.js';

/** Reads the user's cached JSAs and assets. */
export function createCatalogue({ userId, database }) {
  async function readJsaDetail(sql, jsaId) {
    const listing = await findJsaListing(sql, userId, jsaId);
    if (!listing) return null;
    const { sites } = await getAccount(sql, userId);
    return {
      jsa: await findJsaVersion(sql, userId, jsaId, listing.version),
      site: sites.find((site) => site.id === listing.siteId),
      assets: await listAssetsByIds(sql, userId, listing.assetIds),
    };
  }

  return {
    /** Other people's unresolved stops at the user's sites. */
    listStopNotices: () => database.read((sql) => readPulledList(sql, userId, 'stopNotices')),
    getJsaListing: (jsaId) => database.read((sql) => findJsaListing(sql, userId, jsaId)),
    /** Resolves to `{ jsa, site, assets }`, or null once the JSA is retired or outside the user's sites. */
    getJsaDetail: (jsaId) => database.read((sql) => readJsaDetail(sql, jsaId)),
  };
}
