import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Notice } from './Notice.jsx';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorNotice({ message, onRetry, ...noticeProps }) {
  useAnnouncement(message);
  if (!message) return null;
  const action = onRetry && { label: 'Retry', icon: 'refresh-cw', onPress: onRetry };
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="alert-circle"
      message={message}
      action={action}
      {...noticeProps}
    />
  );
}
