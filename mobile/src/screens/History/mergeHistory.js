function matchesFilters({ raisedAt, siteId }, filters) {
  return (
    (!filters.result || filters.result === 'stopped') &&
    (!filters.siteId || filters.siteId === siteId) &&
    (!filters.from || (raisedAt >= filters.from && raisedAt < filters.until))
  );
}

/** Merges already filtered `checks` with the `stops` that match `filters`, newest first. */
export function mergeHistory({ checks, stops, filters }) {
  return [
    ...checks.map((check) => ({ id: check.id, occurredAt: check.submittedAt, check })),
    ...stops
      .filter((stop) => matchesFilters(stop, filters))
      .map((stop) => ({ id: stop.id, occurredAt: stop.raisedAt, stop })),
  ].sort((left, right) => Date.parse(right.occurredAt) - Date.parse(left.occurredAt));
}
