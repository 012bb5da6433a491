import { z } from 'zod';
import { PIN_LENGTH } from '../assetCodes.js';
import { ASSET_TYPE_LABELS, EMPLOYMENT_LABELS, RECURRENCE_LABELS, ROLE_LABELS } from '../labels.js';
import { DAY_MS, LIMITS } from '../limits.js';
import { createRequiredTextSchema, createTextSchema, idSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;
// Leaves a QR code that a phone can still read at the size of a label.
const MAX_QR_VALUE_LENGTH = 300;
const MAX_FIRST_DUE_OFFSET_MS = 366 * DAY_MS;

const createNameSchema = (message) => createRequiredTextSchema(message, LIMITS.nameLength);
const createChoiceSchema = (labels, message) => z.enum(Object.keys(labels), message);
const createReferenceSchema = (message) => z.guid(message).toLowerCase();

const idListSchema = z.array(idSchema).overwrite((ids) => [...new Set(ids)]);
const siteIdSchema = createReferenceSchema('Choose a site.');
const displayNameSchema = createNameSchema("Enter the person's name.");

const emailSchema = createRequiredTextSchema('Enter an email address.', MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email('Enter an email address such as name@example.com.'));

export const organisationSchema = z.object({
  organisation: createNameSchema("Enter the organisation's name."),
  name: displayNameSchema,
  email: emailSchema,
});

export const siteSchema = z.object({
  name: createNameSchema("Enter the site's name."),
  timeZone: createNameSchema('Choose a time zone.'),
});

export const newUserSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  role: createChoiceSchema(ROLE_LABELS, 'Choose a role.'),
  employment: createChoiceSchema(EMPLOYMENT_LABELS, 'Choose staff or contractor.'),
  isAdmin: z.boolean(),
  siteIds: idListSchema,
});

export const userChangesSchema = newUserSchema.extend({ active: z.boolean() }).partial();

/** The server generates a `pin` or `qrValue` that is empty or absent. */
export const newAssetSchema = z.object({
  name: createNameSchema("Enter the asset's name."),
  type: createChoiceSchema(ASSET_TYPE_LABELS, 'Choose a type.'),
  siteId: siteIdSchema,
  pin: z
    .string()
    .overwrite((pin) => pin.replace(/\s/g, ''))
    .regex(new RegExp(`^(\\d{${PIN_LENGTH}})?$`), `A PIN has exactly ${PIN_LENGTH} digits.`)
    .optional(),
  qrValue: createTextSchema(MAX_QR_VALUE_LENGTH).trim().optional(),
  jsaIds: idListSchema.optional(),
});

export const assetChangesSchema = newAssetSchema.extend({ archived: z.boolean() }).partial();

export const newJsaSchema = z.object({
  title: createNameSchema('Give this JSA a title.'),
  activity: createNameSchema('Name the activity.'),
  siteId: siteIdSchema,
});

export const jsaCopySchema = z.object({ siteId: siteIdSchema });
export const jsaAssetsSchema = z.object({ assetIds: idListSchema });
export const controlOwnerSchema = z.object({ controlId: idSchema, ownerUserId: idSchema.nullable() });
export const scheduleOwnerSchema = z.object({ ownerUserId: createReferenceSchema('Choose an owner.') });

/** The date is bounded, because a mistyped year would send the owner thousands of overdue occurrences. */
export function createScheduleSchema(clock) {
  return scheduleOwnerSchema.extend({
    jsaId: createReferenceSchema('Choose a JSA.'),
    controlId: createReferenceSchema('Choose a control.'),
    recurrence: createChoiceSchema(RECURRENCE_LABELS, 'Choose how often.'),
    firstDueDate: z.iso
      .date({ error: 'Enter a date.', abort: true })
      .refine(
        (date) => Math.abs(Date.parse(date) - clock.now()) <= MAX_FIRST_DUE_OFFSET_MS,
        'Choose a date within a year of today.',
      ),
  });
}
