import { listUnansweredOccurrences } from '@midrail/rules';
import { listScheduledChecks } from '../storage/checks.js';
import { readPulledList } from '../storage/pulledLists.js';

// A schedule whose pulled occurrences have all been answered offline sorts last.
const getNextDueMs = ({ occurrences }) => Date.parse(occurrences[0]?.dueAt) || Number.MAX_SAFE_INTEGER;

/** Lists the user's schedules, soonest first. `occurrences` omits those answered on this phone since the pull. */
export async function readSchedules(sql, userId) {
  const schedules = await readPulledList(sql, userId, 'schedules');
  if (schedules.length === 0) return [];
  const [earliestDueAt] = schedules.map((schedule) => schedule.nextDue).sort();
  const checks = await listScheduledChecks(sql, userId, earliestDueAt);
  return schedules
    .map((schedule) => ({ ...schedule, occurrences: listUnansweredOccurrences(schedule, checks) }))
    .sort((left, right) => getNextDueMs(left) - getNextDueMs(right));
}
