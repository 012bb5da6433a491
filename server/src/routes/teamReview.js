import { teamReviewQuerySchema } from '@midrail/rules/src/schemas/lists.js';
import { Router } from 'express';
import { requireSession } from '../middleware/requireSession.js';
import { requireSupervisor } from '../middleware/requireSupervisor.js';
import { getTeamReview } from '../services/teamReview.js';
import { parseInput } from '../validation.js';

export function createTeamReviewRoutes(context) {
  return Router().get(
    '/team-review',
    requireSession(context),
    requireSupervisor,
    async (request, response) => {
      response.json(
        await getTeamReview(context, request.user, parseInput(teamReviewQuerySchema, request.query)),
      );
    },
  );
}
