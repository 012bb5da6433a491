import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  // The picker itself needs no permission, but reading the chosen contact's numbers does.
  requestPermission: async () => (await requestPermissionsAsync()).granted,
  /** Resolves to the chosen contact's numbers, or null when cancelled. */
  async pickPhoneNumbers() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const phones = await contact.getPhones();
    return phones.map((phone) => phone.number).filter(Boolean);
  },
};
