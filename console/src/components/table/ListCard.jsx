import { Card } from '../ui/Card.jsx';
import { FilterBar, SearchFilter } from './Filters.jsx';
import { NoMatches, PagedTable } from './PagedTable.jsx';

/** A searchable, paged table. `children` are further filters. */
export function ListCard({ searchLabel, emptyState, children, ...tableProps }) {
  return (
    <Card>
      <FilterBar>
        <SearchFilter label={searchLabel} />
        {children}
      </FilterBar>
      <PagedTable emptyState={<NoMatches>{emptyState}</NoMatches>} {...tableProps} />
    </Card>
  );
}
