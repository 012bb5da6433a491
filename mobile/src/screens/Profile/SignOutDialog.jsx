import { formatCount } from '@midrail/rules';
import { Dialog } from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';

export function SignOutDialog({ onClose }) {
  const { signOut, queueStatus } = useServices();
  const unsentCount = useQuery(queueStatus.countUnsentItems).data?.unsentCount;
  const unsentNote =
    unsentCount > 0 ? ` ${formatCount(unsentCount, 'unsent item')} will keep uploading in your name.` : '';
  return (
    <Dialog
      icon="log-out"
      tone="warning"
      title="Sign out?"
      message={`Signing in again needs a connection. Your drafts stay on this phone, hidden from others.${unsentNote}`}
      actions={[{ label: 'Sign out', variant: 'danger', onPress: signOut }]}
      onClose={onClose}
    />
  );
}
