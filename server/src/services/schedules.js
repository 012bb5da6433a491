import { insertSchedule } from '../queries/schedules.js';
import { changeCatalogue } from './catalogueChange.js';

/** `schedule.firstDueDate` is a YYYY-MM-DD date in the site's time zone. */
export function createSchedule(context, actor, schedule) {
  return changeCatalogue(context, actor, (client) =>
    insertSchedule(client, { ...schedule, orgId: actor.orgId }),
  );
}
