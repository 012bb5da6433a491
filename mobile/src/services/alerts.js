import { insertAlertMarks, listMarkedAlerts } from '../storage/alerts.js';

export function isAlertUnread({ isRead, marks }) {
  return !isRead && !marks.includes('read');
}

/** The bell. Reading an alert is stored on the phone first, and sent after the next pull. */
export function createAlerts({ userId, database, backend, callWithToken }) {
  const listAlerts = () => database.read((sql) => listMarkedAlerts(sql, userId));

  async function sendReadMarks() {
    const alerts = await listAlerts();
    const alertIds = alerts
      .filter(({ isRead, marks }) => !isRead && marks.includes('read'))
      .map((alert) => alert.id);
    if (alertIds.length > 0) await callWithToken((token) => backend.markAlertsRead(token, alertIds));
  }

  return {
    listAlerts,
    sendReadMarks,
    markAlertsRead: (alertIds) => database.write((sql) => insertAlertMarks(sql, userId, 'read', alertIds)),
  };
}
