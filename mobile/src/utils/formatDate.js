const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const FULL_DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };

const timeFormat = new Intl.DateTimeFormat(undefined, TIME_OPTIONS);
const dayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, FULL_DATE_OPTIONS);

export function formatTime(timestamp) {
  return timeFormat.format(new Date(timestamp));
}

/** Returns "Today", "Yesterday" or a date, which has a year only when it is not this year. */
export function formatDay(timestamp) {
  const date = new Date(timestamp);
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return (date.getFullYear() === today.getFullYear() ? dayFormat : fullDateFormat).format(date);
}

export function formatDateTime(timestamp) {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns a time for use after "at": the day follows only when it is not today. */
export function formatMoment(timestamp) {
  const day = formatDay(timestamp);
  if (day === 'Today') return formatTime(timestamp);
  return `${formatTime(timestamp)} ${day === 'Yesterday' ? 'yesterday' : `on ${day}`}`;
}

/** For a document that is read later and elsewhere: the full date, the time and the time zone. */
export function formatFullDateTime(timestamp) {
  return new Date(timestamp).toLocaleString(undefined, {
    ...FULL_DATE_OPTIONS,
    ...TIME_OPTIONS,
    timeZoneName: 'short',
  });
}

/** Formats a YYYY-MM-DD date as that calendar day, whatever the phone's time zone. */
export function formatCalendarDate(date) {
  return formatDay(`${date}T12:00:00`);
}
