import { renderStopHtml } from '@midrail/rules';
import { Link, useParams } from 'react-router-dom';
import { Card } from '../../components/ui/Card.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useApiQuery } from '../../hooks/useApi.js';
import { RecordDetail } from './RecordDetail.jsx';
import { StopSummary } from './StopSummary.jsx';

function StopDetail({ stop }) {
  const { linkedCheckId, resolvedAt, seenAt, siteName } = stop;
  const checkLink = linkedCheckId && (
    <Link to={`/records/checks/${linkedCheckId}`} className="link">
      Open the check
    </Link>
  );
  const banner = !resolvedAt && (
    <Notice
      tone={seenAt ? 'warning' : 'danger'}
      title={seenAt ? 'Not resolved yet.' : 'No supervisor has seen this stop.'}
    >
      A supervisor of {siteName} resolves it from Team Review on their phone.
    </Notice>
  );
  return (
    <RecordDetail
      kindLabel="Stop"
      record={stop}
      facts={{ Check: checkLink ?? 'Not submitted' }}
      renderHtml={renderStopHtml}
      banner={banner}
    >
      <Card title="Why work stopped">
        <StopSummary stop={stop} timeZone={stop.timeZone} />
      </Card>
    </RecordDetail>
  );
}

export default function StopPage() {
  const query = useApiQuery(`/stops/${useParams().id}`);
  return <QueryState query={query}>{(stop) => <StopDetail stop={stop} />}</QueryState>;
}
