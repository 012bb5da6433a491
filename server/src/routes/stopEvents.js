import { stopEventSchema, stopReviewSchema } from '@midrail/rules/src/schemas/records.js';
import { Router } from 'express';
import { requireSession } from '../middleware/requireSession.js';
import { requireSupervisor } from '../middleware/requireSupervisor.js';
import { getReadableStop } from '../services/recordAccess.js';
import { loadStopDetail } from '../services/recordDetail.js';
import { reviewStop } from '../services/stopReview.js';
import { submitStop } from '../services/stopSubmission.js';
import { parseInput, parsePathId } from '../validation.js';

export function createStopEventRoutes(context) {
  const router = Router();

  router.post('/stop-events', requireSession(context), async (request, response) => {
    const { stop, isNew } = await submitStop(
      context,
      request.user,
      parseInput(stopEventSchema, request.body),
    );
    response.status(isNew ? 201 : 200).json(stop);
  });

  router.get('/stop-events/:id', requireSession(context), async (request, response) => {
    const stop = await getReadableStop(context, request.user, parsePathId(request.params.id));
    response.json(await loadStopDetail(context, stop));
  });

  router.patch('/stop-events/:id', requireSession(context), requireSupervisor, async (request, response) => {
    const review = parseInput(stopReviewSchema, request.body);
    const stop = await reviewStop(context, request.user, parsePathId(request.params.id), review);
    response.json(await loadStopDetail(context, stop));
  });

  return router;
}
