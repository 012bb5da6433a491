import { DAY_MS, formatCount, hasDueDayStarted, isOverdue } from '@midrail/rules';
import { formatCalendarDate } from '../../utils/formatDate.js';

/** Returns `{ label, icon, tone }` for an unanswered occurrence. */
export function getDueStyle(occurrence, nowMs) {
  if (isOverdue(occurrence, nowMs)) {
    const dayCount = Math.ceil((nowMs - Date.parse(occurrence.dueAt)) / DAY_MS);
    return { label: `Overdue by ${formatCount(dayCount, 'day')}`, icon: 'alert-circle', tone: 'danger' };
  }
  if (hasDueDayStarted(occurrence, nowMs)) return { label: 'Due today', icon: 'shield', tone: 'success' };
  return { label: `Due ${formatCalendarDate(occurrence.dueDate)}`, icon: 'calendar', tone: 'neutral' };
}
