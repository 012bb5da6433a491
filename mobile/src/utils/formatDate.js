const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});
const dayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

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
