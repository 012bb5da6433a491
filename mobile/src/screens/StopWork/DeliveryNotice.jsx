import { Notice } from '../../components/common/index.js';
import { SaveFailureNotice } from '../../components/draft/SaveFailureNotice.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { useStore } from '../../hooks/useStore.js';
import { formatMoment } from '../../utils/formatDate.js';

function describeDelivery({ receivedAt, seenAt, seenByName }, isStored) {
  if (seenAt) return { icon: 'eye', title: `Seen by ${seenByName} at ${formatMoment(seenAt)}` };
  if (receivedAt) {
    return {
      icon: 'send',
      title: 'Sent. No one has seen it yet',
      message: 'Do not wait. Call, radio or go to your supervisor.',
    };
  }
  return {
    icon: 'wifi-off',
    title: 'Your supervisor has not been told yet',
    message: `${isStored ? 'Saved on this phone. ' : ''}Call, radio or go to them.`,
  };
}

/** Says who knows about the stop, and shows the supervisor's note once there is one. */
export function DeliveryNotice({ stop }) {
  const isStored = useStore(useServices().checkStore, (state) => !state.unstoredStopIds.includes(stop.id));
  return (
    <>
      <SaveFailureNotice title={isStored ? undefined : 'This stop is not recorded'} />
      <Notice role="status" tone="onDanger" {...describeDelivery(stop, isStored)} />
      {stop.resolvedAt && (
        <Notice
          tone="onDanger"
          icon="message-square"
          title={`Resolved by ${stop.resolvedByName}`}
          message={stop.supervisorNote}
        />
      )}
    </>
  );
}
