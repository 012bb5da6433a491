import { DAY_MS } from '@midrail/rules';
import { listOwnedSchedules } from '../queries/scheduleProgress.js';
import { findOccurrenceAt, getOccurrence } from './scheduleCalendar.js';

const HORIZON_MS = 35 * DAY_MS;
const MIN_COMING_OCCURRENCES = 3;
const LATEST_RESULT_COUNT = 20;

/** Lists every occurrence from the next unanswered one, which may be long overdue, to the horizon. */
function listOccurrences(schedule, now) {
  const firstComingIndex = Math.max(schedule.nextIndex, findOccurrenceAt(schedule, now).index);
  const horizonIndex = findOccurrenceAt(schedule, now.getTime() + HORIZON_MS).index;
  const lastIndex = Math.max(horizonIndex, firstComingIndex + MIN_COMING_OCCURRENCES - 1);
  return Array.from({ length: lastIndex - schedule.nextIndex + 1 }, (_, offset) =>
    getOccurrence(schedule, schedule.nextIndex + offset),
  );
}

export async function listUserSchedules(db, user, now) {
  const schedules = await listOwnedSchedules(db, user.id, LATEST_RESULT_COUNT);
  return schedules.map((schedule) => {
    const occurrences = listOccurrences(schedule, now);
    return { ...schedule, nextDue: occurrences[0].dueAt, occurrences };
  });
}
