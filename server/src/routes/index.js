import { Router } from 'express';
import { createAdminRoutes } from './admin/index.js';
import { createAlertRoutes } from './alerts.js';
import { createAuthRoutes } from './auth.js';
import { createCheckRoutes } from './checks.js';
import { createConsoleRoutes } from './console.js';
import { createHealthRoutes } from './health.js';
import { createPhotoRoutes } from './photos.js';
import { createStopEventRoutes } from './stopEvents.js';
import { createSyncRoutes } from './sync.js';
import { createTeamReviewRoutes } from './teamReview.js';

const ROUTE_FACTORIES = [
  createCheckRoutes,
  createStopEventRoutes,
  createPhotoRoutes,
  createSyncRoutes,
  createAlertRoutes,
  createTeamReviewRoutes,
  createAuthRoutes,
  createHealthRoutes,
  createAdminRoutes,
  createConsoleRoutes,
];

export function createRoutes(context) {
  return Router().use(ROUTE_FACTORIES.map((createRouter) => createRouter(context)));
}
