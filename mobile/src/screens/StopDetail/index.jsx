import { describeRecordSubject, isStopBlocking } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button, ListRow, Notice, QueryStatus, Screen, ScreenHeader } from '../../components/common/index.js';
import { RecordDetails } from '../../components/record/RecordDetails.jsx';
import { StopCard } from '../../components/record/StopCard.jsx';
import { describeDelivery } from '../../components/record/stopDelivery.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useStops } from '../../hooks/useStops.js';
import { isAlertUnread } from '../../services/alerts.js';
import { describeError } from '../../services/userError.js';
import { ResolveSheet } from './ResolveSheet.jsx';

/** Returns the copy of the stop that came with an alert, and marks that stop's alerts as read. */
function useAlertedStop(stopId) {
  const { alerts } = useServices();
  const stopAlerts = useQuery(alerts.listAlerts).data?.filter((alert) => alert.stopId === stopId) ?? [];
  const unreadAlertId = stopAlerts.find(isAlertUnread)?.id;
  useEffect(() => {
    if (unreadAlertId) alerts.markAlertsRead([unreadAlertId]);
  }, [alerts, unreadAlertId]);
  return stopAlerts[0]?.stop;
}

function StopPage({ stop, notice, onResolved }) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const [isResolving, setIsResolving] = useState(false);
  const canResolve = user.role === 'supervisor' && Boolean(stop.receivedAt) && !stop.resolvedAt;
  return (
    <>
      <Screen
        header={<ScreenHeader title="Stop" subtitle={describeRecordSubject(stop)} />}
        footer={
          canResolve && <Button label="Resolve" icon="check-circle" onPress={() => setIsResolving(true)} />
        }
      >
        {notice && <Notice {...notice} />}
        <StopCard stop={stop} />
        <RecordDetails record={stop} />
        {stop.linkedCheckId && (
          <ListRow
            icon="check-square"
            title="Open the check"
            onPress={() => navigation.navigate('Record', { checkId: stop.linkedCheckId })}
          />
        )}
      </Screen>
      <ResolveSheet
        stopId={stop.id}
        isOpen={isResolving}
        onResolved={onResolved}
        onClose={() => setIsResolving(false)}
      />
    </>
  );
}

function OwnStopPage({ stop }) {
  const navigation = useNavigation();
  const action = isStopBlocking(stop) && {
    label: 'Open Stop Work',
    onPress: () => navigation.navigate('StopWork', { stopId: stop.id }),
  };
  const notice = (action || !stop.receivedAt) && { ...describeDelivery(stop, true), action };
  return <StopPage stop={stop} notice={notice} />;
}

function OtherStopPage({ stopId }) {
  const { teamReview } = useServices();
  const isSupervisor = useAccount().user.role === 'supervisor';
  // Each sync reloads it: a stop is sent at once, and its evidence follows.
  const query = useQuery(teamReview.openStop, { stopId, isSupervisor });
  const alertedStop = useAlertedStop(stopId);
  const stop = query.data ?? alertedStop;
  if (!stop) {
    return (
      <Screen header={<ScreenHeader title="Stop" />}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  const notice = query.error && {
    icon: 'wifi-off',
    title: 'This may be out of date',
    message: `${describeError(query.error)} Call or go to ${stop.userName}.`,
    action: { label: 'Retry', icon: 'refresh-cw', onPress: query.reload },
  };
  return <StopPage stop={stop} notice={notice} onResolved={query.reload} />;
}

export function StopDetailScreen({ route }) {
  const { stopId } = route.params;
  const ownStop = useStops().find(({ id }) => id === stopId);
  return ownStop ? <OwnStopPage stop={ownStop} /> : <OtherStopPage stopId={stopId} />;
}
