import { QUESTION_INDEXES } from '../../../dev/testing/testJsa.js';
import { createSchedule } from '../../src/services/schedules.js';

/** Gives the organisation's owner a schedule on "Valves locked". */
export function createOwnerSchedule(context, org, { recurrence = 'weekly', firstDueDate } = {}) {
  return createSchedule(context, org.admin, {
    jsaId: org.jsa.id,
    controlId: org.jsa.questions[QUESTION_INDEXES.stopControl].controlId,
    ownerUserId: org.users.owner.id,
    recurrence,
    firstDueDate: firstDueDate ?? context.clock.now().toISOString().slice(0, 10),
  });
}
