import { logDeviceCall } from './hardware.js';

export const notifications = {
  getPermission: async () => localStorage.getItem('notificationPermission') ?? 'granted',
  requestPermission: async () => localStorage.removeItem('notificationPermission'),
  showNotification: async (notification) => logDeviceCall('showNotification', notification),
  replaceReminders: async (reminders) => logDeviceCall('replaceReminders', reminders),
  dismissNotifications: async () => logDeviceCall('dismissNotifications'),
  /** A "notificationtap" CustomEvent on the window, with a notification's `data` as its detail, is a tap. */
  subscribeToTaps(listener) {
    const handleTap = (event) => listener(event.detail);
    window.addEventListener('notificationtap', handleTap);
    return () => window.removeEventListener('notificationtap', handleTap);
  },
};
