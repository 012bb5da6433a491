import { UnavailableError } from '../errors.js';
import { pingDatabase } from '../queries/health.js';

export async function assertHealthy({ pool }) {
  await pingDatabase(pool).catch(() => {
    throw new UnavailableError();
  });
}
