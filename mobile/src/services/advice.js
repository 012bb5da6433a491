import { UserError } from './userError.js';

/** Opens the dialler. The number is never stored. */
export async function callAdviser(device, typedNumber) {
  // Contacts add spaces, brackets and invisible direction marks.
  const phoneNumber = typedNumber.replace(/[\s().\-/\u2010-\u2015\u202a-\u202e]/g, '');
  if (!/^\+?\d{2,20}$/.test(phoneNumber)) throw new UserError('Enter a phone number, using digits only.');
  await device.links.dialNumber(phoneNumber).catch((cause) => {
    throw new UserError('This device cannot make calls. Use a radio or go in person.', { cause });
  });
}

/** Resolves to the numbers of a contact that the user picks, or to none when they cancel. */
export async function pickAdviserNumbers({ contacts }) {
  if (!(await contacts.requestPermission())) {
    throw new UserError('Midrail may not read your contacts. Type the number instead.');
  }
  const phoneNumbers = await contacts.pickPhoneNumbers().catch((cause) => {
    throw new UserError('That contact could not be read. Type the number instead.', { cause });
  });
  if (phoneNumbers?.length === 0) throw new UserError('That contact has no phone number.');
  return [...new Set(phoneNumbers)];
}
