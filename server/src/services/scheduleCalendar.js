import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

const RECURRENCE_UNITS = { daily: 'days', weekly: 'weeks', monthly: 'months' };
const REMINDER_HOUR = 8;

// Time zone conversion dominates the cost of a pull, and a site's schedules share their dates.
const dayTimesCache = new LRUCache({ max: 10_000 });

function getDayTimes(date, timeZone) {
  const cacheKey = `${timeZone} ${date}`;
  if (!dayTimesCache.has(cacheKey)) {
    const day = DateTime.fromISO(date, { zone: timeZone });
    dayTimesCache.set(cacheKey, {
      dayStartsAt: day.toJSDate(),
      remindAt: day.set({ hour: REMINDER_HOUR }).toJSDate(),
      dueAt: day.endOf('day').toJSDate(),
    });
  }
  return dayTimesCache.get(cacheKey);
}

const parseDate = (date) => DateTime.fromISO(date, { zone: 'utc' });

// Always counted from the first date: stepping from 28 February would lose "the 31st".
function getDueDate({ firstDueDate, recurrence }, index) {
  return parseDate(firstDueDate)
    .plus({ [RECURRENCE_UNITS[recurrence]]: index })
    .toISODate();
}

/** Returns the occurrence of `schedule` at `index`, where 0 is the first. */
export function getOccurrence(schedule, index) {
  const dueDate = getDueDate(schedule, index);
  const previousDueAt = getDayTimes(getDueDate(schedule, index - 1), schedule.timeZone).dueAt;
  return {
    index,
    dueDate,
    periodStartsAt: new Date(previousDueAt.getTime() + 1),
    ...getDayTimes(dueDate, schedule.timeZone),
  };
}

/** Returns the first occurrence that is not overdue at `time`. */
export function findOccurrenceAt(schedule, time) {
  const unit = RECURRENCE_UNITS[schedule.recurrence];
  const date = DateTime.fromJSDate(new Date(time), { zone: schedule.timeZone }).toISODate();
  const elapsedPeriods = parseDate(date).diff(parseDate(schedule.firstDueDate), unit).get(unit);
  const index = Math.max(0, Math.floor(elapsedPeriods));
  return getOccurrence(schedule, getDueDate(schedule, index) < date ? index + 1 : index);
}
