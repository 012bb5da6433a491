import { describeRecordSubject, describeStopCause, isStopInScope, STOP_STATUS_TONES } from '@midrail/rules';
import { STOP_STATUS_ICONS } from '../../constants/statusIcons.js';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useStops } from '../../hooks/useStops.js';
import { formatMoment } from '../../utils/formatDate.js';
import { Notice } from '../common/index.js';

const HEADINGS = { open: 'Work is stopped', resumed: 'Work resumed, stop not yet resolved' };

/** Warns of unresolved stops on any of `jsaIds` at `assetId`. `isOpenOnly` leaves out resumed ones. */
export function StopNotices({ jsaIds, assetId, isOpenOnly }) {
  const { catalogue } = useServices();
  const otherStops = useQuery(catalogue.listStopNotices).data ?? [];
  const ownStops = useStops()
    .filter((stop) => stop.status !== 'resolved')
    .map((stop) => ({ ...stop, cause: describeStopCause(stop).title }));

  return [...otherStops, ...ownStops]
    .filter((stop) => !isOpenOnly || stop.status === 'open')
    .filter((stop) => jsaIds.some((jsaId) => isStopInScope(stop, { jsaId, assetId })))
    .map((stop) => (
      <Notice
        key={stop.id}
        tone={STOP_STATUS_TONES[stop.status]}
        icon={STOP_STATUS_ICONS[stop.status]}
        title={`${HEADINGS[stop.status]}: ${stop.cause}`}
        message={`${describeRecordSubject(stop)}. Stopped at ${formatMoment(stop.raisedAt)}.`}
      />
    ));
}
