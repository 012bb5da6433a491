/*
 * An occurrence is `{ index, dueDate, periodStartsAt, dayStartsAt, remindAt, dueAt }`. The server does the
 * calendar arithmetic; these functions only compare its timestamps, so the phone can use them offline.
 */

const MAX_REMINDER_COUNT = 60;

const toMs = (time) => new Date(time).getTime();

/** A check made before this is true counts as unscheduled. */
export function hasPeriodStarted(occurrence, time) {
  return toMs(time) >= toMs(occurrence.periodStartsAt);
}

export function isOverdue(occurrence, time) {
  return toMs(time) > toMs(occurrence.dueAt);
}

export function hasDueDayStarted(occurrence, time) {
  return toMs(time) >= toMs(occurrence.dayStartsAt);
}

/**
 * Returns `{ answeredIndex, nextIndex }` for a check made at `completedAt` for the occurrence due at
 * `scheduleDueAt`, or null when it counts as unscheduled. `findOccurrenceAt(time)` returns the first
 * occurrence that is not overdue at `time`, or undefined when it knows none.
 */
export function resolveCompletion(findOccurrenceAt, { scheduleDueAt, completedAt }) {
  const answered = findOccurrenceAt(scheduleDueAt);
  if (!answered || !hasPeriodStarted(answered, scheduleDueAt) || !hasPeriodStarted(answered, completedAt))
    return null;
  const currentIndex = findOccurrenceAt(completedAt)?.index ?? 0;
  return { answeredIndex: answered.index, nextIndex: Math.max(answered.index + 1, currentIndex) };
}

/** Returns `{ nextIndex, missedCount }`. Only the earliest check of each occurrence counts, in any order. */
export function calculateProgress(completions) {
  const nextIndexByAnsweredIndex = new Map();
  for (const { answeredIndex, nextIndex } of completions) {
    nextIndexByAnsweredIndex.set(
      answeredIndex,
      Math.min(nextIndex, nextIndexByAnsweredIndex.get(answeredIndex) ?? Infinity),
    );
  }
  const nextIndex = Math.max(0, ...nextIndexByAnsweredIndex.values());
  return { nextIndex, missedCount: nextIndex - nextIndexByAnsweredIndex.size };
}

/** Lists the pulled occurrences of `schedule` that remain after the phone's own `checks`. */
export function listUnansweredOccurrences({ id, occurrences }, checks) {
  const findOccurrenceAt = (time) => occurrences.find((occurrence) => !isOverdue(occurrence, time));
  const completions = checks
    .filter((check) => check.scheduleId === id)
    .map(({ scheduleDueAt, submittedAt }) =>
      resolveCompletion(findOccurrenceAt, { scheduleDueAt, completedAt: submittedAt }),
    )
    .filter(Boolean);
  const { nextIndex } = calculateProgress(completions);
  return occurrences.filter((occurrence) => occurrence.index >= nextIndex);
}

/** Once a schedule has been answered, its next occurrence stays off Due until its due day. */
export function isListedAsDue({ occurrences: [next] }, time) {
  return next !== undefined && (next.index === 0 || hasDueDayStarted(next, time));
}

/** Lists the soonest future reminders as `{ schedule, occurrence }`. iOS keeps only 64 notifications. */
export function listReminders(schedules, time) {
  return schedules
    .flatMap((schedule) => schedule.occurrences.map((occurrence) => ({ schedule, occurrence })))
    .filter(({ occurrence }) => toMs(occurrence.remindAt) > toMs(time))
    .sort((left, right) => toMs(left.occurrence.remindAt) - toMs(right.occurrence.remindAt))
    .slice(0, MAX_REMINDER_COUNT);
}
