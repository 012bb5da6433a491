import { formatCount } from '@midrail/rules';

const DAY_OPTIONS = { day: 'numeric', month: 'short' };
const DATE_OPTIONS = { ...DAY_OPTIONS, year: 'numeric' };
const DATE_TIME_OPTIONS = { ...DATE_OPTIONS, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

function createFormatter(options) {
  return (timestamp, timeZone) => new Date(timestamp).toLocaleString(undefined, { timeZone, ...options });
}

// These take `(timestamp, timeZone)`. The default time zone is the browser's.
export const formatDate = createFormatter(DATE_OPTIONS);
export const formatDateTime = createFormatter(DATE_TIME_OPTIONS);
export const formatZonedDateTime = createFormatter({ ...DATE_TIME_OPTIONS, timeZoneName: 'short' });

// These take a YYYY-MM-DD date, which Date parses as midnight UTC.
export const formatCalendarDate = createFormatter({ ...DATE_OPTIONS, timeZone: 'UTC' });
export const formatCalendarDay = createFormatter({ ...DAY_OPTIONS, timeZone: 'UTC' });

export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ');
}

export function formatDuration(seconds) {
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) return '< 1 min';
  if (minutes < 120) return `${minutes} min`;
  const hours = Math.round(minutes / 60);
  return hours < 48 ? formatCount(hours, 'hour') : formatCount(Math.round(hours / 24), 'day');
}
