import { describeStopCause, FOLLOWED_STOP_LABEL, joinDetails, listStopTimeline } from '@midrail/rules';
import { CircleCheck, Eye, OctagonAlert, Play } from 'lucide-react';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { formatDateTime } from '../../lib/formatTime.js';
import { Evidence } from './Evidence.jsx';
import { StopBadge } from './RecordBadges.jsx';

const EVENT_TILES = {
  raised: { icon: OctagonAlert, tone: 'danger' },
  seen: { icon: Eye, tone: 'neutral' },
  resumed: { icon: Play, tone: 'warning' },
  resolved: { icon: CircleCheck, tone: 'success' },
};

export function StopSummary({ stop, timeZone, isFollowed }) {
  const { heading, title, detail } = describeStopCause(stop);
  return (
    <div className="border-t px-5 py-4">
      <div className="flex items-start justify-between gap-4">
        <div className="min-w-0">
          <p className="text-xs font-semibold text-danger">
            {joinDetails(isFollowed && FOLLOWED_STOP_LABEL, heading)}
          </p>
          <h3 className="text-base font-semibold">{title}</h3>
          <p className="text-secondary">{detail}</p>
        </div>
        <StopBadge status={stop.status} />
      </div>
      <Evidence {...stop} />
      <ol className="mt-4 space-y-3">
        {listStopTimeline(stop).map(({ type, text, occurredAt, note }) => (
          <li key={type} className="flex gap-3">
            <IconTile {...EVENT_TILES[type]} className="size-9 rounded-full" />
            <div className="min-w-0">
              <p className="font-medium">{text}</p>
              <p className="text-xs text-secondary">{formatDateTime(occurredAt, timeZone)}</p>
              {note && <p className="mt-1 whitespace-pre-wrap">{note}</p>}
            </div>
          </li>
        ))}
      </ol>
    </div>
  );
}
