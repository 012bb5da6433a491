import { AppText, Badge, Button, ErrorNotice, ListRow } from '../../components/common/index.js';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { formatMoment } from '../../utils/formatDate.js';

const KINDS = {
  check: { name: 'Check', icon: 'check-square' },
  photo: { name: 'Photo', icon: 'image' },
  stopEvent: { name: 'Stop', icon: 'alert-octagon' },
};

const STATE_BADGES = {
  queued: { label: 'Queued', icon: 'clock', tone: 'warning' },
  sending: { label: 'Sending', icon: 'upload-cloud', tone: 'neutral' },
  done: { label: 'Done', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'x', tone: 'danger' },
};

function describeNextStep({ kind, state, completedAt, nextAttemptAt, isWaitingForDependency }, isOnline) {
  if (state === 'done') return `Sent at ${formatMoment(completedAt)}`;
  if (state === 'sending') return 'On its way now';
  if (state === 'failed' && kind !== 'stopEvent') return 'Tap Retry to try again';
  if (!isOnline) return 'Waiting for a connection';
  if (isWaitingForDependency) return 'Goes after its photos and stops';
  return nextAttemptAt ? `Next try at ${formatMoment(nextAttemptAt)}` : 'Next in line';
}

export function SyncItemRow({ item, isOnline }) {
  const { queueStatus } = useServices();
  const skip = useAction(() => queueStatus.skipPhoto(item.refId));
  const { name, icon } = KINDS[item.kind];
  const badge = STATE_BADGES[item.state];
  return (
    <ListRow
      icon={icon}
      tone={badge.tone}
      isEmphasized={item.state === 'failed'}
      title={`${name}: ${item.label}`}
      detail={describeNextStep(item, isOnline)}
    >
      {item.lastError ? <AppText color={COLORS.secondary}>{item.lastError}</AppText> : null}
      <Badge {...badge} />
      <ErrorNotice message={skip.errorMessage} />
      {item.canSkip ? <Button label="Send without it" variant="secondary" onPress={skip.run} /> : null}
    </ListRow>
  );
}
