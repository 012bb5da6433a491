import { randomUUID } from 'node:crypto';
import { HOUR_MS, listControls } from '@midrail/rules';
import { cloneDraft } from '@midrail/rules/src/jsaOutline.js';
import { findJsaProblems } from '@midrail/rules/src/jsaValidity.js';
import { runTransaction } from '../database/transactions.js';
import { ConflictError, ValidationError } from '../errors.js';
import { listSiteAssetsByIds } from '../queries/assets.js';
import { findLatestLogEntry } from '../queries/changeLog.js';
import * as jsaQueries from '../queries/jsas.js';
import { insertJsaVersion, replacePublishedControls } from '../queries/jsaVersions.js';
import { findUser } from '../queries/users.js';
import { createFieldError } from '../validation.js';
import { changeCatalogue } from './catalogueChange.js';
import { logChange } from './changeLog.js';
import { getEditableDraft, getJsa } from './jsaDetail.js';
import { getChosenSite } from './sites.js';
import { getChosenOwner } from './users.js';

const DRAFT_ACTIONS = ['created', 'draftEdited', 'draftDiscarded', 'published'];

const getSubject = (id, { title }) => ({ type: 'jsa', id, name: title });

/** Locks and returns the JSA. With a `draftRevision`, refuses a caller who has not seen the latest draft. */
async function getLockedJsa(client, actor, { jsaId, draftRevision }) {
  await jsaQueries.lockJsa(client, actor.orgId, jsaId);
  const jsa = await getJsa(client, actor, jsaId);
  if (draftRevision !== undefined && draftRevision !== jsa.draftRevision) {
    const { actorId, actorName } = await findLatestLogEntry(client, jsaId, DRAFT_ACTIONS);
    throw new ConflictError(
      actorId === actor.id
        ? 'You have changed this JSA in another window.'
        : `${actorName} has changed this JSA.`,
    );
  }
  return jsa;
}

/** Runs `operation(client, jsa, writeLog)` as a catalogue change that phones pull. */
function changeJsa(context, actor, target, operation) {
  return changeCatalogue(context, actor, async (client, stamp, writeLog) => {
    const jsa = await getLockedJsa(client, actor, target);
    await jsaQueries.updateJsaStamp(client, jsa.id, stamp);
    return operation(client, jsa, (entry) => writeLog({ subject: getSubject(jsa.id, jsa), ...entry }));
  });
}

/** Adds `order` and the parent ids, which a draft leaves implicit in its nesting. */
function buildVersionContent(jsaId, draft) {
  const steps = draft.steps.map((step, index) => ({
    ...step,
    jsaId,
    order: index + 1,
    hazards: step.hazards.map((hazard) => ({
      ...hazard,
      stepId: step.id,
      controls: hazard.controls.map((control) => ({ ...control, hazardId: hazard.id })),
    })),
  }));
  const questions = draft.questions.map((question, index) => ({ ...question, jsaId, order: index + 1 }));
  return { title: draft.title, activity: draft.activity, steps, questions };
}

export function createJsa(context, actor, { siteId, draft }) {
  return changeCatalogue(context, actor, async (client, stamp, writeLog) => {
    const site = await getChosenSite(client, actor, siteId);
    const jsa = await jsaQueries.insertJsa(client, { orgId: actor.orgId, siteId, draft }, stamp);
    await writeLog({ subject: getSubject(jsa.id, draft), action: 'created', after: { Site: site.name } });
    return jsa;
  });
}

/** Makes an unpublished copy at `siteId`. Assets and owners belong to a site, so they are not copied. */
export async function copyJsa(context, actor, jsaId, { siteId }) {
  const draft = await getEditableDraft(context.pool, await getJsa(context.pool, actor, jsaId));
  return createJsa(context, actor, { siteId, draft: cloneDraft(draft, randomUUID) });
}

/** Replaces the draft if `draftRevision` is still current. Phones never see a draft, so nothing is stamped. */
export function saveJsaDraft(context, actor, jsaId, { draft, draftRevision }) {
  return runTransaction(context.pool, async (client) => {
    const jsa = await getLockedJsa(client, actor, { jsaId, draftRevision });
    // The editor saves at every pause in typing, so one person's run of saves is logged once an hour.
    const entry = await findLatestLogEntry(client, jsaId, DRAFT_ACTIONS);
    const isSameRun = entry?.action === 'draftEdited' && entry.actorId === actor.id;
    if (!isSameRun || context.clock.now() - entry.createdAt > HOUR_MS) {
      await logChange(context, client, actor, { subject: getSubject(jsaId, jsa), action: 'draftEdited' });
    }
    return jsaQueries.updateJsaDraft(client, jsaId, draft);
  });
}

export function discardJsaDraft(context, actor, jsaId, { draftRevision }) {
  return changeJsa(context, actor, { jsaId, draftRevision }, async (client, jsa, writeLog) => {
    if (jsa.version === 0) throw new ConflictError('This JSA has no published version to go back to.');
    await writeLog({ action: 'draftDiscarded' });
    return jsaQueries.updateJsaDraft(client, jsaId, null);
  });
}

/** Freezes the draft as the next version, and returns the updated JSA row. */
export function publishJsa(context, actor, jsaId, { draftRevision } = {}) {
  return changeJsa(context, actor, { jsaId, draftRevision }, async (client, jsa, writeLog) => {
    if (!jsa.draft) throw new ConflictError('This JSA has no changes to publish.');
    const problems = findJsaProblems(jsa.draft);
    if (problems.length > 0) throw new ValidationError('This JSA is not ready to publish.', problems);

    const version = jsa.version + 1;
    await insertJsaVersion(client, {
      ...buildVersionContent(jsaId, jsa.draft),
      jsaId,
      version,
      publishedAt: context.clock.now(),
      publishedBy: actor.id,
    });
    const controls = listControls(jsa.draft).map((entry) => entry.control);
    await replacePublishedControls(client, jsaId, controls);
    await writeLog({
      subject: getSubject(jsaId, jsa.draft),
      action: 'published',
      after: { Version: String(version) },
    });
    return jsaQueries.markJsaPublished(client, jsaId, version);
  });
}

export function retireJsa(context, actor, jsaId) {
  return changeJsa(context, actor, { jsaId }, async (client, jsa, writeLog) => {
    if (jsa.status !== 'retired') await writeLog({ action: 'retired' });
    return jsaQueries.updateJsaStatus(client, jsaId, 'retired');
  });
}

export function restoreJsa(context, actor, jsaId) {
  return changeJsa(context, actor, { jsaId }, async (client, jsa, writeLog) => {
    if (jsa.status === 'retired') await writeLog({ action: 'restored' });
    return jsaQueries.updateJsaStatus(client, jsaId, jsa.version > 0 ? 'published' : 'draft');
  });
}

export function setJsaAssets(context, actor, jsaId, assetIds) {
  const describeAssets = (assets) => ({ Assets: assets.map((asset) => asset.name).join(', ') });
  return changeJsa(context, actor, { jsaId }, async (client, jsa, writeLog) => {
    const previousAssets = await listSiteAssetsByIds(client, jsa.siteId, jsa.assetIds);
    const assets = await listSiteAssetsByIds(client, jsa.siteId, assetIds);
    if (assets.length !== assetIds.length)
      throw createFieldError('assetIds', "Choose from this site's assets.");
    await jsaQueries.replaceJsaAssets(client, jsaId, assetIds);
    await writeLog({
      action: 'updated',
      before: describeAssets(previousAssets),
      after: describeAssets(assets),
    });
  });
}

/** A null `ownerUserId` leaves the control without an owner. */
export function setControlOwner(context, actor, jsaId, { controlId, ownerUserId }) {
  return changeJsa(context, actor, { jsaId }, async (client, jsa, writeLog) => {
    const entries = listControls(await getEditableDraft(client, jsa));
    const control = entries.find((entry) => entry.control.id === controlId)?.control;
    if (!control) throw createFieldError('controlId', 'This control is no longer in the JSA.');

    const previousOwner = await findUser(client, jsa.controlOwners[controlId]);
    const owner = ownerUserId && (await getChosenOwner(client, ownerUserId, jsa.siteId));
    if (owner) await jsaQueries.upsertControlOwner(client, { jsaId, controlId, ownerUserId });
    else await jsaQueries.deleteControlOwner(client, { jsaId, controlId });

    const describeOwner = (user) => ({ [`Owner of ${control.description}`]: user?.displayName ?? '' });
    await writeLog({ action: 'updated', before: describeOwner(previousOwner), after: describeOwner(owner) });
  });
}
