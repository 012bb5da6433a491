import { CLOCK_FLAG_MESSAGE, describeRecordSubject, joinDetails } from '@midrail/rules';
import { Printer } from 'lucide-react';
import { Link } from 'react-router-dom';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { Page, SplitColumns } from '../../layouts/Page.jsx';
import { formatDateTime, formatTimeZone, formatZonedDateTime } from '../../lib/formatTime.js';
import { printHtml } from '../../lib/printHtml.js';
import { EvidenceContext } from './Evidence.jsx';
import { usePhotoUrls } from './usePhotoUrls.js';

function FactsCard({ record, facts }) {
  const allFacts = {
    Person: record.userName,
    Site: record.siteName,
    Asset: record.assetName,
    JSA: (
      <Link to={`/jsas/${record.jsaId}/versions/${record.jsaVersion}`} className="link">
        Version {record.jsaVersion}
      </Link>
    ),
    ...facts,
    Received: formatDateTime(record.receivedAt, record.timeZone),
    'Time zone': formatTimeZone(record.timeZone),
  };
  return (
    <Card title="Details">
      <dl className="grid grid-cols-3 gap-3 px-5 pb-5 xl:grid-cols-1">
        {Object.entries(allFacts)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <div key={label}>
              <dt className="text-xs text-secondary">{label}</dt>
              <dd className="font-medium">{value}</dd>
            </div>
          ))}
      </dl>
    </Card>
  );
}

/** The frame of a check's or a stop's page. `renderHtml` is its printable template. */
export function RecordDetail({ kindLabel, record, facts, renderHtml, banner, children }) {
  const { photoUrls, isLoading } = usePhotoUrls(record.photos);
  const printRecord = () =>
    printHtml(
      renderHtml(record, { photoUrls, formatDateTime: (time) => formatZonedDateTime(time, record.timeZone) }),
    );
  return (
    <Page
      title={describeRecordSubject(record)}
      subtitle={joinDetails(`${kindLabel} by ${record.userName}`, record.siteName)}
      parentPath="/records/checks"
      actions={
        <Button icon={Printer} isBusy={isLoading} onClick={printRecord}>
          Print
        </Button>
      }
    >
      {banner}
      {record.clockFlagged && <Notice tone="warning">{CLOCK_FLAG_MESSAGE}</Notice>}
      <EvidenceContext value={{ record, photoUrls }}>
        <SplitColumns aside={<FactsCard record={record} facts={facts} />}>{children}</SplitColumns>
      </EvidenceContext>
    </Page>
  );
}
