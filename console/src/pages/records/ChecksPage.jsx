import { joinDetails, RESULT_LABELS } from '@midrail/rules';
import { ClipboardCheck } from 'lucide-react';
import { TitleCell } from '../../components/table/Table.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { ResultBadge } from './RecordBadges.jsx';
import { PERSON_COLUMN, RecordList, TIME_COLUMN } from './RecordList.jsx';

const COLUMNS = [
  {
    header: 'JSA',
    renderCell: ({ id, jsaTitle, assetName, siteName }) => (
      <TitleCell to={id} title={jsaTitle} detail={joinDetails(assetName, siteName)} />
    ),
  },
  PERSON_COLUMN,
  TIME_COLUMN,
  { header: 'Result', renderCell: (check) => <ResultBadge check={check} /> },
];

export default function ChecksPage() {
  return (
    <RecordList
      kind="checks"
      exportNames={['checks', 'answers']}
      outcomeFilter={{
        name: 'result',
        label: 'Result',
        placeholder: 'Any result',
        options: Object.entries(RESULT_LABELS),
      }}
      columns={COLUMNS}
      emptyState={
        <EmptyState icon={ClipboardCheck} title="No checks yet">
          A check appears here once it is submitted and the phone has synced.
        </EmptyState>
      }
    />
  );
}
