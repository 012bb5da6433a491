import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useQuery } from '../../hooks/useQuery.js';

const isResolved = (stop) => stop.status === 'resolved';

const VIEWS = {
  checks: {
    listRecords: (page) => page.checks,
    getNextParams: (page) => page.nextCursor && { cursor: page.nextCursor },
  },
  resolvedStops: {
    listRecords: (page) => page.stopEvents.filter(isResolved),
    getNextParams: (page) => page.nextStopCursor && { stopCursor: page.nextStopCursor },
  },
};

/** Loads the review and pages through the records of `view`. `nextPage` is an action, or null at the end. */
export function useTeamReview(filters, view) {
  const { teamReview } = useServices();
  const query = useQuery(teamReview.getTeamReview, filters);
  const [loaded, setLoaded] = useState(null);
  const { listRecords, getNextParams } = VIEWS[view];

  // Each sync reloads the counts and stops. A list with further pages keeps its own first page, to avoid gaps.
  const firstPages = query.data ? [query.data] : [];
  const pages = query.data && loaded?.view === view && loaded.filters === filters ? loaded.pages : firstPages;
  const nextParams = query.data && getNextParams(pages.at(-1));

  const nextPage = useAction(async () => {
    const page = await teamReview.getTeamReview({ ...filters, ...nextParams });
    setLoaded({ view, filters, pages: [...pages, page] });
  });

  function reloadReview() {
    setLoaded(null);
    query.reload();
  }

  return {
    query,
    reloadReview,
    unresolvedStops: query.data?.stopEvents.filter((stop) => !isResolved(stop)) ?? [],
    records: pages.flatMap(listRecords),
    nextPage: nextParams ? nextPage : null,
  };
}
