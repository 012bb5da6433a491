import { Router } from 'express';
import { requireAdministrator } from '../../middleware/requireAdministrator.js';
import { requireSession } from '../../middleware/requireSession.js';
import { createAssetRoutes } from './assets.js';
import { createPublicAuthRoutes, createSessionRoutes } from './auth.js';
import { createJsaRoutes } from './jsas.js';
import { createRecordRoutes } from './records.js';
import { createReportRoutes } from './reports.js';
import { createScheduleRoutes } from './schedules.js';
import { createSiteRoutes } from './sites.js';
import { createUserRoutes } from './users.js';

const GUARDED_ROUTE_FACTORIES = [
  createSessionRoutes,
  createSiteRoutes,
  createUserRoutes,
  createAssetRoutes,
  createJsaRoutes,
  createScheduleRoutes,
  createRecordRoutes,
  createReportRoutes,
];

export function createAdminRoutes(context) {
  return Router()
    .use(createPublicAuthRoutes(context))
    .use('/admin', requireSession(context, 'console'), requireAdministrator)
    .use(GUARDED_ROUTE_FACTORIES.map((createRouter) => createRouter(context)));
}
