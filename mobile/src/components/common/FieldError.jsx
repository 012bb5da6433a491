import { COLORS } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from './AppText.jsx';
import { IconLine } from './IconLine.jsx';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <IconLine icon="alert-circle" color={COLORS.danger}>
      <AppText role="alert" weight="medium" color={COLORS.danger}>
        {message}
      </AppText>
    </IconLine>
  );
}
