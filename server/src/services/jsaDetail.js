import { jsaDraftSchema } from '@midrail/rules/src/schemas/jsa.js';
import { readSnapshot } from '../database/transactions.js';
import { NotFoundError } from '../errors.js';
import { findJsa } from '../queries/jsas.js';
import { listJsaSummaries } from '../queries/jsaSummaries.js';
import { findJsaVersion, listJsaVersions } from '../queries/jsaVersions.js';
import { loadJsaVersion } from './jsaVersions.js';

export function listJsas({ pool }, actor) {
  return listJsaSummaries(pool, { orgId: actor.orgId });
}

/** Returns the JSA's row and summary, if it is in the actor's organisation. */
export async function getJsa(db, actor, jsaId) {
  const jsa = await findJsa(db, actor.orgId, jsaId);
  if (!jsa) throw new NotFoundError();
  const [summary] = await listJsaSummaries(db, { ids: [jsaId] });
  return { ...summary, ...jsa };
}

/** Returns the stored draft, or the latest version in the shape of one. */
export async function getEditableDraft(db, jsa) {
  return jsa.draft ?? jsaDraftSchema.parse(await findJsaVersion(db, jsa.id, jsa.version));
}

export function getJsaDetail({ pool }, actor, jsaId) {
  return readSnapshot(pool, async (client) => {
    const jsa = await getJsa(client, actor, jsaId);
    return {
      ...jsa,
      draft: await getEditableDraft(client, jsa),
      versions: await listJsaVersions(client, jsaId),
    };
  });
}

export async function getJsaVersion(context, actor, jsaId, version) {
  const jsa = await getJsa(context.pool, actor, jsaId);
  if (!Number.isInteger(version) || version < 1 || version > jsa.version) throw new NotFoundError();
  return loadJsaVersion(context, jsaId, version);
}
