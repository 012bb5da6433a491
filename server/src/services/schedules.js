import { isOverdue, joinDetails, RECURRENCE_LABELS } from '@midrail/rules';
import { DateTime } from 'luxon';
import { NotFoundError } from '../errors.js';
import { findJsa } from '../queries/jsas.js';
import { isControlPublished } from '../queries/jsaVersions.js';
import { findSchedule } from '../queries/scheduleProgress.js';
import {
  insertSchedule,
  listRunningSchedules,
  markScheduleEnded,
  updateScheduleOwner,
} from '../queries/schedules.js';
import { createFieldError } from '../validation.js';
import { changeCatalogue } from './catalogueChange.js';
import { findOccurrenceAt, getOccurrence } from './scheduleCalendar.js';
import { getChosenOwner } from './users.js';

function getSubject({ id, controlDescription, jsaTitle }) {
  return { type: 'schedule', id, name: joinDetails(controlDescription, jsaTitle) };
}

async function getRunningSchedule(db, actor, scheduleId) {
  const schedule = await findSchedule(db, scheduleId);
  if (schedule?.orgId !== actor.orgId || schedule.ended) throw new NotFoundError();
  return schedule;
}

function addStatus(schedule, now) {
  if (schedule.suspensionReason) return { ...schedule, status: 'suspended' };
  if (!isOverdue(getOccurrence(schedule, schedule.nextIndex), now)) return { ...schedule, status: 'onTrack' };
  // The stored count moves only when a check arrives. A late check can still answer one overdue occurrence.
  const skippedCount = findOccurrenceAt(schedule, now).index - schedule.nextIndex - 1;
  return { ...schedule, status: 'overdue', missedCount: schedule.missedCount + skippedCount };
}

/** Lists the schedules that have not ended, each with a `status` of 'onTrack', 'overdue' or 'suspended'. */
export async function listSchedules({ pool, clock }, actor) {
  const schedules = await listRunningSchedules(pool, actor.orgId);
  return schedules.map((schedule) => addStatus(schedule, clock.now()));
}

/** `fields.firstDueDate` is a YYYY-MM-DD date in the site's time zone. */
export function createSchedule(context, actor, fields) {
  return changeCatalogue(context, actor, async (client, _stamp, writeLog) => {
    const jsa = await findJsa(client, actor.orgId, fields.jsaId);
    if (jsa?.status !== 'published') throw createFieldError('jsaId', 'Choose a published JSA.');
    if (!(await isControlPublished(client, jsa.id, fields.controlId))) {
      throw createFieldError('controlId', "Choose a control from the JSA's published version.");
    }
    await getChosenOwner(client, fields.ownerUserId, jsa.siteId);

    const { id } = await insertSchedule(client, { ...fields, orgId: actor.orgId });
    const schedule = await findSchedule(client, id);
    const after = {
      Owner: schedule.ownerName,
      Repeats: RECURRENCE_LABELS[schedule.recurrence],
      'First due': DateTime.fromISO(schedule.firstDueDate, { locale: 'en' }).toFormat('d MMM yyyy'),
    };
    await writeLog({ subject: getSubject(schedule), action: 'created', after });
    return schedule;
  });
}

/** Only the owner can change: progress is stored by occurrence index, which new dates would reinterpret. */
export function reassignSchedule(context, actor, scheduleId, { ownerUserId }) {
  return changeCatalogue(context, actor, async (client, _stamp, writeLog) => {
    const schedule = await getRunningSchedule(client, actor, scheduleId);
    const owner = await getChosenOwner(client, ownerUserId, schedule.siteId);
    await updateScheduleOwner(client, scheduleId, ownerUserId);
    await writeLog({
      subject: getSubject(schedule),
      action: 'updated',
      before: { Owner: schedule.ownerName },
      after: { Owner: owner.displayName },
    });
    return findSchedule(client, scheduleId);
  });
}

export function endSchedule(context, actor, scheduleId) {
  return changeCatalogue(context, actor, async (client, _stamp, writeLog) => {
    const schedule = await getRunningSchedule(client, actor, scheduleId);
    await markScheduleEnded(client, scheduleId);
    await writeLog({ subject: getSubject(schedule), action: 'ended' });
  });
}
