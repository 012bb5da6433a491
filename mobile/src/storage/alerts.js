import { readPulledList } from './pulledLists.js';

/** Lists the pulled alerts, each with the `marks` ('notified', 'read') that this phone has given it. */
export async function listMarkedAlerts(sql, userId) {
  const alerts = await readPulledList(sql, userId, 'alerts');
  if (alerts.length === 0) return [];
  const rows = await sql.getRows(
    'SELECT alert_id, mark FROM alert_marks WHERE user_id = ? AND alert_id IN (SELECT value FROM json_each(?))',
    [userId, JSON.stringify(alerts.map((alert) => alert.id))],
  );
  return alerts.map((alert) => ({
    ...alert,
    marks: rows.filter((row) => row.alert_id === alert.id).map((row) => row.mark),
  }));
}

export function insertAlertMarks(sql, userId, mark, alertIds) {
  return sql.run(
    'INSERT OR IGNORE INTO alert_marks (user_id, mark, alert_id) SELECT ?, ?, value FROM json_each(?)',
    [userId, mark, JSON.stringify(alertIds)],
  );
}
