import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStartScheduledCheck } from '../../components/schedule/useStartScheduledCheck.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { getAlertRoute } from '../../navigation/getAlertRoute.js';

/** Opens what a tapped notification is about. It lives in Home, which stays mounted under every screen. */
export function NotificationTaps() {
  const { device, alerts, schedules, runner } = useServices();
  const navigation = useNavigation();
  const start = useStartScheduledCheck();

  async function openAlert(alertId) {
    const alert = (await alerts.listAlerts()).find(({ id }) => id === alertId);
    if (!alert) return;
    navigation.navigate(...(getAlertRoute(alert) ?? ['Alerts']));
    await alerts.markAlertsRead([alertId]);
  }

  async function openScheduledCheck(scheduleId) {
    const schedule = (await schedules.listSchedules()).find(({ id }) => id === scheduleId);
    if (schedule) start.run(schedule);
  }

  const handleTap = useEffectEvent(({ alertId, scheduleId }) => {
    // A tap is one more way off a question, so a reading on the page is judged first.
    const { name, params } = navigation.getState().routes.at(-1);
    if (name === 'CheckRunner' && !runner.confirmDraft(params.checkId)) return;
    if (alertId) openAlert(alertId);
    else openScheduledCheck(scheduleId);
  });

  useEffect(() => device.notifications.subscribeToTaps((data) => handleTap(data)), [device]);

  return start.dialog;
}
