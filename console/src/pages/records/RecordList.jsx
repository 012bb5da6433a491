import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { NavLink } from 'react-router-dom';
import { CursorTable } from '../../components/table/PagedTable.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { ErrorNotice } from '../../components/ui/Notice.jsx';
import { useFilters } from '../../hooks/useFilters.js';
import { Page } from '../../layouts/Page.jsx';
import { buildPath, fetchBlob } from '../../lib/api.js';
import { formatDateTime } from '../../lib/formatTime.js';
import { RecordFilters } from './RecordFilters.jsx';

const TAB_LABELS = { checks: 'Checks', stops: 'Stops' };

export const PERSON_COLUMN = { header: 'Person', renderCell: (record) => record.userName };

export const TIME_COLUMN = {
  header: 'Site time',
  className: 'lg:whitespace-nowrap',
  renderCell: ({ occurredAt, timeZone, clockFlagged, locationMissing }) => (
    <>
      {formatDateTime(occurredAt, timeZone)}
      {clockFlagged && <p className="text-xs text-warning">Phone clock in doubt</p>}
      {locationMissing && <p className="text-xs text-warning">No location</p>}
    </>
  ),
};

// A plain link cannot carry the bearer token.
async function downloadExport(exportName, filters) {
  const href = URL.createObjectURL(await fetchBlob(buildPath(`/exports/${exportName}.csv`, filters)));
  Object.assign(document.createElement('a'), { href, download: `midrail-${exportName}.csv` }).click();
  URL.revokeObjectURL(href);
}

/** `kind` is 'checks' or 'stops'. */
export function RecordList({ kind, exportNames, outcomeFilter, ...tableProps }) {
  const [filters] = useFilters();
  const { result, status, controlOutcome, ...sharedFilters } = filters;
  const download = useMutation({ mutationFn: (exportName) => downloadExport(exportName, filters) });
  const exportButtons = exportNames.map((name) => (
    <Button
      key={name}
      icon={Download}
      isBusy={download.isPending && download.variables === name}
      onClick={() => download.mutate(name)}
    >
      Export {name}
    </Button>
  ));
  return (
    <Page title="Records" subtitle="Every check and every stop." actions={exportButtons}>
      <ErrorNotice error={download.error} />
      <Card>
        <nav aria-label="Kind of record" className="flex gap-1 border-b px-5 py-3">
          {Object.entries(TAB_LABELS).map(([tabKind, label]) => (
            <NavLink
              key={tabKind}
              to={buildPath(`/records/${tabKind}`, sharedFilters)}
              className="rounded-xl px-5 py-2 font-semibold text-secondary hover:bg-fill aria-[current]:bg-primary-tint aria-[current]:text-primary"
            >
              {label}
            </NavLink>
          ))}
        </nav>
        <RecordFilters outcomeFilter={outcomeFilter} />
        <CursorTable label={TAB_LABELS[kind]} path={`/${kind}`} {...tableProps} />
      </Card>
    </Page>
  );
}
