import { formatMoment } from '../../utils/formatDate.js';

/** Returns Notice props that say who knows about the user's own stop. */
export function describeDelivery({ receivedAt, seenAt, seenByName }, isStored) {
  if (seenAt) return { icon: 'eye', title: `Seen by ${seenByName} at ${formatMoment(seenAt)}` };
  if (receivedAt) {
    return {
      icon: 'send',
      title: 'Sent. No one has seen it yet',
      message: 'Do not wait. Call, radio or go to your supervisor.',
    };
  }
  return {
    icon: 'wifi-off',
    title: 'Your supervisor has not been told yet',
    message: `${isStored ? 'Saved on this phone. ' : ''}Call, radio or go to them.`,
  };
}
