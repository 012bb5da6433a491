import { DateTime } from 'luxon';
import { seedCatalogue } from './seedCatalogue.js';
import { fixClock, seedHistory } from './seedHistory.js';
import { seedSchedules } from './seedSchedules.js';

/** Fills an empty database with the sample organisation. Its sites are in this machine's time zone. */
export async function seedSample(liveContext) {
  // Without a mailer, the sample's past alerts are not e-mailed.
  const context = { ...liveContext, mailer: null };
  const today = DateTime.now().startOf('day');
  const catalogue = await seedCatalogue(
    fixClock(context, today.minus({ days: 40 }).set({ hour: 10 })),
    today.zoneName,
  );
  await seedHistory(context, catalogue, today);
  await seedSchedules(context, catalogue, today);
  await context.pool.query('UPDATE alerts SET is_read = true WHERE created_at < $1', [
    today.minus({ days: 2 }).toISO(),
  ]);
}
