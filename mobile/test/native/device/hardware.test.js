import { expect, jest, test } from '@jest/globals';
import { Contact } from 'expo-contacts';
import { notificationAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { Accuracy, getCurrentPositionAsync } from 'expo-location';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';
import { contacts } from '../../../src/device/contacts.js';
import { haptics } from '../../../src/device/haptics.js';
import { imageCache } from '../../../src/device/imageCache.js';
import { links } from '../../../src/device/links.js';
import { location } from '../../../src/device/location.js';
import { screenReader } from '../../../src/device/screenReader.js';
import { splashScreen } from '../../../src/device/splashScreen.js';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() } }));
jest.mock('expo-haptics');
jest.mock('expo-image');
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-splash-screen');

test("a picked contact's numbers are listed", async () => {
  Contact.presentPicker.mockResolvedValue({
    getPhones: async () => [{ id: '1', number: '555 0100' }, { id: '2' }],
  });
  expect(await contacts.pickPhoneNumbers()).toEqual(['555 0100']);
});

test('a cancelled contact picker gives null', async () => {
  Contact.presentPicker.mockResolvedValue(null);
  expect(await contacts.pickPhoneNumbers()).toBeNull();
});

test('a position comes from GPS, without a settings dialog', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 0, longitude: -3 } });
  expect(await location.getPosition()).toEqual({ lat: 0, lng: -3 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('a number is dialled with a tel: link', () => {
  links.dialNumber('+15550100');
  expect(openURL).toHaveBeenCalledWith('tel:+15550100');
});

test('a stop plays the error vibration', () => {
  haptics.playStopAlert();
  expect(notificationAsync).toHaveBeenCalledWith('error');
});

test('clearing images empties both caches', () => {
  imageCache.clearImages();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('an announcement waits for current speech', () => {
  screenReader.announceText('Stop work');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Stop work', {
    queue: true,
  });
});

test("the screen reader's focus moves to an element", () => {
  const element = {};
  screenReader.focusElement(element);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});

test('the splash screen stays until the app hides it', () => {
  expect([preventAutoHideAsync.mock.calls.length, hide.mock.calls.length]).toEqual([1, 0]);
  splashScreen.hide();
  expect(hide).toHaveBeenCalled();
});
