const MONTH_COUNT = 36;

/** Lists date filters. Each `value` is `{ from, until }`: ISO bounds of days in the phone's time zone. */
export function buildPeriodOptions(today) {
  const [year, month, day] = [today.getFullYear(), today.getMonth(), today.getDate()];
  const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });
  const buildOption = (label, from, until) => ({
    label,
    value: { from: from?.toISOString(), until: until?.toISOString() },
  });
  const buildRecentOption = (label, dayCount) =>
    buildOption(label, new Date(year, month, day - dayCount + 1), new Date(year, month, day + 1));

  const monthOptions = Array.from({ length: MONTH_COUNT }, (_, monthsAgo) => {
    const from = new Date(year, month - monthsAgo);
    return buildOption(monthFormat.format(from), from, new Date(year, month - monthsAgo + 1));
  });
  return [
    buildOption('Any date'),
    buildRecentOption('Today', 1),
    buildRecentOption('Last 7 days', 7),
    buildRecentOption('Last 30 days', 30),
    ...monthOptions,
  ];
}
