import { createScheduleSchema, scheduleOwnerSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { createSchedule, endSchedule, listSchedules, reassignSchedule } from '../../services/schedules.js';
import { parsePathId } from '../../validation.js';
import { createResourceRouter } from './resourceRouter.js';

export function createScheduleRoutes(context) {
  const router = createResourceRouter(context, '/admin/schedules', {
    listItems: listSchedules,
    createItem: createSchedule,
    updateItem: reassignSchedule,
    newItemSchema: createScheduleSchema(context.clock),
    changesSchema: scheduleOwnerSchema.strict(),
  });

  router.post('/admin/schedules/:id/end', async ({ user, params }, response) => {
    await endSchedule(context, user, parsePathId(params.id));
    response.status(204).end();
  });

  return router;
}
