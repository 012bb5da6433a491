import { formatInteger, joinDetails } from '@midrail/rules';
import { Shield } from 'lucide-react';
import { Link } from 'react-router-dom';
import { PagedTable } from '../../components/table/PagedTable.jsx';
import { TitleCell } from '../../components/table/Table.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { buildPath } from '../../lib/api.js';
import { formatDate } from '../../lib/formatTime.js';
import { mergeClasses } from '../../lib/mergeClasses.js';

function renderInPlaceRate({ verifiedCount, failedCount }) {
  if (verifiedCount + failedCount === 0) return <span className="text-secondary">–</span>;
  // Rounded down, so that a control that has failed never shows 100%.
  const percentage = `${Math.floor((100 * verifiedCount) / (verifiedCount + failedCount))}%`;
  return (
    <div className="flex items-center gap-2.5">
      <div className="flex h-2 w-24 overflow-hidden rounded-full">
        <div className="bg-accent" style={{ width: percentage }} />
        <div className="grow bg-danger" />
      </div>
      {percentage}
    </div>
  );
}

function renderLastVerified({ lastVerifiedAt, timeZone }) {
  return lastVerifiedAt ? formatDate(lastVerifiedAt, timeZone) : <Badge tone="warning">Never verified</Badge>;
}

function defineCountColumn({ header, field, isAdverse, getPath }) {
  function renderCell(control) {
    if (control[field] === 0) return <span className="text-secondary">0</span>;
    const count = formatInteger(control[field]);
    return (
      <Link
        to={getPath(control)}
        aria-label={`${count} ${header}: ${control.description}`}
        className={mergeClasses(
          'rounded-lg px-2.5 py-1 font-semibold hover:underline',
          isAdverse ? 'bg-danger-tint text-danger' : 'text-primary',
        )}
      >
        {count}
      </Link>
    );
  }
  return { header, className: 'px-1.5 text-center xl:px-3', renderCell };
}

function buildColumns(scope) {
  const getChecksPath = ({ jsaId, controlId }, controlOutcome) =>
    buildPath('/records/checks', { ...scope, jsaId, controlId, controlOutcome });
  const getStopsPath = ({ jsaId, controlId }) => buildPath('/records/stops', { ...scope, jsaId, controlId });
  const getFailuresPath = (control) =>
    control.failedCount > control.unsubmittedCount ? getChecksPath(control, 'failed') : getStopsPath(control);
  return [
    {
      header: 'Control',
      renderCell: (control) => (
        <TitleCell
          title={
            <Link to={getChecksPath(control)} className="hover:underline focus-visible:-outline-offset-1">
              {control.description}
            </Link>
          }
          detail={joinDetails(control.jsaTitle, control.siteName)}
        />
      ),
    },
    { header: 'In place', className: 'max-xl:hidden', renderCell: renderInPlaceRate },
    defineCountColumn({
      header: 'Verified',
      field: 'verifiedCount',
      getPath: (control) => getChecksPath(control, 'verified'),
    }),
    defineCountColumn({ header: 'Failed', field: 'failedCount', isAdverse: true, getPath: getFailuresPath }),
    defineCountColumn({
      header: 'N/A',
      field: 'skippedCount',
      getPath: (control) => getChecksPath(control, 'skipped'),
    }),
    defineCountColumn({ header: 'Stops', field: 'stopCount', isAdverse: true, getPath: getStopsPath }),
    { header: 'Last verified', className: 'whitespace-nowrap', renderCell: renderLastVerified },
  ];
}

export function ControlsCard({ controls, scope }) {
  return (
    <Card title="Critical controls" subtitle="Worst first. Choose a figure to see its records.">
      <PagedTable
        label="Critical controls"
        pageSize={10}
        columns={buildColumns(scope)}
        rows={controls}
        getRowKey={({ jsaId, controlId }) => `${jsaId} ${controlId}`}
        emptyState={
          <EmptyState icon={Shield} title="No critical controls yet">
            Mark a control as critical in a JSA, and publish it.
          </EmptyState>
        }
      />
    </Card>
  );
}
