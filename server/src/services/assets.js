import { randomBytes, randomInt } from 'node:crypto';
import { ASSET_TYPE_LABELS, PIN_LENGTH } from '@midrail/rules';
import { NotFoundError } from '../errors.js';
import {
  findAsset,
  insertAsset,
  isPinTaken,
  listOrganisationAssets,
  replaceAssetJsas,
  updateAssetRow,
} from '../queries/assets.js';
import { listJsaSummaries } from '../queries/jsaSummaries.js';
import { findSite } from '../queries/sites.js';
import { createFieldError } from '../validation.js';
import { changeCatalogue } from './catalogueChange.js';
import { formatFlag } from './changeLog.js';
import { getChosenSite } from './sites.js';

const MAX_PIN_ATTEMPTS = 100;

const getSubject = ({ id, name }) => ({ type: 'asset', id, name });

async function describeAsset(db, asset) {
  const site = await findSite(db, asset.orgId, asset.siteId);
  const jsas = await listJsaSummaries(db, { assetId: asset.id });
  return {
    Name: asset.name,
    Type: ASSET_TYPE_LABELS[asset.type],
    Site: site.name,
    PIN: asset.pin,
    'QR value': asset.qrValue,
    JSAs: jsas.map((jsa) => jsa.title).join(', '),
    Archived: formatFlag(asset.archived),
  };
}

// Random, not sequential, so that a mistyped digit is unlikely to open another asset's JSAs.
async function generatePin(client, orgId) {
  for (let attempt = 0; attempt < MAX_PIN_ATTEMPTS; attempt += 1) {
    const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
    if (!(await isPinTaken(client, orgId, pin))) return pin;
  }
  throw createFieldError('pin', 'No free PIN was found. Enter one.');
}

/** Checks the site of `fields`, and generates the codes that it lacks. */
async function completeFields(client, actor, fields) {
  await getChosenSite(client, actor, fields.siteId);
  return {
    ...fields,
    orgId: actor.orgId,
    pin: fields.pin || (await generatePin(client, actor.orgId)),
    qrValue: fields.qrValue || `MIDRAIL-${randomBytes(6).toString('hex').toUpperCase()}`,
  };
}

async function linkJsas(client, asset, jsaIds, stamp) {
  const jsas = await listJsaSummaries(client, { siteId: asset.siteId, ids: jsaIds });
  if (jsas.length !== jsaIds.length) throw createFieldError('jsaIds', "Choose JSAs from this asset's site.");
  await replaceAssetJsas(client, asset.id, jsaIds, stamp);
}

export function listAssets({ pool }, actor) {
  return listOrganisationAssets(pool, actor.orgId);
}

export function createAsset(context, actor, { jsaIds = [], ...fields }) {
  return changeCatalogue(context, actor, async (client, stamp, writeLog) => {
    const asset = await insertAsset(client, await completeFields(client, actor, fields), stamp);
    await linkJsas(client, asset, jsaIds, stamp);
    await writeLog({
      subject: getSubject(asset),
      action: 'created',
      after: await describeAsset(client, asset),
    });
    return asset;
  });
}

/** Without `jsaIds`, the asset keeps its links to the JSAs of the site that it is now at. */
export function updateAsset(context, actor, assetId, { jsaIds, ...changes }) {
  return changeCatalogue(context, actor, async (client, stamp, writeLog) => {
    const previous = await findAsset(client, actor.orgId, assetId);
    if (!previous) throw new NotFoundError();
    const before = await describeAsset(client, previous);

    const fields = await completeFields(client, actor, { ...previous, ...changes });
    const asset = await updateAssetRow(client, fields, stamp);
    const linkedJsas = await listJsaSummaries(client, { assetId, siteId: asset.siteId });
    await linkJsas(client, asset, jsaIds ?? linkedJsas.map((jsa) => jsa.id), stamp);
    await writeLog({
      subject: getSubject(asset),
      action: 'updated',
      before,
      after: await describeAsset(client, asset),
    });
    return asset;
  });
}
