import { Notice } from '../../components/common/index.js';
import { SaveFailureNotice } from '../../components/draft/SaveFailureNotice.jsx';
import { describeDelivery } from '../../components/record/stopDelivery.js';
import { useServices } from '../../context/ServicesContext.js';
import { useStore } from '../../hooks/useStore.js';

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
