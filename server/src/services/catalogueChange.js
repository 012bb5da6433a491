import { runTransaction } from '../database/transactions.js';
import { advanceCatalogueStamp } from '../queries/organisations.js';
import { createFieldError } from '../validation.js';
import { logChange } from './changeLog.js';

const FIELD_ERRORS_BY_CONSTRAINT = {
  sites_name_unique: ['name', 'Another site has this name.'],
  users_email_key: ['email', 'Someone already has this email address.'],
  assets_pin_unique: ['pin', 'Another asset has this PIN. It may be archived.'],
  assets_qr_value_unique: ['qrValue', 'Another asset has this QR value. It may be archived.'],
};

/**
 * Runs `operation(client, stamp, writeLog)` under the stamp lock of the actor's organisation. The lock makes
 * stamps commit in order, so an incremental pull cannot miss a change. Write `stamp` to each changed row, and
 * pass `writeLog` an entry as for `logChange`.
 */
export async function changeCatalogue(context, actor, operation) {
  try {
    return await runTransaction(context.pool, async (client) => {
      const stamp = await advanceCatalogueStamp(client, actor.orgId, context.clock.now());
      return operation(client, stamp, (entry) => logChange(context, client, actor, entry));
    });
  } catch (error) {
    const fieldError = FIELD_ERRORS_BY_CONSTRAINT[error.constraint];
    throw fieldError ? createFieldError(...fieldError) : error;
  }
}
