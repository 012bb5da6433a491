import { describeResult, STOP_STATUS_LABELS, STOP_STATUS_TONES } from '@midrail/rules';
import { Badge } from '../../components/ui/Badge.jsx';

export function ResultBadge({ check }) {
  const { label, tone } = describeResult(check);
  return <Badge tone={tone}>{label}</Badge>;
}

export function StopBadge({ status }) {
  return <Badge tone={STOP_STATUS_TONES[status]}>{STOP_STATUS_LABELS[status]}</Badge>;
}
