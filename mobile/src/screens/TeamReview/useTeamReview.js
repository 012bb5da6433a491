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
  const query = useQuery(teamReview.getTeamReview, filters, { isLive: false });
  const [loaded, setLoaded] = useState({ view, pages: [] });
  const { listRecords, getNextParams } = VIEWS[view];

  // Later pages belong to one first page and one view, and are dropped with them.
  const firstPages = query.data ? [query.data] : [];
  const pages = loaded.view === view && loaded.pages[0] === query.data ? loaded.pages : firstPages;
  const nextParams = query.data && getNextParams(pages.at(-1));

  const nextPage = useAction(async () => {
    const page = await teamReview.getTeamReview({ ...filters, ...nextParams });
    setLoaded({ view, pages: [...pages, page] });
  });

  return {
    query,
    unresolvedStops: query.data?.stopEvents.filter((stop) => !isResolved(stop)) ?? [],
    records: pages.flatMap(listRecords),
    nextPage: nextParams ? nextPage : null,
  };
}
