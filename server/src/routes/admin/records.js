import { checkFiltersSchema, pageQuerySchema, stopFiltersSchema } from '@midrail/rules/src/schemas/lists.js';
import { Router } from 'express';
import {
  getOrganisationCheck,
  getOrganisationStop,
  readOrganisationPhoto,
  searchCheckPage,
  searchStopPage,
} from '../../services/recordSearch.js';
import { parseInput, parsePathId } from '../../validation.js';

const checkQuerySchema = checkFiltersSchema.extend(pageQuerySchema.shape);
const stopQuerySchema = stopFiltersSchema.extend(pageQuerySchema.shape);

export function createRecordRoutes(context) {
  const router = Router();

  router.get('/admin/checks', async ({ user, query }, response) => {
    response.json(await searchCheckPage(context, user, parseInput(checkQuerySchema, query)));
  });

  router.get('/admin/checks/:id', async ({ user, params }, response) => {
    response.json(await getOrganisationCheck(context, user, parsePathId(params.id)));
  });

  router.get('/admin/stops', async ({ user, query }, response) => {
    response.json(await searchStopPage(context, user, parseInput(stopQuerySchema, query)));
  });

  router.get('/admin/stops/:id', async ({ user, params }, response) => {
    response.json(await getOrganisationStop(context, user, parsePathId(params.id)));
  });

  router.get('/admin/photos/:id', async ({ user, params }, response) => {
    const content = await readOrganisationPhoto(context, user, parsePathId(params.id));
    response.type('image/jpeg').send(content);
  });

  return router;
}
