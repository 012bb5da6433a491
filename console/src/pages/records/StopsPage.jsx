import { describeRecordSubject, describeStopCause, joinDetails, STOP_STATUS_LABELS } from '@midrail/rules';
import { OctagonAlert } from 'lucide-react';
import { TitleCell } from '../../components/table/Table.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { StopBadge } from './RecordBadges.jsx';
import { PERSON_COLUMN, RecordList, TIME_COLUMN } from './RecordList.jsx';

const STATUS_OPTIONS = Object.entries({ unresolved: 'Not resolved', ...STOP_STATUS_LABELS });

const COLUMNS = [
  {
    header: 'Cause',
    renderCell: (stop) => (
      <TitleCell
        to={stop.id}
        title={describeStopCause(stop).title}
        detail={joinDetails(describeRecordSubject(stop), stop.siteName)}
      />
    ),
  },
  PERSON_COLUMN,
  TIME_COLUMN,
  {
    header: 'Status',
    renderCell: ({ status, seenAt, resolvedAt }) => (
      <>
        <StopBadge status={status} />
        {!seenAt && !resolvedAt && <p className="text-xs leading-5 text-danger">Not seen yet</p>}
      </>
    ),
  },
];

export default function StopsPage() {
  return (
    <RecordList
      kind="stops"
      exportNames={['stops']}
      outcomeFilter={{ name: 'status', label: 'Status', placeholder: 'Any status', options: STATUS_OPTIONS }}
      columns={COLUMNS}
      emptyState={
        <EmptyState icon={OctagonAlert} title="No stops yet">
          When someone stops work it appears here, whether or not they finish the check.
        </EmptyState>
      }
    />
  );
}
