import { timestampSchema } from '@midrail/rules/src/schemas/fields.js';
import { Router } from 'express';
import { z } from 'zod';
import { requireSession } from '../middleware/requireSession.js';
import { pullChanges } from '../services/pull.js';
import { parseInput } from '../validation.js';

const pullQuerySchema = z.object({ since: timestampSchema.or(z.literal('')).optional() });

export function createSyncRoutes(context) {
  return Router().get('/sync/pull', requireSession(context), async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(context, request.user.id, since ? new Date(since) : null));
  });
}
