import { listControls } from '@midrail/rules';
import { findJsaProblems } from '@midrail/rules/src/jsaValidity.js';
import { ConflictError, NotFoundError, ValidationError } from '../errors.js';
import {
  findJsaForUpdate,
  insertJsa,
  markJsaPublished,
  markJsaRetired,
  replaceJsaAssets,
  updateJsaDraft,
  updateJsaStamp,
  upsertControlOwner,
} from '../queries/jsas.js';
import { insertJsaVersion, replacePublishedControls } from '../queries/jsaVersions.js';
import { changeCatalogue } from './catalogueChange.js';

/** Runs `operation(client, jsa)` as a catalogue change that phones pull. */
function changeJsa(context, actor, jsaId, operation) {
  return changeCatalogue(context, actor, async (client, stamp) => {
    const jsa = await findJsaForUpdate(client, actor.orgId, jsaId);
    if (!jsa) throw new NotFoundError();
    await updateJsaStamp(client, jsaId, stamp);
    return operation(client, jsa);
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
  return changeCatalogue(context, actor, (client, stamp) =>
    insertJsa(client, { orgId: actor.orgId, siteId, draft }, stamp),
  );
}

/** Replaces the draft if `draftRevision` is still current, and returns the updated JSA row. */
export async function saveJsaDraft({ pool }, actor, jsaId, { draft, draftRevision }) {
  const jsa = await updateJsaDraft(pool, { orgId: actor.orgId, jsaId, draft, draftRevision });
  if (!jsa) throw new ConflictError('Someone else has changed this JSA.');
  return jsa;
}

/** Freezes the draft as the next version, and returns the updated JSA row. */
export function publishJsa(context, actor, jsaId) {
  return changeJsa(context, actor, jsaId, async (client, jsa) => {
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
    return markJsaPublished(client, jsaId, version);
  });
}

export function retireJsa(context, actor, jsaId) {
  return changeJsa(context, actor, jsaId, (client) => markJsaRetired(client, jsaId));
}

export function setJsaAssets(context, actor, jsaId, assetIds) {
  return changeJsa(context, actor, jsaId, (client, jsa) => replaceJsaAssets(client, jsa, assetIds));
}

export function setControlOwner(context, actor, jsaId, { controlId, ownerUserId }) {
  return changeJsa(context, actor, jsaId, (client) =>
    upsertControlOwner(client, { jsaId, controlId, ownerUserId }),
  );
}
