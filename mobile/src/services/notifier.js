import { joinDetails, listReminders } from '@midrail/rules';
import { insertAlertMarks, listMarkedAlerts } from '../storage/alerts.js';
import { isAlertUnread } from './alerts.js';
import { coalesceCalls } from './coalesceCalls.js';
import { readSchedules } from './schedules.js';
import { createStore } from './store.js';

function buildReminder({ schedule, occurrence }) {
  return {
    id: `${schedule.id}:${occurrence.index}`,
    title: `Due today: ${schedule.controlDescription}`,
    body: joinDetails(schedule.jsaTitle, schedule.siteName),
    remindAt: occurrence.remindAt,
    data: { scheduleId: schedule.id },
  };
}

/** Keeps the phone's local notifications in step with the signed-in user. State: `{ permission }`. */
export function createNotifier({ database, device: { notifications }, clock, session }) {
  const store = createStore({ permission: null });
  let scheduledRemindersJson = null;

  async function scheduleReminders(reminders) {
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledRemindersJson) return;
    await notifications.replaceReminders(reminders);
    scheduledRemindersJson = remindersJson;
  }

  async function showNewAlerts(userId) {
    const alerts = await database.read((sql) => listMarkedAlerts(sql, userId));
    const newAlerts = alerts.filter((alert) => isAlertUnread(alert) && !alert.marks.includes('notified'));
    for (const { id, title, body } of newAlerts.reverse()) {
      await notifications.showNotification({ id, title, body, data: { alertId: id } });
      await database.write((sql) => insertAlertMarks(sql, userId, 'notified', [id]), { isSilent: true });
    }
  }

  const runRefresh = coalesceCalls(async () => {
    const permission = await notifications.getPermission();
    store.setState({ permission });
    const { userId } = session.store.getState();
    if (!userId) {
      await scheduleReminders([]);
      await notifications.dismissNotifications();
    } else if (permission === 'granted') {
      await showNewAlerts(userId);
      const schedules = await database.read((sql) => readSchedules(sql, userId));
      await scheduleReminders(listReminders(schedules, clock.now()).map(buildReminder));
    }
  });

  // A failure must not fail the sync or the submit that called this. The next pull tries again.
  const refreshNotifications = () =>
    runRefresh().catch((error) => console.warn('Notification refresh failed', error));

  async function requestPermission() {
    await notifications.requestPermission();
    await refreshNotifications();
  }

  return { store, refreshNotifications, requestPermission };
}
