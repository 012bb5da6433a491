import { calculateProgress, resolveCompletion } from '@midrail/rules';
import {
  findSchedule,
  listScheduleCompletions,
  lockSchedule,
  saveScheduleProgress,
} from '../queries/scheduleProgress.js';
import { findOccurrenceAt, getOccurrence } from './scheduleCalendar.js';

const UNSCHEDULED = { scheduleId: null, scheduleDueAt: null, scheduleCompletion: null };

/**
 * Returns the schedule columns to store with `check`, and holds the schedule's lock until commit.
 * A check that cannot answer the schedule is still work done, so it is stored as unscheduled.
 */
export async function resolveScheduleFields(client, check) {
  const { scheduleId, userId, jsaId } = check;
  if (!scheduleId || !(await lockSchedule(client, { scheduleId, userId, jsaId }))) return UNSCHEDULED;

  const schedule = await findSchedule(client, scheduleId);
  const scheduleDueAt = check.scheduleDueAt ?? getOccurrence(schedule, schedule.nextIndex).dueAt;
  const completedAt = Math.min(Date.parse(check.submittedAt), check.receivedAt);
  const scheduleCompletion = resolveCompletion((time) => findOccurrenceAt(schedule, time), {
    scheduleDueAt,
    completedAt,
  });
  return scheduleCompletion ? { scheduleId, scheduleDueAt, scheduleCompletion } : UNSCHEDULED;
}

/** Recalculates the next due date and the missed count from all of the schedule's checks. */
export async function updateScheduleProgress(client, scheduleId) {
  const schedule = await findSchedule(client, scheduleId);
  const { nextIndex, missedCount } = calculateProgress(await listScheduleCompletions(client, scheduleId));
  const nextDueDate = getOccurrence(schedule, nextIndex).dueDate;
  await saveScheduleProgress(client, scheduleId, { nextIndex, nextDueDate, missedCount });
}
