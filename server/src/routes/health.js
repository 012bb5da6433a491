import { Router } from 'express';
import { assertHealthy } from '../services/health.js';

export function createHealthRoutes(context) {
  return Router().get('/health', async (_request, response) => {
    await assertHealthy(context);
    response.json({ status: 'ok' });
  });
}
