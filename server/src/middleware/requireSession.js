import { UnauthenticatedError } from '../errors.js';
import { authenticateToken } from '../services/sessions.js';

/** Sets `request.user` and `request.token` from the bearer token of a `kind` session. */
export function requireSession(context, kind = 'phone') {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    if (!token) throw new UnauthenticatedError();
    request.user = await authenticateToken(context, token, kind);
    request.token = token;
    // Phones are shared, so no HTTP cache may keep one user's data.
    response.set('Cache-Control', 'no-store');
    next();
  };
}
