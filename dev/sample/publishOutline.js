import { createJsa, publishJsa, setJsaAssets } from '@midrail/server/src/services/jsas.js';
import { loadJsaVersion } from '@midrail/server/src/services/jsaVersions.js';
import { buildJsaDraft } from './jsaBuilder.js';

/** Creates and publishes a JSA through the real services, and returns its frozen first version. */
export async function publishOutline(context, admin, { siteId, outline, assetIds = [] }) {
  const { id } = await createJsa(context, admin, { siteId, draft: buildJsaDraft(outline) });
  await setJsaAssets(context, admin, id, assetIds);
  const { version } = await publishJsa(context, admin, id);
  return loadJsaVersion(context, id, version);
}
