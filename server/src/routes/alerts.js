import { alertIdsSchema } from '@midrail/rules/src/schemas/records.js';
import { Router } from 'express';
import { requireSession } from '../middleware/requireSession.js';
import { markAlertsRead } from '../services/alertFeed.js';
import { parseInput } from '../validation.js';

export function createAlertRoutes(context) {
  return Router().post('/alerts/read', requireSession(context), async (request, response) => {
    await markAlertsRead(context, request.user, parseInput(alertIdsSchema, request.body).ids);
    response.status(204).end();
  });
}
