import { insertLogEntry, listLogEntries } from '../queries/changeLog.js';
import { listPage } from './recordLists.js';

function listDifferences(before, after) {
  return Object.keys(after)
    .map((label) => ({ label, from: before?.[label] ?? '', to: after[label] }))
    .filter(({ from, to }) => from !== to);
}

/**
 * Appends to the log in the transaction of `client`. `subject` is `{ type, id, name }`. `before` and `after`
 * map field labels to display text, and an update in which they are equal is not logged.
 */
export async function logChange({ clock }, client, actor, { subject, action, before, after = {} }) {
  const changes = listDifferences(before, after);
  if (before && changes.length === 0) return;
  await insertLogEntry(client, actor, { subject, action, changes, createdAt: clock.now() });
}

export function formatFlag(isSet) {
  return isSet ? 'Yes' : 'No';
}

export function listChangeLog({ pool }, actor, { cursor, limit, ...filters }) {
  const getCursor = (entry) => String(entry.id);
  return listPage(listLogEntries, pool, { ...filters, orgId: actor.orgId }, { cursor, limit, getCursor });
}
