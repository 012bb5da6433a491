import { CLOCK_FLAG_MESSAGE, describeLocation, joinDetails } from '@midrail/rules';
import { FactList } from '../../components/common/index.js';
import { formatDateTime, formatMoment } from '../../utils/formatDate.js';

export function RecordDetails({ record }) {
  return (
    <FactList
      facts={[
        { icon: 'user', text: joinDetails(record.userName, record.siteName) },
        { icon: 'clock', text: formatDateTime(record.submittedAt) },
        { icon: 'map-pin', text: describeLocation(record), isWarning: record.locationMissing },
        { icon: 'file-text', text: joinDetails(record.jsaTitle, `Version ${record.jsaVersion}`) },
        record.clockFlagged && {
          icon: 'alert-circle',
          text: `${CLOCK_FLAG_MESSAGE} Received at ${formatMoment(record.receivedAt)}.`,
          isWarning: true,
        },
      ]}
    />
  );
}
