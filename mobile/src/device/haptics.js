import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  playStopAlert: () => notificationAsync(NotificationFeedbackType.Error),
};
