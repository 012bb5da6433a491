import { expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { notifications } from '../../../src/device/notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Title', body: 'Body', data: { scheduleId: 'schedule' } };

const getLastCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

test('notifications also show in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the channels exist before the permission is requested', async () => {
  await notifications.requestPermission();
  expect(getLastCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getLastCallOrder(Notifications.requestPermissionsAsync),
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(permission);
});

test('an alert shows at once, on the alert channel', async () => {
  await notifications.showNotification({ id: 'alert', ...CONTENT });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'alert',
    content: { ...CONTENT, sound: true },
    trigger: { channelId: 'alerts' },
  });
});

test('reminders replace the earlier ones, each with a date trigger', async () => {
  const remindAt = '2030-01-01T08:00:00.000Z';
  await notifications.replaceReminders([{ id: 'reminder', remindAt, ...CONTENT }]);
  const { scheduleNotificationAsync, cancelAllScheduledNotificationsAsync } = Notifications;
  expect(scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: new Date(remindAt),
    channelId: 'reminders',
  });
  expect(getLastCallOrder(cancelAllScheduledNotificationsAsync)).toBeLessThan(
    getLastCallOrder(scheduleNotificationAsync),
  );
});

test('the tap that launched the app is reported, then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: CONTENT } },
  });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith(CONTENT.data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
