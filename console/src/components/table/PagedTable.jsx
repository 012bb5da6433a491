import { formatInteger } from '@midrail/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router-dom';
import { useApiQuery } from '../../hooks/useApi.js';
import { useFilters } from '../../hooks/useFilters.js';
import { buildPath } from '../../lib/api.js';
import { Button, IconButton } from '../ui/Button.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Table } from './Table.jsx';

const PAGE_SIZE = 25;

function Pager({ label, onPrevious, onNext }) {
  if (!onPrevious && !onNext) return null;
  return (
    <div className="flex items-center gap-2 border-t px-5 py-3">
      <p role="status" className="grow text-xs text-secondary">
        {label}
      </p>
      <IconButton
        label="Previous page"
        icon={ChevronLeft}
        disabled={!onPrevious}
        onClick={onPrevious}
        className="border"
      />
      <IconButton
        label="Next page"
        icon={ChevronRight}
        disabled={!onNext}
        onClick={onNext}
        className="border"
      />
    </div>
  );
}

/** Says that the page's filters match nothing, or shows `children` when none is set. */
export function NoMatches({ children }) {
  const { pathname, search } = useLocation();
  if (!search) return children;
  return (
    <EmptyState icon={SearchX} title="Nothing matches" action={<Button to={pathname}>Clear filters</Button>}>
      Try a different search or fewer filters.
    </EmptyState>
  );
}

/** Pages through `rows`, which are all loaded. A change of the URL's filters returns to the first page. */
export function PagedTable({ rows, pageSize = PAGE_SIZE, emptyState, ...tableProps }) {
  const { search } = useLocation();
  const [position, setPosition] = useState({ search, offset: 0 });
  const offset = position.search === search && position.offset < rows.length ? position.offset : 0;
  const endOffset = Math.min(offset + pageSize, rows.length);
  if (rows.length === 0) return emptyState;
  return (
    <>
      <Table rows={rows.slice(offset, endOffset)} {...tableProps} />
      <Pager
        label={`${formatInteger(offset + 1)} to ${formatInteger(endOffset)} of ${formatInteger(rows.length)}`}
        onPrevious={offset > 0 ? () => setPosition({ search, offset: offset - pageSize }) : undefined}
        onNext={endOffset < rows.length ? () => setPosition({ search, offset: endOffset }) : undefined}
      />
    </>
  );
}

/** Pages through the API list at `path` with the URL's filters. Cursors are in the history entry, so Back keeps the page. */
export function CursorTable({ path, emptyState, ...tableProps }) {
  const [filters] = useFilters();
  const { search, state } = useLocation();
  const navigate = useNavigate();
  const cursors = state?.cursors ?? [];
  const query = useApiQuery(buildPath(path, { ...filters, limit: PAGE_SIZE, cursor: cursors.at(-1) }), {
    placeholderData: keepPreviousData,
  });

  function showPage(nextCursors) {
    if (!query.isPlaceholderData) navigate({ search }, { replace: true, state: { cursors: nextCursors } });
  }

  function renderPage({ items, nextCursor }) {
    return (
      <div aria-busy={query.isPlaceholderData} className="aria-busy:opacity-60">
        {items.length > 0 ? <Table rows={items} {...tableProps} /> : <NoMatches>{emptyState}</NoMatches>}
        <Pager
          label={`Page ${cursors.length + 1}`}
          onPrevious={cursors.length > 0 ? () => showPage(cursors.slice(0, -1)) : undefined}
          onNext={nextCursor ? () => showPage([...cursors, nextCursor]) : undefined}
        />
      </div>
    );
  }
  return <QueryState query={query}>{renderPage}</QueryState>;
}
