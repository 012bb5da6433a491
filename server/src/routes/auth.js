import { loginSchema, passwordChangeSchema } from '@midrail/rules/src/schemas/auth.js';
import { Router } from 'express';
import { requireSession } from '../middleware/requireSession.js';
import { verifyCredentials } from '../services/credentials.js';
import { changePassword } from '../services/passwordChange.js';
import { pullChanges } from '../services/pull.js';
import { createVerifiedSession, revokeSession } from '../services/sessions.js';
import { parseInput } from '../validation.js';

export function createAuthRoutes(context) {
  const router = Router();

  router.post('/auth/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    const account = await verifyCredentials(context, { ...credentials, ipAddress: request.ip });
    const token = await createVerifiedSession(context, account, 'phone');
    // The reply is a full pull, so the phone's next pull is incremental.
    response
      .set('Cache-Control', 'no-store')
      .json({ token, ...(await pullChanges(context, account.id, null)) });
  });

  router.post('/auth/logout', requireSession(context), async (request, response) => {
    await revokeSession(context, request.token);
    response.status(204).end();
  });

  router.post('/auth/password', requireSession(context), async (request, response) => {
    const passwords = parseInput(passwordChangeSchema, request.body);
    await changePassword(context, request.user, {
      ...passwords,
      token: request.token,
      ipAddress: request.ip,
    });
    response.status(204).end();
  });

  return router;
}
