import { useNotificationPrompt } from '../../components/alerts/useNotificationPrompt.jsx';
import {
  AppText,
  Badge,
  Button,
  ErrorNotice,
  ListRow,
  ListScreen,
  ScreenHeader,
} from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { useQuery } from '../../hooks/useQuery.js';
import { getAlertRoute } from '../../navigation/getAlertRoute.js';
import { isAlertUnread } from '../../services/alerts.js';
import { formatDateTime } from '../../utils/formatDate.js';

const ALERT_STYLES = {
  stop: { icon: 'alert-octagon', tone: 'danger' },
  escalation: { icon: 'trending-up', tone: 'danger' },
  criticalFailure: { icon: 'alert-triangle', tone: 'warning' },
  resolution: { icon: 'check-circle', tone: 'success' },
};

const EMPTY_STATE = {
  icon: 'bell',
  title: 'No alerts',
  message: 'Stops, failed critical controls and resolutions that concern you appear here.',
};

export function AlertsScreen({ navigation }) {
  const { alerts } = useServices();
  const notificationPrompt = useNotificationPrompt();
  const query = useQuery(alerts.listAlerts);
  const isOffline = useIsOffline();
  const markRead = useAction(alerts.markAlertsRead);
  const unreadIds = (query.data ?? []).filter(isAlertUnread).map((alert) => alert.id);

  function renderAlert(alert) {
    const route = getAlertRoute(alert);
    const openAlert = () => {
      markRead.run([alert.id]);
      navigation.navigate(...route);
    };
    return (
      <ListRow
        {...ALERT_STYLES[alert.kind]}
        title={alert.title}
        detail={formatDateTime(alert.createdAt)}
        onPress={route ? openAlert : undefined}
      >
        <AppText color={COLORS.secondary} numberOfLines={route ? 5 : undefined}>
          {alert.body}
        </AppText>
        {!route && <Badge label="Details are in the console" icon="monitor" />}
        {isAlertUnread(alert) && <Badge label="New" tone="strong" />}
      </ListRow>
    );
  }

  const footer = unreadIds.length > 0 && (
    <>
      <ErrorNotice message={markRead.errorMessage} />
      <Button
        label="Mark all as read"
        icon="check"
        variant="secondary"
        onPress={() => markRead.run(unreadIds)}
      />
    </>
  );

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Alerts"
          subtitle={isOffline ? 'Offline. There may be newer ones.' : 'From the last 30 days'}
        />
      }
      footer={footer}
      listHeader={notificationPrompt}
      query={query}
      renderItem={renderAlert}
      emptyState={EMPTY_STATE}
    />
  );
}
