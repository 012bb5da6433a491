import { openSettings, openURL } from 'expo-linking';

export const links = {
  /** `phoneNumber` holds only digits and a leading plus. */
  dialNumber: (phoneNumber) => openURL(`tel:${phoneNumber}`),
  openSettings: () => openSettings(),
};
