import { describeStopCause, joinDetails } from '@midrail/rules';
import { CalendarClock, ShieldCheck } from 'lucide-react';
import { TitleCell } from '../../components/table/Table.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { buildPath } from '../../lib/api.js';
import { formatCalendarDate, formatDateTime } from '../../lib/formatTime.js';
import { StopBadge } from '../records/RecordBadges.jsx';

const LISTED_SCHEDULE_COUNT = 3;

export function AttentionCard({ overview: { openStops, overdueSchedules }, siteId }) {
  const rows = [
    ...openStops.latest.map((stop) => ({
      id: stop.id,
      to: `/records/stops/${stop.id}`,
      title: describeStopCause(stop).title,
      detail: joinDetails(
        `Stopped by ${stop.userName}`,
        stop.siteName,
        formatDateTime(stop.occurredAt, stop.timeZone),
      ),
      badge: <StopBadge status={stop.status} />,
    })),
    ...overdueSchedules.slice(0, LISTED_SCHEDULE_COUNT).map((schedule) => ({
      id: schedule.id,
      to: buildPath('/schedules', { siteId, status: 'overdue' }),
      title: schedule.controlDescription,
      detail: joinDetails(
        schedule.ownerName,
        schedule.siteName,
        `Due ${formatCalendarDate(schedule.nextDueDate)}`,
      ),
      badge: (
        <Badge tone="danger" icon={CalendarClock}>
          Overdue
        </Badge>
      ),
    })),
  ];
  const totalCount = openStops.totalCount + overdueSchedules.length;
  const subtitle = joinDetails(
    'Unresolved stops and overdue verifications',
    totalCount > rows.length && `${rows.length} of ${totalCount}`,
  );
  return (
    <Card title="Needs attention" subtitle={subtitle}>
      {rows.length === 0 && (
        <EmptyState icon={ShieldCheck} title="Nothing is waiting">
          No stop is unresolved and no verification is overdue.
        </EmptyState>
      )}
      <ul className="overflow-hidden rounded-b-2xl">
        {rows.map(({ id, badge, ...cell }) => (
          <li
            key={id}
            className="relative flex items-center justify-between gap-3 border-t px-5 py-3 hover:bg-field"
          >
            <TitleCell {...cell} />
            {badge}
          </li>
        ))}
      </ul>
    </Card>
  );
}
