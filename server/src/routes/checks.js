import { pageQuerySchema } from '@midrail/rules/src/schemas/lists.js';
import { checkSchema } from '@midrail/rules/src/schemas/records.js';
import { Router } from 'express';
import { requireSession } from '../middleware/requireSession.js';
import { submitCheck } from '../services/checkSubmission.js';
import { getReadableCheck } from '../services/recordAccess.js';
import { loadCheckDetail } from '../services/recordDetail.js';
import { listCheckPage } from '../services/recordLists.js';
import { parseInput, parsePathId } from '../validation.js';

export function createCheckRoutes(context) {
  const router = Router();

  router.post('/checks', requireSession(context), async (request, response) => {
    const { check, isNew } = await submitCheck(context, request.user, parseInput(checkSchema, request.body));
    response.status(isNew ? 201 : 200).json(check);
  });

  router.get('/checks', requireSession(context), async (request, response) => {
    const { id: userId, siteIds } = request.user;
    const page = parseInput(pageQuerySchema, request.query);
    const { items, nextCursor } = await listCheckPage(context.pool, { userId, siteIds }, page);
    response.json({ checks: items, nextCursor });
  });

  router.get('/checks/:id', requireSession(context), async (request, response) => {
    const check = await getReadableCheck(context, request.user, parsePathId(request.params.id));
    response.json(await loadCheckDetail(context, check));
  });

  return router;
}
