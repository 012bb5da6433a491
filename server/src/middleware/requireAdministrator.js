import { assertAdministrator } from '../services/consoleSessions.js';

export function requireAdministrator(request, _response, next) {
  assertAdministrator(request.user);
  next();
}
