import { ForbiddenError } from '../errors.js';

export function requireSupervisor(request, _response, next) {
  if (request.user.role !== 'supervisor') throw new ForbiddenError('Only a supervisor can do this.');
  next();
}
