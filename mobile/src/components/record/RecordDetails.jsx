import { CLOCK_FLAG_MESSAGE, describeLocation, joinDetails } from '@midrail/rules';
import { FactList } from '../common/index.js';
import { formatDateTime, formatMoment } from '../../utils/formatDate.js';

/** Who made a check or a stop, where, and on which JSA version. */
export function RecordDetails({ record }) {
  return (
    <FactList
      facts={[
        { icon: 'user', text: joinDetails(record.userName, record.siteName) },
        record.submittedAt && { icon: 'clock', text: formatDateTime(record.submittedAt) },
        record.submittedAt && {
          icon: 'map-pin',
          text: describeLocation(record),
          isWarning: record.locationMissing,
        },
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
