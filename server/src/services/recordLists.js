import { formatCursor } from '@midrail/rules/src/schemas/lists.js';
import { listChecks, listStops } from '../queries/recordLists.js';

const getReceivedCursor = (record) => formatCursor(record.receivedAt, record.id);

/** Returns `{ items, nextCursor }`. One extra row is read to learn whether another page exists. */
export async function listPage(listRecords, db, filters, { cursor, limit, getCursor = getReceivedCursor }) {
  const records = await listRecords(db, { ...filters, cursor }, limit + 1);
  const items = records.slice(0, limit);
  return { items, nextCursor: records.length > limit ? getCursor(items.at(-1)) : null };
}

export function listCheckPage(db, filters, page) {
  return listPage(listChecks, db, filters, page);
}

export function listStopPage(db, filters, page) {
  return listPage(listStops, db, filters, page);
}
