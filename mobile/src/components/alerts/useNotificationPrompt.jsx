import { useServices } from '../../context/ServicesContext.js';
import { useStore } from '../../hooks/useStore.js';
import { Notice } from '../common/index.js';

/** Returns a notice with the reason for notifications and a way to turn them on, or null once they are on. */
export function useNotificationPrompt() {
  const { notifier, device } = useServices();
  const permission = useStore(notifier.store, (state) => state.permission);
  if (permission === null || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: 'Open settings', onPress: device.links.openSettings }
      : { label: 'Turn on notifications', onPress: notifier.requestPermission };
  return (
    <Notice
      icon="bell-off"
      title="Notifications are off"
      message="Midrail uses them to tell you about stops, and to remind you at 08:00 when a check is due."
      action={action}
    />
  );
}
