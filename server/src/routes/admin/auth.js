import { loginSchema, passwordChangeSchema } from '@midrail/rules/src/schemas/auth.js';
import { passwordLinkSchema, passwordSetupSchema } from '@midrail/rules/src/schemas/passwordLinks.js';
import { Router } from 'express';
import { describeConsoleSession, signInToConsole } from '../../services/consoleSessions.js';
import { changePassword } from '../../services/passwordChange.js';
import { inspectPasswordLink, redeemPasswordLink } from '../../services/passwordLinks.js';
import { revokeSession } from '../../services/sessions.js';
import { parseInput } from '../../validation.js';

/** The only admin routes that need no session. */
export function createPublicAuthRoutes(context) {
  const router = Router();

  router.post('/admin/auth/login', async ({ body, ip }, response) => {
    const token = await signInToConsole(context, { ...parseInput(loginSchema, body), ipAddress: ip });
    response.set('Cache-Control', 'no-store').json({ token });
  });

  router.post('/admin/password-link/inspect', async ({ body }, response) => {
    response.json(await inspectPasswordLink(context, parseInput(passwordLinkSchema, body).token));
  });

  router.post('/admin/password-link/redeem', async ({ body }, response) => {
    await redeemPasswordLink(context, parseInput(passwordSetupSchema, body));
    response.status(204).end();
  });

  return router;
}

export function createSessionRoutes(context) {
  const router = Router();

  router.get('/admin/auth/session', async ({ user }, response) => {
    response.json(await describeConsoleSession(context, user));
  });

  router.post('/admin/auth/password', async ({ user, body, token, ip }, response) => {
    await changePassword(context, user, { ...parseInput(passwordChangeSchema, body), token, ipAddress: ip });
    response.status(204).end();
  });

  router.post('/admin/auth/logout', async ({ token }, response) => {
    await revokeSession(context, token);
    response.status(204).end();
  });

  return router;
}
