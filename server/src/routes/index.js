import { Router } from 'express';
import { createAuthRoutes } from './auth.js';
import { createCheckRoutes } from './checks.js';
import { createHealthRoutes } from './health.js';
import { createPhotoRoutes } from './photos.js';
import { createStopEventRoutes } from './stopEvents.js';
import { createSyncRoutes } from './sync.js';

const ROUTE_FACTORIES = [
  createCheckRoutes,
  createStopEventRoutes,
  createPhotoRoutes,
  createSyncRoutes,
  createAuthRoutes,
  createHealthRoutes,
];

export function createRoutes(context) {
  return Router().use(ROUTE_FACTORIES.map((createRouter) => createRouter(context)));
}
