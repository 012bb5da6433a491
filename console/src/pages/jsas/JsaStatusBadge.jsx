import { Archive, PencilLine } from 'lucide-react';
import { Badge } from '../../components/ui/Badge.jsx';

const BADGES = {
  draft: { tone: 'warning', icon: PencilLine },
  published: { tone: 'success' },
  retired: { tone: 'neutral', icon: Archive },
};

export const JSA_STATUS_LABELS = { draft: 'Draft', published: 'Published', retired: 'Retired' };

export function JsaStatusBadge({ status }) {
  return <Badge {...BADGES[status]}>{JSA_STATUS_LABELS[status]}</Badge>;
}
