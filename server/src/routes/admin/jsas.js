import { randomUUID } from 'node:crypto';
import { createStarterDraft } from '@midrail/rules/src/jsaDefaults.js';
import {
  controlOwnerSchema,
  jsaAssetsSchema,
  jsaCopySchema,
  newJsaSchema,
} from '@midrail/rules/src/schemas/catalogue.js';
import { draftRevisionSchema, draftUpdateSchema } from '@midrail/rules/src/schemas/jsa.js';
import { Router } from 'express';
import { getJsaDetail, getJsaVersion, listJsas } from '../../services/jsaDetail.js';
import {
  copyJsa,
  createJsa,
  discardJsaDraft,
  publishJsa,
  restoreJsa,
  retireJsa,
  saveJsaDraft,
  setControlOwner,
  setJsaAssets,
} from '../../services/jsas.js';
import { parseInput, parsePathId } from '../../validation.js';

// The draft can run to megabytes, and the caller already has it.
const omitDraft = ({ draft, ...jsa }) => jsa;

export function createJsaRoutes(context) {
  const router = Router();

  function createChangeHandler(changeJsa, bodySchema, status = 200) {
    return async ({ user, params, body }, response) => {
      const jsa = await changeJsa(
        context,
        user,
        parsePathId(params.id),
        bodySchema && parseInput(bodySchema, body),
      );
      response.status(status).json(omitDraft(jsa));
    };
  }

  router.get('/admin/jsas', async ({ user }, response) => {
    response.json({ items: await listJsas(context, user) });
  });

  router.post('/admin/jsas', async ({ user, body }, response) => {
    const { siteId, ...fields } = parseInput(newJsaSchema, body);
    const jsa = await createJsa(context, user, { siteId, draft: createStarterDraft(fields, randomUUID) });
    response.status(201).json(omitDraft(jsa));
  });

  router.get('/admin/jsas/:id', async ({ user, params }, response) => {
    response.json(await getJsaDetail(context, user, parsePathId(params.id)));
  });

  router.get('/admin/jsas/:id/versions/:version', async ({ user, params }, response) => {
    response.json(await getJsaVersion(context, user, parsePathId(params.id), Number(params.version)));
  });

  router.put('/admin/jsas/:id/draft', createChangeHandler(saveJsaDraft, draftUpdateSchema));
  router.post('/admin/jsas/:id/discard', createChangeHandler(discardJsaDraft, draftRevisionSchema));
  router.post('/admin/jsas/:id/publish', createChangeHandler(publishJsa, draftRevisionSchema));
  router.post('/admin/jsas/:id/retire', createChangeHandler(retireJsa));
  router.post('/admin/jsas/:id/restore', createChangeHandler(restoreJsa));
  router.post('/admin/jsas/:id/copy', createChangeHandler(copyJsa, jsaCopySchema, 201));

  router.put('/admin/jsas/:id/assets', async ({ user, params, body }, response) => {
    await setJsaAssets(context, user, parsePathId(params.id), parseInput(jsaAssetsSchema, body).assetIds);
    response.status(204).end();
  });

  router.put('/admin/jsas/:id/control-owner', async ({ user, params, body }, response) => {
    await setControlOwner(context, user, parsePathId(params.id), parseInput(controlOwnerSchema, body));
    response.status(204).end();
  });

  return router;
}
